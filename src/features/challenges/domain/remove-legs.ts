import { getItem } from '@/core/collections/get-item';
import { MS_PER_SECOND } from '@/core/time/timestamp';

import { calculateMovingMs } from './leg-timer';
import { getTimeMark } from './pace';
import { sumRecords } from './totals';
import {
  markChallengePausedAtZero,
  setLegsDone,
  setLegTimer,
} from './transitions';
import { listLastArrivalRecords } from './undo-window';
import type { Walk } from './walk';

/** Removes the last `legCount` legs, and leaves the status and the timer unchanged. */
export function removeLegs(walk: Walk, legCount: number): Walk {
  const records = walk.records.slice(0, -legCount);
  const challenge = setLegsDone(walk.challenge, records.length);
  return { challenge: { ...challenge, undoableLegCount: 0 }, records };
}

/**
 * Returns the moving time of the last `legCount` legs. An estimate would lose its
 * mark on the timer, so it counts as the reading that it replaced.
 */
function calculateTimedMs(walk: Walk, legCount: number): number {
  const { challenge, records } = walk;
  const lastRecord = getItem(records, records.length - 1);
  if (getTimeMark(lastRecord) !== 'estimate') {
    return sumRecords(records.slice(-legCount)).sec * MS_PER_SECOND;
  }
  if (challenge.undoableLegCount === 0 || !challenge.previousTimer) return 0;

  const readingMs = calculateMovingMs(
    { ...challenge, ...challenge.previousTimer },
    Date.parse(lastRecord.arrivedAt)
  );
  const keptRecords = listLastArrivalRecords(walk).slice(0, -legCount);
  return Math.max(0, readingMs - sumRecords(keptRecords).sec * MS_PER_SECOND);
}

/**
 * Removes the last `legCount` legs, and returns their timed part to the leg timer.
 * A completed challenge reopens as paused.
 */
export function mergeLegsIntoTimer(
  walk: Walk,
  legCount: number,
  now: number
): Walk {
  const { challenge, records } = removeLegs(walk, legCount);
  const reopened =
    challenge.status === 'completed'
      ? markChallengePausedAtZero(challenge, now)
      : challenge;
  const timer = {
    startMs: Date.parse(getItem(walk.records, records.length).startedAt),
    movingMs:
      calculateTimedMs(walk, legCount) + calculateMovingMs(reopened, now),
  };
  return { challenge: setLegTimer(reopened, timer, now), records };
}
