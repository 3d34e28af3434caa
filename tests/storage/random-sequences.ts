import * as fc from 'fast-check';
import { ok } from 'neverthrow';

import { toDayNumber } from '@/core/time/japan-time';
import { saveNote } from '@/features/attachments/domain/note-commands';
import { parseBackup } from '@/features/backup/domain/parse-backup';
import { restoreBackup } from '@/features/backup/domain/restore-backup';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';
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
import { findActiveWalk } from '@/features/challenges/domain/walk-history';
import { createChallengeStore } from '@/features/challenges/presentation/challenge-store';
import {
  confirmLegTimes,
  editLegTimes,
} from '@/features/corrections/domain/edit-times';
import { recordMissedArrival } from '@/features/corrections/domain/missed-arrival';
import { setMovingTime } from '@/features/corrections/domain/moving-time';
import { addPastWalk } from '@/features/corrections/domain/past-walk';
import { planRecovery } from '@/features/recovery/domain/recovery-plan';

import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildHistory, buildWalk } from '../support/builders';
import { DAY_SEC, START_TIME } from '../support/clock';
import {
  createMemoryStorage,
  createRecoveryContext,
  createRepository,
} from '../support/memory-storage';
import { KEYS } from './damaged-storage';

/** The short routes are often completed within a sequence. */
const ROUTES = [
  { lineId: 'ginza', direction: 'forward', startIndex: 16, legsTotal: 2 },
  { lineId: 'chuo', direction: 'reverse', startIndex: 1, legsTotal: 1 },
  { lineId: 'yamanote', direction: 'reverse', startIndex: 1, legsTotal: 4 },
];

/** Each returns a command for `walk`, or `undefined` if it needs a leg and has none. */
const WALK_COMMANDS = {
  firstLeg: ({ challenge }) => startFirstLeg(challenge.id),
  arrive: ({ challenge }) => recordArrival(challenge),
  missedArrival: ({ challenge }, { now, offsetSec }) =>
    recordMissedArrival(challenge, {
      legCount: 2,
      arrivalMs: now + offsetSec * 1000,
    }),
  pastWalk: (_walk, { now, durationSec }) =>
    addPastWalk({
      route: ROUTES[2],
      day: toDayNumber(now) - 1,
      startOffsetMs: null,
      durationSec,
    }),
  keep: ({ challenge }) => confirmLongLeg(challenge.id),
  pauseLongLeg: ({ challenge }) => pauseLongLeg(challenge.id),
  restartLeg: ({ challenge }) => restartLeg(challenge.id),
  setMovingTime: ({ challenge }, { durationSec }) =>
    setMovingTime(challenge.id, durationSec),
  toggleOneStation: ({ challenge }) =>
    setOneStationAtATime(challenge.id, !challenge.isOneStationAtATime),
  finish: ({ challenge }) => finishChallenge(challenge.id),
  undo: ({ challenge }) => undoArrival(challenge.id),
  pause: ({ challenge }) => pauseChallenge(challenge.id),
  pauseAtZero: ({ challenge }) => pauseAtLegStart(challenge.id),
  resume: ({ challenge }) => resumeChallenge(challenge.id),
  abandon: ({ challenge }) => abandonChallenge(challenge.id),
  delete: ({ challenge }) => deleteChallenge(challenge.id),
  removeLast: ({ records }) => records[0] && removeLastArrival(records.at(-1)),
  editTimes({ records }, { legIndex, offsetSec, durationSec }) {
    const record = records[legIndex % records.length];
    return (
      record &&
      editLegTimes(record, {
        arrivalMs: Date.parse(record.arrivedAt) + offsetSec * 1000,
        elapsedSec: durationSec,
        timeSource: 'walker',
      })
    );
  },
  confirmTimes: ({ records }) => records[0] && confirmLegTimes(records[0]),
  saveNote: ({ records }) => records[0] && saveNote(records.at(-1), 'note'),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        'arrive',
        'arrive',
        'resume',
        'firstLeg',
        'undo',
        'missedArrival',
        'editTimes',
        'editTimes'
      ),
    },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        'start',
        'start',
        'export',
        'export',
        'restore',
        'restore',
        'erase',
        'recover',
        'recover',
        ...Object.keys(WALK_COMMANDS)
      ),
    }
  ),
  /** `null` selects the active challenge. */
  targetIndex: fc.option(fc.nat(5), { freq: 2 }),
  /** The values that the walker enters in a form. */
  input: fc.record({
    legIndex: fc.nat(3),
    offsetSec: fc.constantFrom(0, 0, -5, -300, 300, -2000, -DAY_SEC, DAY_SEC),
    durationSec: fc.constantFrom(1, 60, 480, 1200, 7200),
  }),
  clockJumpSec: fc.constantFrom(
    0,
    10,
    45.5,
    45.5,
    900,
    900,
    DAY_SEC,
    -20,
    -DAY_SEC
  ),
  fault: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    {
      weight: 1,
      arbitrary: fc.record({
        type: fc.constantFrom('rejection', 'kill'),
        writeIndex: fc.nat(4),
      }),
    }
  ),
  relaunches: fc.boolean(),
});

