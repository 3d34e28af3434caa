import {
  eraseUnreadableNotes,
  saveNote,
} from '@/features/attachments/domain/note-commands';
import { serializeBackup } from '@/features/backup/domain/backup-format';
import { mergeBackup } from '@/features/backup/domain/merge-backup';
import { parseBackup } from '@/features/backup/domain/parse-backup';
import {
  recordArrival,
  undoArrival,
} from '@/features/challenges/domain/commands/arrival-commands';
import {
  abandonChallenge,
  deleteChallenge,
  eraseHistory,
  startChallenge,
} from '@/features/challenges/domain/commands/challenge-commands';
import {
  editLegTime,
  removeLastArrival,
} from '@/features/challenges/domain/commands/correction-commands';
import {
  confirmLongLeg,
  pauseAtLegStart,
  pauseChallenge,
  resumeChallenge,
  startFirstLeg,
} from '@/features/challenges/domain/commands/timer-commands';
import { planRecovery } from '@/features/recovery/domain/recovery-plan';

import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildHistory, buildWalk, runCommand } from '../support/builders';
import { START_TIME } from '../support/clock';
import {
  createMemoryStorage,
  loadHistory,
  openRepository,
} from '../support/memory-storage';

/** No operation writes more than three keys. */
const FAULTS = ['rejection', 'kill'].flatMap((type) =>
  [0, 1, 2].map((writeIndex) => ({ type, writeIndex }))
);

const current = buildWalk({ legsDone: 2, legAgeSec: 40 });
const notes = { 'yamanote-2': 'Radios' };
const walking = buildHistory(
  [buildWalk({ lineId: 'ginza', legsDone: 1, status: 'paused' }), current],
  notes
);
const backupHistory = buildHistory(
  [buildWalk({ legsDone: 5 }), buildWalk({ lineId: 'tozai', legsDone: 22 })],
  { 'tozai-1': 'River' }
);
const backup = parseBackup(serializeBackup(backupHistory, START_TIME)).value;

const OPERATIONS = [
  {
    name: 'start',
    command: startChallenge({
      lineId: 'chuo',
      direction: 'forward',
      startIndex: 0,
    }),
  },
  {
    name: 'first leg',
    command: startFirstLeg('yamanote'),
    history: buildHistory([buildWalk({ status: 'ready' })]),
  },
  { name: 'arrival', command: recordArrival(current.challenge) },
  { name: 'further along', command: recordArrival(current.challenge, 3) },
  { name: 'completion', command: recordArrival(current.challenge, 28) },
  { name: 'undo', command: undoArrival('yamanote') },
  { name: 'pause', command: pauseChallenge('yamanote') },
  { name: 'switch', command: resumeChallenge('ginza') },
  { name: 'keep a long leg', command: confirmLongLeg('yamanote') },
  { name: 'pause at zero', command: pauseAtLegStart('yamanote') },
  { name: 'abandon', command: abandonChallenge('yamanote') },
  { name: 'edit a leg', command: editLegTime(current.records[0], 5) },
  {
    name: 'remove the last arrival',
    command: removeLastArrival(current.records[1]),
  },
  { name: 'save a note', command: saveNote('yamanote-1', 'Curry') },
  { name: 'erase unreadable notes', command: eraseUnreadableNotes() },
  { name: 'delete', command: deleteChallenge('yamanote') },
  { name: 'erase', command: eraseHistory() },
  { name: 'restore', command: (history) => mergeBackup(history, backup) },
];

// A failed cleanup is logged.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each(OPERATIONS)('$name', ({ command, history = walking }) => {
  it.each(FAULTS)(
    'relaunches into the reported state after a $type at write $writeIndex',
    async (fault) => {
      const storage = createMemoryStorage(buildStorageEntries(history));
      const next = runCommand(history, command)._unsafeUnwrap();
      storage.setFault(fault);

      const result = await openRepository(storage).save(history, next);
      storage.setFault(null);

      expect(await loadHistory(storage)).toEqual(
        result.isOk() ? next : history
      );
    }
  );
});

const RECOVERIES = [
  {
    name: 'restore',
    buildNext: (partial) =>
      planRecovery(partial, backup, START_TIME).value.history,
  },
  {
    name: 'keep what is readable',
    buildNext: (partial) =>
      planRecovery(partial, null, START_TIME).value.history,
  },
  { name: 'erase', buildNext: () => buildHistory([]) },
].flatMap((recovery) =>
  ['challenges', 'segmentRecords'].map((key) => ({ ...recovery, key }))
);

describe.each(RECOVERIES)(
  '$name, with unreadable $key',
  ({ buildNext, key }) => {
    async function recoverHistory(storage) {
      const repository = openRepository(storage);
      const history = buildNext(await repository.loadPartial());
      await repository.overwrite(history);
      return history;
    }

    const listRecords = (history) =>
      history.walks.flatMap((walk) => walk.records);

    it.each(FAULTS)(
      'is complete or can be repeated after a $type at write $writeIndex',
      async (fault) => {
        const storage = createMemoryStorage({
          ...buildStorageEntries(walking),
          [key]: '{',
        });
        storage.setFault(fault);
        const expectedHistory = await recoverHistory(storage);
        storage.setFault(null);

        const isStillUnreadable = (
          await openRepository(storage).load()
        ).isErr();
        if (isStillUnreadable) await recoverHistory(storage);

        expect(listRecords(await loadHistory(storage))).toEqual(
          listRecords(expectedHistory)
        );
      }
    );
  }
);
