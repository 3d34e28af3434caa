import * as fc from 'fast-check';

import { listRecords } from '@/features/challenges/domain/walk';

import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildBackup, buildHistory, buildWalk } from '../support/builders';
import {
  createMemoryStorage,
  listFaults,
  loadHistory,
  openRepository,
} from '../support/memory-storage';
import {
  ENTRIES,
  HISTORY,
  KEYS,
  openRecovery,
  replaceInKey,
} from './damaged-storage';

const DAMAGED_LEG_10 = replaceInKey(
  'segmentRecords',
  /"yamanote-10","[^"]+"/,
  '"yamanote-10","x"'
);

async function recoverEntries(entries, backup) {
  const storage = createMemoryStorage(entries);
  const { repository, plan } = await openRecovery(storage, backup);
  await repository.save(plan.history);
  return { ...plan, history: await loadHistory(storage) };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it.each(KEYS)('keeps everything if %s lost its last character', async (key) => {
  const { history } = await recoverEntries(replaceInKey(key, /.$/, ''));

  expect(history).toEqual(HISTORY);
});

it.each(KEYS)('writes nothing while %s is absent', async (key) => {
  const storage = createMemoryStorage({ ...ENTRIES, [key]: undefined });

  const { outcome } = await openRepository(storage);

  expect(outcome.status).toBe('unreadable');
  expect(storage.writtenKeys).toEqual([]);
});

it.each(['segmentRecords', 'arrivalNotes'])(
  'rejects %s without the committed revision',
  async (key) => {
    const entries = replaceInKey(key, /Revision":\d+/g, 'Revision":7');

    const { outcome } = await openRepository(createMemoryStorage(entries));

    expect(outcome.data.cause).toBe('invalid');
  }
);

it('keeps all 18 legs if legsDone of a completed challenge is 10', async () => {
  const entries = replaceInKey(
    'challenges',
    '18,18,18,"completed"',
    '18,10,18,"completed"'
  );

  const { history } = await recoverEntries(entries);

  expect(
    history.walks.find((walk) => walk.challenge.id === 'ginza')
  ).toMatchObject({
    challenge: { status: 'completed', legsDone: 18 },
    records: HISTORY.walks[0].records,
  });
});

describe('with a damaged leg 10 of a completed loop', () => {
  it('keeps one completed challenge', async () => {
    const { history } = await recoverEntries(DAMAGED_LEG_10);

    expect(history.walks.map((walk) => walk.challenge)).toEqual(
      HISTORY.walks.map((walk) => walk.challenge)
    );
  });

  it('estimates the leg and keeps its note', async () => {
    const { history } = await recoverEntries(DAMAGED_LEG_10);

    expect(history.walks[1].records[9]).toMatchObject({
      toStationId: 'sugamo',
      arrivedAt: '2027-01-08T23:38:00.000Z',
      elapsedSec: 504,
      timeSource: 'recovery',
      note: '六義園 🍁',
    });
  });

  it('counts the estimated leg', async () => {
    expect((await recoverEntries(DAMAGED_LEG_10)).estimatedLegCount).toBe(1);
  });

  it('takes the original leg from a backup', async () => {
    const { history } = await recoverEntries(
      DAMAGED_LEG_10,
      buildBackup(HISTORY.walks)
    );

    expect(listRecords(history.walks)).toEqual(listRecords(HISTORY.walks));
  });
});

it('keeps the rows after a malformed one', async () => {
  const entries = replaceInKey('segmentRecords', '"ginza-2",', '"ginza-2"x');

  expect((await recoverEntries(entries)).estimatedLegCount).toBe(1);
});

it('adds no leg for a record with a wrong leg index', async () => {
  const entries = buildStorageEntries(
    buildHistory([buildWalk({ legsDone: 11 })])
  );

  const { history } = await recoverEntries(
    replaceInKey('segmentRecords', '[0,10,', '[0,20,', entries)
  );

  expect(history.walks[0].records).toHaveLength(11);
});

it('does not replace a stored note with that of a longer backup', async () => {
  const entries = buildStorageEntries(
    buildHistory([buildWalk({ legsDone: 1 })], { 'yamanote-1': 'Edited' })
  );
  const backup = buildBackup([buildWalk({ legsDone: 2 })], {
    'yamanote-1': 'Original',
  });

  const { history } = await recoverEntries(
    { ...entries, challenges: '' },
    backup
  );

  expect(history.walks[0].records[0].note).toBe('Edited');
});

it('sets updatedAt of a rebuilt challenge to the time of the recovery', async () => {
  const { history } = await recoverEntries({ ...ENTRIES, challenges: '' });

  expect(history.walks[0].challenge.updatedAt).toBe('2027-01-09T03:00:00.000Z');
});

it('keeps the legs of a rejected deletion if challenges is then lost', async () => {
  const storage = createMemoryStorage(ENTRIES);
  const { repository } = await openRepository(storage);
  storage.setFault({ type: 'rejection', writeIndex: 2 });
  await repository.save(buildHistory([]));

  const { history } = await recoverEntries({
    ...storage.values,
    challenges: undefined,
  });

  expect(listRecords(history.walks)).toEqual(listRecords(HISTORY.walks));
});

it('keeps the photo of a damaged leg', async () => {
  const walk = buildWalk({ legsDone: 1 });
  const records = [{ ...walk.records[0], photoId: 'photo-1' }];
  const entries = buildStorageEntries(buildHistory([{ ...walk, records }]));

  const { history } = await recoverEntries(
    replaceInKey('segmentRecords', ',600,', ',-1,', entries)
  );

  expect(history.walks[0].records[0]).toMatchObject({
    timeSource: 'recovery',
    photoId: 'photo-1',
  });
});

it.each([
  [3, 'completed'],
  [2, 'paused'],
])(
  'rebuilds a section of 3 legs from %i records as %s',
  async (legsDone, status) => {
    const entries = buildStorageEntries(
      buildHistory([buildWalk({ startIndex: 4, legsTotal: 3, legsDone })])
    );

    const { history } = await recoverEntries({ ...entries, challenges: '' });

    expect(history.walks[0].challenge).toMatchObject({
      id: 'yamanote',
      startIndex: 4,
      legsTotal: 3,
      status,
    });
  }
);

it('reports that a note may be missing after a truncation inside it', async () => {
  const plan = await recoverEntries(replaceInKey('arrivalNotes', /園.*/, ''));

  expect(plan.isComplete).toBe(false);
});

it('keeps the replaced text in a file', async () => {
  const storage = createMemoryStorage({ ...ENTRIES, challenges: '{"sch' });
  const { repository, plan } = await openRecovery(storage);

  await repository.save(plan.history);

  expect(JSON.parse(await repository.readDamagedText()).challenges).toBe(
    '{"sch'
  );
});

describe.each(KEYS)('an interrupted recovery of truncated %s', (key) => {
  it.each(listFaults(3))(
    'can be repeated after a $type at write $writeIndex',
    async (fault) => {
      const backup = buildBackup(HISTORY.walks);
      const storage = createMemoryStorage({
        ...ENTRIES,
        [key]: ENTRIES[key].slice(0, ENTRIES[key].length / 2),
      });
      const { repository, plan } = await openRecovery(storage);
      storage.setFault(fault);
      await repository.save(plan.history);

      const { history } = await recoverEntries(storage.values, backup);

      expect(storage.hasFaulted).toBe(true);
      expect(new Set(listRecords(history.walks))).toEqual(
        new Set(listRecords(HISTORY.walks))
      );
    }
  );
});

it.each(listFaults(3))(
  'keeps every record of a rejoined challenge after a $type at write $writeIndex',
  async (fault) => {
    const walk = buildWalk({ legsDone: 5, status: 'paused' });
    const first = buildWalk({ legsDone: 2, status: 'abandoned' });
    const second = buildWalk({
      id: 'split',
      startIndex: 3,
      legsDone: 2,
      status: 'paused',
    });
    const entries = buildStorageEntries(
      buildHistory([
        { ...first, records: walk.records.slice(0, 2) },
        { ...second, records: walk.records.slice(3) },
      ])
    );
    const storage = createMemoryStorage({ ...entries, arrivalNotes: '' });
    const backup = buildBackup([walk]);
    const { repository, plan } = await openRecovery(storage, backup);
    storage.setFault(fault);
    await repository.save(plan.history);

    const { history } = await recoverEntries(storage.values, backup);

    expect(storage.hasFaulted).toBe(true);
    expect(listRecords(history.walks)).toEqual(
      expect.arrayContaining(walk.records)
    );
  }
);

it('produces a loadable history after any replaced character', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...KEYS),
      fc.nat(),
      fc.constantFrom(...'09x",[]{}\\ -'),
      async (key, position, character) => {
        const index = position % ENTRIES[key].length;
        const text =
          ENTRIES[key].slice(0, index) +
          character +
          ENTRIES[key].slice(index + 1);
        const entries = { ...ENTRIES, [key]: text };
        const { outcome } = await openRepository(createMemoryStorage(entries));

        const { history } =
          outcome.status === 'ready' ? outcome : await recoverEntries(entries);

        expect(listRecords(history.walks)).toHaveLength(48);
      }
    ),
    { seed: 20270109, numRuns: 500 }
  ));
