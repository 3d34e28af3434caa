import { saveNote } from '@/features/attachments/domain/note-commands';
import { parseBackup } from '@/features/backup/domain/parse-backup';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';
import { deleteChallenge } from '@/features/challenges/domain/commands/challenge-commands';
import { listRecords } from '@/features/challenges/domain/walk';

import { generateWalks } from '../../dev/samples/sample-history';
import { buildHistory, buildWalk, runCommand } from '../support/builders';
import { START_TIME } from '../support/clock';
import {
  createMemoryStorage,
  listFaults,
  loadHistory,
  openRepository,
} from '../support/memory-storage';
import { HISTORY, KEYS, openRecovery, replaceInKey } from './damaged-storage';

const CHALLENGE_FIELDS = [
  'id',
  'lineId',
  'direction',
  'startIndex',
  'currentIndex',
  'legsTotal',
  'legsDone',
  'status',
  'createdAt',
  'segmentStartedAt',
  'pausedAt',
  'pausedMsInSegment',
  'completedAt',
  'undoableLegCount',
];
const TUPLE_FIELDS = [
  'id',
  'fromStationId',
  'toStationId',
  'startedAt',
  'arrivedAt',
  'elapsedSec',
  'distanceKm',
  'kcal',
];

/** Writes `history` as release 1.0 did. */
function buildFormat1Entries({ walks, activeChallengeId }) {
  const challenges = walks.map(({ challenge }) => ({
    ...Object.fromEntries(
      CHALLENGE_FIELDS.map((field) => [field, challenge[field]])
    ),
    isLongLegConfirmed: false,
  }));
  const groups = walks.map(({ challenge, records }) => ({
    challengeId: challenge.id,
    lineId: challenge.lineId,
    records: records.map((record) =>
      TUPLE_FIELDS.map((field) => record[field])
    ),
  }));
  const notes = Object.fromEntries(
    listRecords(walks).map(({ id, note }) => [id, note ?? undefined])
  );
  return {
    challenges: JSON.stringify({
      schemaVersion: 1,
      activeChallengeId,
      challenges,
    }),
    segmentRecords: JSON.stringify({ schemaVersion: 1, groups }),
    arrivalNotes: JSON.stringify({ schemaVersion: 1, notes }),
  };
}

const ENTRIES = buildFormat1Entries(HISTORY);
const RECORDS = listRecords(HISTORY.walks);

async function loadRecords(storage) {
  return listRecords((await loadHistory(storage)).walks);
}

async function recoverWalks(entries) {
  return (await openRecovery(createMemoryStorage(entries))).plan.history.walks;
}

// A failed migration is logged.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('rewrites each key in format 2', async () => {
  const storage = createMemoryStorage(ENTRIES);

  await openRepository(storage);

  expect(
    KEYS.map((key) => JSON.parse(storage.values[key]).schemaVersion)
  ).toEqual([2, 2, 2]);
});

describe.each(listFaults(3))('after a $type at write $writeIndex', (fault) => {
  async function migrateWithFault() {
    const storage = createMemoryStorage(ENTRIES);
    storage.setFault(fault);
    const session = await openRepository(storage);
    storage.setFault(null);
    expect(storage.hasFaulted).toBe(true);
    return { storage, ...session };
  }

  it('loads every record and note', async () => {
    const { storage } = await migrateWithFault();

    expect(await loadRecords(storage)).toEqual(RECORDS);
  });

  it('saves the next change', async () => {
    const { storage, repository, outcome } = await migrateWithFault();

    await repository.save(
      runCommand(outcome.history, deleteChallenge('ginza')).value
    );

    expect(await loadRecords(storage)).toEqual(HISTORY.walks[1].records);
  });
});

it('opens without the keys that format 1 had not written yet', async () => {
  const { challenges } = buildFormat1Entries(buildHistory([buildWalk()]));

  const history = await loadHistory(createMemoryStorage({ challenges }));

  expect(history.activeChallengeId).toBe('yamanote');
});

it('drops the records and notes that format 1 had not committed', async () => {
  const committed = buildHistory([buildWalk({ legsDone: 2 })]);
  const { challenges } = buildFormat1Entries(committed);

  const records = await loadRecords(
    createMemoryStorage({ ...ENTRIES, challenges })
  );

  expect(records.map((record) => record.id)).toEqual([
    'yamanote-1',
    'yamanote-2',
  ]);
});

