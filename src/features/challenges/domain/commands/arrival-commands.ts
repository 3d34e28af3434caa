import { err, ok } from 'neverthrow';

import { AppError } from '@/core/errors/app-error';

import { appendLegs } from '../append-legs';
import type { Challenge } from '../challenge';
import { calculateGuardRemainingSec } from '../leg-timer';
import { removeLegs } from '../remove-legs';
import { canUndoArrival } from '../undo-window';
import {
  type Command,
  createWalkCommand,
  rejectLockedLine,
  rejectOutdated,
} from './command';

/**
 * Records the arrival at the station `legCount` legs ahead. The arrival guard
 * applies to a single leg: a later station is picked from a list and confirmed.
 *
 * @param displayed - the challenge as it was on screen at the tap. A second tap
 * carries the same `legsDone` and is rejected, however slow the first write is.
 */
export function recordArrival(displayed: Challenge, legCount = 1): Command {
  return createWalkCommand(displayed.id, (walk, context) => {
    const { challenge } = walk;
    const { now, createId } = context;
    const isGuarded =
      legCount === 1 && calculateGuardRemainingSec(challenge, now) > 0;
    if (
      challenge.status !== 'walking' ||
      challenge.legsDone !== displayed.legsDone ||
      isGuarded
    ) {
      return rejectOutdated('recordArrival', challenge);
    }
    if (context.isLineLocked(challenge.lineId)) {
      return rejectLockedLine(challenge.lineId);
    }

    const remainingLegCount = challenge.legsTotal - challenge.legsDone;
    if (legCount < 1 || legCount > remainingLegCount) {
      const message = `legCount ${legCount} is out of range (1 to ${remainingLegCount})`;
      return err(new AppError('invalid_input', message));
    }
    return ok(appendLegs(walk, { legCount, now, createId }));
  });
}

/** Removes every leg that the last arrival recorded, within the undo window. */
export function undoArrival(challengeId: string): Command {
  return createWalkCommand(challengeId, (walk, { now }) =>
    canUndoArrival(walk.challenge, now)
      ? ok(removeLegs(walk, walk.challenge.undoableLegCount))
      : rejectOutdated('undoArrival', walk.challenge)
  );
}
