import { ok } from 'neverthrow';

import { appendLegs } from '../append-legs';
import type { Challenge } from '../challenge';
import { calculateGuardRemainingSec, isLongLegUnconfirmed } from '../leg-timer';
import { mergeLegsIntoTimer } from '../remove-legs';
import { startLegTimer } from '../transitions';
import { canUndoArrival } from '../undo-window';
import { pauseIfInProgress } from '../walk';
import {
  type Command,
  createWalkCommand,
  rejectLockedLine,
  rejectOutdated,
} from './command';

/**
 * Records the arrival at the next station.
 *
 * @param displayed - the challenge as it was on screen at the tap. A second tap
 * carries the same `legsDone` and is rejected, however slow the first write is.
 */
export function recordArrival(displayed: Challenge): Command {
  return createWalkCommand(displayed.id, (walk, context) => {
    const { challenge } = walk;
    const { now, createId } = context;
    if (
      challenge.status !== 'walking' ||
      challenge.legsDone !== displayed.legsDone ||
      calculateGuardRemainingSec(challenge, now) > 0 ||
      isLongLegUnconfirmed(challenge, now)
    ) {
      return rejectOutdated('recordArrival', challenge);
    }
    if (context.isLineLocked(challenge.lineId)) {
      return rejectLockedLine(challenge.lineId);
    }

    const arrived = appendLegs(walk, {
      legCount: 1,
      arrivalMs: now,
      timeSource: 'timer',
      createId,
    });
    return ok(
      challenge.isOneStationAtATime ? pauseIfInProgress(arrived, now) : arrived
    );
  });
}

/** Runs a timer that the last arrival stopped, as if it had never stopped. */
function restartStoppedTimer(challenge: Challenge): Challenge {
  const { status, isOneStationAtATime, arrivalRecordedAt } = challenge;
  const isStoppedByArrival =
    status === 'completed' || (status === 'paused' && isOneStationAtATime);
  return isStoppedByArrival && arrivalRecordedAt !== null
    ? startLegTimer(challenge, Date.parse(arrivalRecordedAt))
    : challenge;
}

/** Removes every leg that the last arrival recorded, within the undo window. */
export function undoArrival(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, { now }) => {
    if (!canUndoArrival(challenge, now)) {
      return rejectOutdated('undoArrival', challenge);
    }
    const walk = { challenge: restartStoppedTimer(challenge), records };
    return ok(mergeLegsIntoTimer(walk, challenge.undoableLegCount, now));
  });
}
