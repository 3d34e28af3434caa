import { ok } from 'neverthrow';

import { appendLegs } from '../append-legs';
import type { Challenge, LegTimer } from '../challenge';
import { calculateGuardRemainingSec, isLongLegUnconfirmed } from '../leg-timer';
import { mergeLegsIntoTimer, removeLegs } from '../remove-legs';
import { canUndoArrival } from '../undo-window';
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

/** Adds the walker's pauses since the arrival, but not a pause that the arrival made. */
function addLaterPauses(timer: LegTimer, challenge: Challenge): LegTimer {
  const { pausedAt, arrivalRecordedAt, isOneStationAtATime } = challenge;
  const isPausedAtPastArrival =
    pausedAt && arrivalRecordedAt && pausedAt < arrivalRecordedAt;
  if (timer.pausedAt || isOneStationAtATime || isPausedAtPastArrival)
    return timer;

  const pausedMsInSegment =
    timer.pausedMsInSegment + challenge.pausedMsInSegment;
  return { ...timer, pausedAt, pausedMsInSegment };
}

function restoreTimer({ challenge, records }: Walk, previous: LegTimer): Walk {
  const timer = addLaterPauses(previous, challenge);
  const status = timer.pausedAt ? 'paused' : 'walking';
  // A first arrival on an earlier date moves `createdAt` to the start of its leg.
  const createdAt =
    challenge.createdAt === records.at(-challenge.undoableLegCount)?.startedAt
      ? timer.segmentStartedAt
      : challenge.createdAt;
  const reopened = { ...challenge, confirmedMovingMs: 0, completedAt: null };
  return { challenge: { ...reopened, ...timer, status, createdAt }, records };
}

/**
 * Removes every leg that the last arrival recorded, and restores the timer.
 *
 * @param requestedAtMs - the time of the tap on Undo, if a confirmation followed it.
 */
export function undoArrival(
  challengeId: string,
  requestedAtMs?: number
): Command {
  return createWalkCommand(challengeId, (walk, { now }) => {
    const { challenge } = walk;
    if (!canUndoArrival(challenge, requestedAtMs ?? now)) {
      return rejectOutdated('undoArrival', challenge);
    }
    const { previousTimer, undoableLegCount } = challenge;
    return ok(
      previousTimer
        ? removeLegs(restoreTimer(walk, previousTimer), undoableLegCount)
        : mergeLegsIntoTimer(walk, undoableLegCount, now)
    );
  });
}
