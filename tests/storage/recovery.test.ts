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

    expect(history).toEqual(HISTORY);
  });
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
