import * as fc from 'fast-check';

import { saveNote } from '@/features/attachments/domain/note-commands';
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
  pauseAtLegStart,
  pauseChallenge,
  resumeChallenge,
  startFirstLeg,
} from '@/features/challenges/domain/commands/timer-commands';
import { findActiveWalk } from '@/features/challenges/domain/walk-history';
import { createChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildHistory, buildWalk } from '../support/builders';
import { DAY_SEC, START_TIME } from '../support/clock';
import { createMemoryStorage, openRepository } from '../support/memory-storage';

/** The short routes are often completed within a sequence. */
const ROUTES = [
  { lineId: 'ginza', direction: 'forward', startIndex: 16 },
  { lineId: 'chuo', direction: 'reverse', startIndex: 1 },
  { lineId: 'yamanote', direction: 'reverse', startIndex: 1 },
];

/** Each returns a command for `walk`, or `undefined` if it needs a leg and has none. */
const WALK_COMMANDS = {
  firstLeg: ({ challenge }) => startFirstLeg(challenge.id),
  arrive: ({ challenge }) => recordArrival(challenge),
  furtherAlong: ({ challenge }) => recordArrival(challenge, 2),
  undo: ({ challenge }) => undoArrival(challenge.id),
  pause: ({ challenge }) => pauseChallenge(challenge.id),
  pauseAtZero: ({ challenge }) => pauseAtLegStart(challenge.id),
  resume: ({ challenge }) => resumeChallenge(challenge.id),
  abandon: ({ challenge }) => abandonChallenge(challenge.id),
  delete: ({ challenge }) => deleteChallenge(challenge.id),
  removeLast: ({ records }) => records[0] && removeLastArrival(records.at(-1)),
  editTime: ({ records }) => records[0] && editLegTime(records[0], 1),
  saveNote: ({ records }) => records[0] && saveNote(records.at(-1).id, 'note'),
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
        'undo'
      ),
    },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        'start',
        'start',
        ...Object.keys(WALK_COMMANDS)
      ),
    }
  ),
  /** `null` selects the active challenge. */
  targetIndex: fc.option(fc.nat(5), { freq: 2 }),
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
        writeIndex: fc.nat(2),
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
    const store = createChallengeStore(openRepository(storage), () => ({
      now,
      createId: () => `id-${(lastId += 1)}`,
      isLineLocked: () => false,
    }));
    await store.getState().loadHistory();
    return store;
  }

  let store = await launchStore();
  for (const {
    action,
    targetIndex,
    clockJumpSec,
    fault,
    relaunches,
  } of steps) {
    const { history, executeCommand } = store.getState();
    const walk =
      targetIndex === null
        ? findActiveWalk(history)
        : history.walks[targetIndex % history.walks.length];
    const command =
      action === 'start'
        ? startChallenge(ROUTES[(targetIndex ?? 0) % ROUTES.length])
        : walk && WALK_COMMANDS[action](walk);
    if (!command) continue;

    now += clockJumpSec * 1000;
    storage.setFault(fault);
    const result = await executeCommand(command);
    storage.setFault(null);
    const displayedHistory = store.getState().history;
    const storedValues = { ...storage.values };
    if (relaunches || fault?.type === 'kill') store = await launchStore();

    yield {
      action,
      challengeId: walk?.challenge.id,
      isConfirmed: result.isOk(),
      displayedHistory,
      storedValues,
      history: store.getState().history,
    };
  }
}
