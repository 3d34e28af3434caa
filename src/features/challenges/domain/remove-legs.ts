import { getItem } from '@/core/collections/get-item';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import { sumLegKm } from '@/features/rail/domain/route';

import { calculateMovingMs } from './leg-timer';
import { estimateDurationSec } from './pace';
import type { SegmentRecord } from './segment-record';
import { sumRecords } from './totals';
import { setLegsDone, setLegTimer } from './transitions';
import type { Walk } from './walk';

/** Removes the last `legCount` legs, and leaves the status and the timer unchanged. */
export function removeLegs(walk: Walk, legCount: number): Walk {
  const records = walk.records.slice(0, -legCount);
  const challenge = setLegsDone(walk.challenge, records.length);
  return { challenge: { ...challenge, undoableLegCount: 0 }, records };
}

/**
 * Returns the timer's reading before the arrival that created `records`. A 5 km/h
 * estimate replaced that reading, and would lose its mark on the timer.
 */
export function calculateTimedMs(records: readonly SegmentRecord[]): number {
  const movingSec = sumRecords(records).sec;
  const movingMs = movingSec * MS_PER_SECOND;
  const isStandardEstimate =
    records.every(({ timeSource }) => timeSource === 'estimate') &&
    movingSec === estimateDurationSec(sumLegKm(records));
  if (!isStandardEstimate) return movingMs;

  // Only an estimate that replaced a longer reading keeps the timer's start.
  const spanMs =
    Date.parse(getItem(records, records.length - 1).arrivedAt) -
    Date.parse(getItem(records, 0).startedAt);
  return spanMs > movingMs ? spanMs : 0;
}

/** Removes the last `legCount` legs, and returns their timed part to the leg timer. */
export function mergeLegsIntoTimer(
  walk: Walk,
  legCount: number,
  now: number
): Walk {
  const { challenge, records } = removeLegs(walk, legCount);
  const removedRecords = walk.records.slice(-legCount);
  const timer = {
    startMs: Date.parse(getItem(removedRecords, 0).startedAt),
    movingMs:
      calculateTimedMs(removedRecords) + calculateMovingMs(challenge, now),
  };
  return { challenge: setLegTimer(challenge, timer, now), records };
}
