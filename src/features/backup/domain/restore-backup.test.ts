import { saveNote } from '@/features/attachments/domain/note-commands';
import { createRecordCommand } from '@/features/challenges/domain/commands/command';

import {
  applyCommands,
  buildBackup,
  buildHistory,
  buildWalk,
} from '../../../../tests/support/builders';
import { countLosses } from './compare-versions';
import { planRestore, restoreBackup } from './restore-backup';

function buildPausedWalk(legsDone, options) {
  return buildWalk({
    legsDone,
    status: 'paused',
    startedAt: '2027-01-09T09:00+09:00',
    ...options,
  });
}

/** Gives the last record another id, as if another device had recorded it. */
function replaceLastRecordId({ challenge, records }) {
  return {
    challenge,
    records: records.with(-1, { ...records.at(-1), id: 'other' }),
  };
}

function getDefaultSource(localWalks, backupWalks) {
  return planRestore(buildHistory(localWalks), buildBackup(backupWalks))
    .conflicts[0].defaultSource;
}

const original = buildHistory([buildPausedWalk(2)], { 'yamanote-1': 'Curry' });
const [firstRecord] = original.walks[0].records;
const edited = applyCommands(
  original,
  [-20, saveNote(firstRecord, 'Books')],
  [-10, createRecordCommand(firstRecord, { elapsedSec: 500 })]
);

describe('the default version', () => {
  it('is the backup if it contains all local records and more', () => {
    expect(getDefaultSource(edited.walks, [buildPausedWalk(3)])).toBe('backup');
  });

  it('is local if it contains all records of a newer backup and more', () => {
    expect(getDefaultSource([buildPausedWalk(3)], edited.walks)).toBe('local');
  });

  it('is the backup if it has the same records and changed later', () => {
    expect(getDefaultSource(original.walks, edited.walks)).toBe('backup');
  });

  it('is local if it has the same records and changed later', () => {
    expect(getDefaultSource(edited.walks, original.walks)).toBe('local');
  });

  it('is local if it has the same records and the same updatedAt', () => {
    expect(getDefaultSource(original.walks, [buildPausedWalk(2)])).toBe(
      'local'
    );
  });

  it('is local if the records diverge', () => {
    expect(
      getDefaultSource(
        [replaceLastRecordId(buildPausedWalk(2))],
        [buildPausedWalk(5)]
      )
    ).toBe('local');
  });

  it('is local while its timer runs', () => {
    expect(
      getDefaultSource([buildWalk({ legsDone: 1 })], [buildPausedWalk(3)])
    ).toBe('local');
  });
});

it('applies the edits of a newer backup', () => {
  const history = restoreBackup(original, buildBackup(edited.walks));

  expect(history.walks[0].records[0]).toMatchObject({
    note: 'Books',
    elapsedSec: 500,
  });
});

it('applies a choice other than the default', () => {
  const history = restoreBackup(
    original,
    buildBackup([buildPausedWalk(1)]),
    new Map([['yamanote', 'backup']])
  );

  expect(history.walks[0].challenge.legsDone).toBe(1);
});

it('merges a note from another record of the same leg', () => {
  const backup = buildBackup([replaceLastRecordId(buildPausedWalk(2))], {
    other: 'Radios',
  });

  expect(restoreBackup(original, backup).walks[0].records).toMatchObject([
    { id: 'yamanote-1', note: 'Curry' },
    { id: 'yamanote-2', note: 'Radios' },
  ]);
});

it('keeps a local photo on a leg of the chosen backup version', () => {
  const local = applyCommands(original, [
    0,
    createRecordCommand(firstRecord, { photoId: 'photo-1' }),
  ]);

  const history = restoreBackup(local, buildBackup([buildPausedWalk(3)]));

  expect(history.walks[0].records.map((record) => record.photoId)).toEqual([
    'photo-1',
    null,
    null,
  ]);
});