it('exports a restorable backup of records that release 1.0 stored twice', async () => {
  const walk = buildWalk({ legsDone: 5, status: 'paused' });
  const { challenge } = buildWalk({
    id: 'split',
    startIndex: 2,
    legsDone: 3,
    status: 'paused',
  });
  const entries = buildFormat1Entries(
    buildHistory([walk, { challenge, records: walk.records.slice(2) }])
  );

  const history = await loadHistory(createMemoryStorage(entries));

  expect(parseBackup(serializeBackup(history, START_TIME)).value.walks).toEqual(
    history.walks
  );
});

describe('damaged format 1', () => {
  it.each(KEYS)(
    'keeps every record and note if %s lost its last character',
    async (key) => {
      const walks = await recoverWalks(replaceInKey(key, /.$/, '', ENTRIES));

      expect(listRecords(walks)).toEqual(RECORDS);
    }
  );

  it('rebuilds lost challenges from their records', async () => {
    const walks = await recoverWalks({ ...ENTRIES, challenges: undefined });

    expect(listRecords(walks)).toEqual(RECORDS);
  });

  it('keeps all 18 legs if legsDone of a completed challenge is 10', async () => {
    const walks = await recoverWalks(
      replaceInKey('challenges', '"legsDone":18', '"legsDone":10', ENTRIES)
    );

    expect(walks.find((walk) => walk.challenge.id === 'ginza').records).toEqual(
      HISTORY.walks[0].records
    );
  });

  it('returns a group with a damaged id to its challenge', async () => {
    const entries = replaceInKey(
      'segmentRecords',
      '"challengeId":"ginza"',
      '"challengeId":"gimza"',
      ENTRIES
    );

    expect(await loadRecords(createMemoryStorage(entries))).toEqual(RECORDS);
  });

  it('reports that the note of a lost record may be missing', async () => {
    const entries = replaceInKey(
      'segmentRecords',
      /\["yamanote-5".*/,
      '',
      ENTRIES
    );

    const { plan } = await openRecovery(createMemoryStorage(entries));

    expect(plan.isComplete).toBe(false);
  });

  it('keeps one completed loop, and the note of its damaged leg', async () => {
    const walks = await recoverWalks(
      replaceInKey('segmentRecords', '"komagome","sugamo"', '7', ENTRIES)
    );

    expect(walks[1].challenge.status).toBe('completed');
    expect(walks[1].records[9]).toMatchObject({
      timeSource: 'recovery',
      note: '六義園 🍁',
    });
  });
});

function buildOneLegWalks(count, note = null) {
  return Array.from({ length: count }, (_, index) => {
    const id = String(index).padStart(36, '0');
    const { challenge, records } = buildWalk({
      id,
      lineId: 'ginza',
      startIndex: 17,
      legsDone: 1,
    });
    return {
      challenge,
      records: [{ ...records[0], id: `r${id.slice(1)}`, note }],
    };
  });
}

describe.each([
  ['segmentRecords', () => generateWalks(14_400, 1, START_TIME)],
  ['challenges', () => buildOneLegWalks(5600)],
  ['arrivalNotes', () => buildOneLegWalks(1296, 'あ'.repeat(500))],
])('a full format 1 key %s', (key, buildWalks) => {
  let storage;
  let repository;
  let history;

  beforeEach(async () => {
    storage = createMemoryStorage(
      buildFormat1Entries(buildHistory(buildWalks()))
    );
    expect(Buffer.byteLength(storage.values[key])).toBeGreaterThan(1_960_000);
    const session = await openRepository(storage);
    repository = session.repository;
    history = session.outcome.history;
  });

  it('accepts an edit', async () => {
    const command = saveNote(history.walks[0].records[0], 'い'.repeat(500));

    await repository.save(runCommand(history, command).value);

    expect((await loadRecords(storage))[0].note).toBe('い'.repeat(500));
  });

  it('does not grow during a deletion', async () => {
    const { length } = storage.values[key];
    const setItem = jest.spyOn(storage, 'setItem');

    await repository.save(
      runCommand(history, deleteChallenge(history.walks[0].challenge.id)).value
    );

    const [, text] = setItem.mock.calls.find(
      ([writtenKey]) => writtenKey === key
    );
    expect(text.length).toBeLessThanOrEqual(length);
  });
});