export const sequenceArbitrary = fc.array(stepArbitrary, {
  minLength: 10,
  maxLength: 30,
});

/** Runs `steps` through the store, and yields the outcome of each. */
export async function* runSequence(steps) {
  const storage = createMemoryStorage(
    buildStorageEntries(
      buildHistory([buildWalk({ lineId: 'ginza', startIndex: 14 })])
    )
  );
  let now = START_TIME;
  let lastId = 0;

  async function launchStore() {
    const store = createChallengeStore(
      createRepository(storage),
      () => ({
        now,
        createId: () => `id-${(lastId += 1)}`,
        isLineLocked: () => false,
      }),
      async () => ok()
    );
    await store.getState().loadHistory();
    return store;
  }

  let store = await launchStore();
  let backup;

  /** Truncates a key, and recovers with the snapshot or, without one, by choice. */
  async function recoverFromTruncation(keyIndex) {
    const key = KEYS[keyIndex % KEYS.length];
    storage.documents.files = {};
    if (keyIndex >= KEYS.length) await store.getState().saveSnapshot({});
    storage.values[key] = storage.values[key].trimEnd().slice(0, -1);

    // The first attempt has the step's fault.
    do {
      store = await launchStore();
      const { loadState, replaceUnreadableData } = store.getState();
      if (loadState.status === 'unreadable') {
        await replaceUnreadableData(
          planRecovery(loadState.data, null, createRecoveryContext()).history
        );
      }
      storage.setFault(null);
    } while (store.getState().loadState.status !== 'ready');
    return ok();
  }

  /** @returns the action's `Result`, or `undefined` if it does not apply. */
  function runAction(action, walk, targetIndex, input) {
    const { history, executeCommand, eraseHistory } = store.getState();
    switch (action) {
      case 'start':
        return executeCommand(
          startChallenge(ROUTES[targetIndex % ROUTES.length])
        );
      case 'export':
        return parseBackup(serializeBackup(history, now)).map(
          (parsed) => (backup = parsed)
        );
      case 'restore':
        return (
          backup && executeCommand((local) => ok(restoreBackup(local, backup)))
        );
      case 'erase':
        return eraseHistory();
      case 'recover':
        return recoverFromTruncation(targetIndex);
      default: {
        const command = walk && WALK_COMMANDS[action](walk, { ...input, now });
        return command && executeCommand(command);
      }
    }
  }

  for (const {
    action,
    targetIndex,
    input,
    clockJumpSec,
    fault,
    relaunches,
  } of steps) {
    const previousHistory = store.getState().history;
    const { walks } = previousHistory;
    const walk =
      targetIndex === null
        ? findActiveWalk(previousHistory)
        : walks[targetIndex % walks.length];

    now += clockJumpSec * 1000;
    storage.setFault(fault);
    const result = await runAction(action, walk, targetIndex ?? 0, input);
    storage.setFault(null);
    if (!result) continue;

    const displayedHistory = store.getState().history;
    const storedValues = { ...storage.values };
    if (relaunches || fault?.type === 'kill') store = await launchStore();

    yield {
      action,
      now,
      challengeId: walk?.challenge.id,
      isConfirmed: result.isOk(),
      previousHistory,
      displayedHistory,
      storedValues,
      history: store.getState().history,
    };
  }
}