it('counts what each choice discards', () => {
  const backup = buildBackup([buildPausedWalk(4)], {
    'yamanote-1': 'Curry',
    'yamanote-2': 'Radios',
  });

  const [conflict] = planRestore(edited, backup).conflicts;

  expect(countLosses(conflict, 'local')).toEqual({
    legs: 2,
    times: 1,
    notes: 1,
    photos: 0,
  });
  expect(countLosses(conflict, 'backup')).toEqual({
    legs: 0,
    times: 1,
    notes: 1,
    photos: 0,
  });
});

describe('a challenge that release 1.0 split', () => {
  const wholeWalk = buildPausedWalk(5);
  const { challenge } = buildPausedWalk(2, { id: 'yamanote-4', startIndex: 3 });
  const splitWalks = [
    buildPausedWalk(2, { status: 'abandoned' }),
    {
      challenge,
      records: wholeWalk.records
        .slice(3)
        .map((record) => ({ ...record, challengeId: 'yamanote-4' })),
    },
  ];

  it('is replaced by the whole challenge of a backup', () => {
    const { walks } = restoreBackup(
      buildHistory(splitWalks),
      buildBackup([wholeWalk])
    );

    expect(walks.map((walk) => walk.records)).toEqual([wholeWalk.records]);
  });

  it('adds no leg to the whole local challenge', () => {
    const { walks } = restoreBackup(
      buildHistory([wholeWalk]),
      buildBackup(splitWalks)
    );

    expect(walks.map((walk) => walk.records)).toEqual([wholeWalk.records]);
  });

  it('counts a leg that its second part walked again as a separate leg', () => {
    const longerPart = buildPausedWalk(28, { id: 'yamanote-4', startIndex: 3 });
    const records = [...splitWalks[1].records, ...longerPart.records.slice(2)];
    const local = buildHistory([splitWalks[0], { ...longerPart, records }]);

    const [conflict] = planRestore(local, buildBackup([wholeWalk])).conflicts;

    expect(countLosses(conflict, 'backup').legs).toBe(26);
  });
});

it('sets updatedAt of a resolved challenge after that of both versions', () => {
  const history = restoreBackup(edited, buildBackup([buildPausedWalk(3)]));

  expect(history.walks[0].challenge.updatedAt).toBe('2027-01-09T02:59:50.001Z');
});

it('plans nothing for a backup of the running challenge', () => {
  const walks = [buildWalk({ legsDone: 3 })];

  expect(planRestore(buildHistory(walks), buildBackup(walks))).toEqual({
    additions: [],
    conflicts: [],
  });
});

it('plans nothing for a backup that was just restored', () => {
  const backup = buildBackup([buildWalk({ legsDone: 3 })], {
    'yamanote-1': 'Curry',
  });

  const history = restoreBackup(buildHistory([]), backup);

  expect(planRestore(history, backup)).toEqual({
    additions: [],
    conflicts: [],
  });
});

it('lists a challenge that differs only in its status', () => {
  const backup = buildBackup([buildPausedWalk(2, { status: 'abandoned' })], {
    'yamanote-1': 'Curry',
  });

  expect(planRestore(original, backup).conflicts).toHaveLength(1);
});

it('keeps the local active challenge active', () => {
  const local = buildHistory([
    buildWalk({ lineId: 'ginza', status: 'paused' }),
  ]);

  expect(
    restoreBackup(local, buildBackup([buildWalk()])).activeChallengeId
  ).toBe('ginza');
});

it('activates the backup’s active challenge if none is active', () => {
  const walks = [
    buildWalk({ lineId: 'ginza', status: 'paused', legAgeSec: 900 }),
    buildWalk({ status: 'paused' }),
  ];
  const backup = { ...buildBackup(walks), activeChallengeId: 'ginza' };

  expect(restoreBackup(buildHistory([]), backup).activeChallengeId).toBe(
    'ginza'
  );
});
