import { buildStorageEntries } from '../../../../dev/samples/storage-entries';
import { buildHistory, buildWalk } from '../../../../tests/support/builders';
import {
  createMemoryStorage,
  loadHistory,
  openRepository,
} from '../../../../tests/support/memory-storage';

const history = buildHistory([buildWalk({ legsDone: 2 })]);
const entries = buildStorageEntries(history);

describe('a fresh install', () => {
  it('writes an empty challenges value', async () => {
    const storage = createMemoryStorage();

    await loadHistory(storage);

    expect(JSON.parse(storage.values.challenges)).toEqual({
      schemaVersion: 1,
      activeChallengeId: null,
      challenges: [],
    });
  });

  it('repeats that write before any other if it failed', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const storage = createMemoryStorage();
    const repository = openRepository(storage);
    storage.setFault({ type: 'rejection', writeIndex: 0 });
    const emptyHistory = (await repository.load()).value;
    storage.setFault(null);

    await repository.save(emptyHistory, history);

    expect(storage.writtenKeys[0]).toBe('challenges');
    warn.mockRestore();
  });
});

describe('unreadable data', () => {
  it.each([
    ['invalid JSON', { challenges: '{' }],
    ['an empty value', { segmentRecords: '' }],
    ['missing records', { segmentRecords: undefined }],
    ['records without challenges', { challenges: undefined }],
    [
      'an unknown station',
      { segmentRecords: entries.segmentRecords.replace('tokyo', 'edo') },
    ],
    [
      'a leg that is off the route',
      { segmentRecords: entries.segmentRecords.replace('tokyo', 'ueno') },
    ],
    [
      'a wrong currentIndex',
      {
        challenges: entries.challenges.replace(
          '"currentIndex":2',
          '"currentIndex":3'
        ),
      },
    ],
    [
      'a paused challenge without pausedAt',
      { challenges: entries.challenges.replace('walking', 'paused') },
    ],
    [
      'a walking challenge that is not active',
      { challenges: entries.challenges.replace('"yamanote"', 'null') },
    ],
  ])('is reported for %s, and nothing is written', async (_name, changes) => {
    const storage = createMemoryStorage({ ...entries, ...changes });

    const result = await openRepository(storage).load();

    expect(result.error.code).toBe('data_unreadable');
    expect(storage.writtenKeys).toEqual([]);
  });

  it('is reported for null after a rejected read', async () => {
    const storage = createMemoryStorage();
    jest
      .spyOn(storage, 'getItem')
      .mockRejectedValueOnce(new Error('unreadable file'));
    const repository = openRepository(storage);
    await repository.load();

    const result = await repository.load();

    expect(result.error.code).toBe('data_unreadable');
  });
});

describe('uncommitted data', () => {
  const uncommitted = buildStorageEntries(
    buildHistory(
      [
        buildWalk({
          legsDone: 3,
          startedAt: history.walks[0].challenge.createdAt,
        }),
      ],
      { 'yamanote-3': 'Jewellers' }
    )
  );
  const entriesWithOrphans = { ...uncommitted, challenges: entries.challenges };

  it('is ignored', async () => {
    expect(await loadHistory(createMemoryStorage(entriesWithOrphans))).toEqual(
      history
    );
  });

  it.each(['segmentRecords', 'arrivalNotes'])(
    'is removed from %s by a load',
    async (key) => {
      const storage = createMemoryStorage(entriesWithOrphans);

      await loadHistory(storage);

      expect(storage.values[key].trimEnd()).toBe(entries[key]);
    }
  );
});

describe('a rejected commit', () => {
  it('is not applied by a later load, although iOS caches the rejected value', async () => {
    const storage = createMemoryStorage(entries);
    jest
      .spyOn(storage, 'setItem')
      .mockImplementationOnce(async (key, value) => {
        storage.values[key] = value;
        throw new Error('disk full');
      });

    await openRepository(storage).save(history, buildHistory([]));

    expect(await loadHistory(storage)).toEqual(history);
  });

  it('takes back the notes written before it', async () => {
    const storage = createMemoryStorage(entries);
    const next = buildHistory(
      [...history.walks, buildWalk({ lineId: 'ginza', legsDone: 18 })],
      { 'yamanote-1': 'Curry' }
    );
    storage.setFault({ type: 'rejection', writeIndex: 2 });

    await openRepository(storage).save(history, next);

    expect(await loadHistory(storage)).toEqual(history);
  });
});
