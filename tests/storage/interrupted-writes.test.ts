import { ok } from 'neverthrow';

import { saveNote } from '@/features/attachments/domain/note-commands';
import { restoreBackup } from '@/features/backup/domain/restore-backup';
import {
  recordArrival,
  undoArrival,
} from '@/features/challenges/domain/commands/arrival-commands';
import {
  abandonChallenge,
  deleteChallenge,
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

import { buildBackup, buildHistory, buildWalk } from '../support/builders';
import { describeInterruptedWrites } from '../support/describe-interrupted-writes';

const current = buildWalk({ legsDone: 2, legAgeSec: 40 });
const pausedGinza = buildWalk({
  lineId: 'ginza',
  legsDone: 1,
  status: 'paused',
});
const history = buildHistory([pausedGinza, current], {
  'yamanote-2': 'Radios',
});
const backup = buildBackup(
  [buildWalk({ legsDone: 1 }), buildWalk({ lineId: 'tozai', legsDone: 22 })],
  { 'tozai-1': 'River', 'yamanote-1': 'Curry' }
);

const OPERATIONS = [
  {
    name: 'start',
    command: startChallenge({
      lineId: 'chuo',
      direction: 'forward',
      startIndex: 0,
      legsTotal: 23,
    }),
    writeCount: 2,
  },
  {
    name: 'first leg',
    command: startFirstLeg('yamanote'),
    history: buildHistory([buildWalk({ status: 'ready' })]),
    writeCount: 1,
  },
  { name: 'arrival', command: recordArrival(current.challenge), writeCount: 2 },
  {
    name: 'further along',
    command: recordArrival(current.challenge, 3),
    writeCount: 2,
  },
  {
    name: 'completion',
    command: recordArrival(current.challenge, 28),
    writeCount: 2,
  },
  { name: 'undo', command: undoArrival('yamanote'), writeCount: 6 },
  { name: 'pause', command: pauseChallenge('yamanote'), writeCount: 1 },
  { name: 'switch', command: resumeChallenge('ginza'), writeCount: 1 },
  {
    name: 'keep a long leg',
    command: confirmLongLeg('yamanote'),
    writeCount: 1,
  },
  {
    name: 'pause at zero',
    command: pauseAtLegStart('yamanote'),
    writeCount: 1,
  },
  { name: 'abandon', command: abandonChallenge('yamanote'), writeCount: 1 },
  {
    name: 'edit a leg',
    command: editLegTime(current.records[0], 5),
    writeCount: 4,
  },
  {
    name: 'remove the last arrival',
    command: removeLastArrival(current.records[1]),
    writeCount: 6,
  },
  {
    name: 'add a note',
    command: saveNote(current.records[0], 'Curry'),
    writeCount: 2,
  },
  {
    name: 'edit a note',
    command: saveNote(current.records[1], 'Cables'),
    writeCount: 4,
  },
  { name: 'delete', command: deleteChallenge('yamanote'), writeCount: 6 },
  { name: 'erase', command: () => ok(buildHistory([])), writeCount: 6 },
  {
    name: 'a restore that adds and removes legs',
    command: (local) =>
      ok(restoreBackup(local, backup, new Map([['yamanote', 'backup']]))),
    writeCount: 6,
  },
  {
    name: 'a change of only activeChallengeId',
    command: (local) => ok({ ...local, activeChallengeId: 'ginza' }),
    history: {
      walks: [pausedGinza, buildWalk({ status: 'paused' })],
      activeChallengeId: 'yamanote',
    },
    writeCount: 1,
  },
];

for (const operation of OPERATIONS)
  describeInterruptedWrites({ history, ...operation });
