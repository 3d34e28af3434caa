import { ok } from 'neverthrow';

import { toDayNumber } from '@/core/time/japan-time';
import { saveNote } from '@/features/attachments/domain/note-commands';
import { restoreBackup } from '@/features/backup/domain/restore-backup';
import {
  recordArrival,
  undoArrival,
} from '@/features/challenges/domain/commands/arrival-commands';
import {
  abandonChallenge,
  deleteChallenge,
  finishChallenge,
  setOneStationAtATime,
  startChallenge,
} from '@/features/challenges/domain/commands/challenge-commands';
import { removeLastArrival } from '@/features/challenges/domain/commands/correction-commands';
import {
  confirmLongLeg,
  pauseAtLegStart,
  pauseChallenge,
  pauseLongLeg,
  restartLeg,
  resumeChallenge,
  startFirstLeg,
} from '@/features/challenges/domain/commands/timer-commands';
import {
  confirmLegTimes,
  editLegTimes,
} from '@/features/corrections/domain/edit-times';
import { recordMissedArrival } from '@/features/corrections/domain/missed-arrival';
import { setMovingTime } from '@/features/corrections/domain/moving-time';
import { addPastWalk } from '@/features/corrections/domain/past-walk';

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
    name: 'a missed arrival',
    command: recordMissedArrival(current.challenge, {
      legCount: 3,
      arrivalMs: null,
    }),
    writeCount: 2,
  },
  {
    name: 'completion',
    command: recordMissedArrival(current.challenge, {
      legCount: 28,
      arrivalMs: null,
    }),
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
  {
    name: 'pause a long leg',
    command: pauseLongLeg('yamanote'),
    writeCount: 1,
  },
  { name: 'restart a leg', command: restartLeg('yamanote'), writeCount: 1 },
  {
    name: 'set the moving time',
    command: setMovingTime('yamanote', 20),
    writeCount: 1,
  },
  {
    name: 'one station at a time',
    command: setOneStationAtATime('yamanote', true),
    writeCount: 1,
  },
  { name: 'finish here', command: finishChallenge('yamanote'), writeCount: 4 },
  {
    name: 'confirm a leg',
    command: confirmLegTimes(current.records[0]),
    writeCount: 4,
  },
  {
    name: 'add a past walk',
    command: addPastWalk({
      route: pausedGinza.challenge,
      day: toDayNumber('2026-11-03'),
      startOffsetMs: null,
      durationSec: null,
    }),
    writeCount: 2,
  },
  { name: 'abandon', command: abandonChallenge('yamanote'), writeCount: 1 },
  {
    name: 'edit a leg and its neighbor',
    command: editLegTimes(current.records[0], {
      arrivalMs: Date.parse('2027-01-09T11:45+09:00'),
      elapsedSec: 300,
      timeSource: 'walker',
    }),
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
