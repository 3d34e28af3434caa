import { ok } from 'neverthrow';

import { getItem } from '@/core/collections/get-item';

import { appendLegs } from '../append-legs';
import type { Challenge } from '../challenge';
import { calculateGuardRemainingSec, isLongLegUnconfirmed } from '../leg-timer';
import { calculateTimedMs, mergeLegsIntoTimer } from '../remove-legs';
import { markChallengePausedAtZero, startLegTimer } from '../transitions';
import { canUndoArrival, listLastArrivalRecords } from '../undo-window';
import { pauseIfInProgress, type Walk } from '../walk';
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

/** True after a completion, a one-station pause, or a pause at a past arrival. */
function isStoppedByArrival(challenge: Challenge, arrivedAt: string): boolean {
  const { status, pausedAt, isOneStationAtATime, arrivalRecordedAt } =
    challenge;
  if (status === 'completed') return true;
  return (
    pausedAt === arrivedAt &&
    (isOneStationAtATime || arrivedAt !== arrivalRecordedAt)
  );
}

/** Runs a timer that the last arrival stopped, unless that timer had not run. */
function restartStoppedTimer(walk: Walk, now: number): Challenge {
  const { challenge, records } = walk;
  const { arrivedAt } = getItem(records, records.length - 1);
  if (!isStoppedByArrival(challenge, arrivedAt)) return challenge;

  return calculateTimedMs(listLastArrivalRecords(walk)) > 0
    ? startLegTimer(challenge, Date.parse(arrivedAt))
    : markChallengePausedAtZero(challenge, now);
}

/**
 * Removes every leg that the last arrival recorded, within the undo window.
 *
 * @param requestedAtMs - the time of the tap on Undo, if a confirmation followed it.
 */
export function undoArrival(
  challengeId: string,
  requestedAtMs?: number
): Command {
  return createWalkCommand(challengeId, (walk, { now }) => {
    const { challenge, records } = walk;
    if (!canUndoArrival(challenge, requestedAtMs ?? now)) {
      return rejectOutdated('undoArrival', challenge);
    }
    const openWalk = { challenge: restartStoppedTimer(walk, now), records };
    return ok(mergeLegsIntoTimer(openWalk, challenge.undoableLegCount, now));
  });
}
