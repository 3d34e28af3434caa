import { getItem } from '@/core/collections/get-item';
import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import { type Leg, sumLegKm } from '@/features/rail/domain/route';

import { type Challenge, listRemainingLegs } from './challenge';
import { calculateMovingMs, getLegStartMs, getLegTimer } from './leg-timer';
import {
  createRecord,
  type SegmentRecord,
  type TimeSource,
} from './segment-record';
import { setLegsDone, startNextLeg } from './transitions';
import type { Walk } from './walk';

interface Arrival {
  readonly legCount: number;
  readonly arrivalMs: number;
  readonly timeSource: TimeSource;
  readonly createId: () => string;
}

/** Splits the range from 0 to `total` into one integer range per leg. */
function splitByDistance(
  total: number,
  legs: readonly Leg[]
): { start: number; end: number }[] {
  const getBoundary = (legCount: number): number =>
    Math.round(total * (sumLegKm(legs.slice(0, legCount)) / sumLegKm(legs)));

  return legs.map((_, index) => ({
    start: getBoundary(index),
    end: getBoundary(index + 1),
  }));
}

function createRecords(
  challenge: Challenge,
  { legCount, arrivalMs, timeSource, createId }: Arrival
): SegmentRecord[] {
  const movingMs = calculateMovingMs(challenge, arrivalMs);
  // Pauses count toward the first leg, so that no leg is dated on a rest day.
  const startMs = arrivalMs - movingMs;
  const legs = listRemainingLegs(challenge).slice(0, legCount);
  const clockRanges = splitByDistance(movingMs, legs);
  const movingRanges = splitByDistance(movingMs / MS_PER_SECOND, legs);

  return legs.map((leg, index) => {
    const clockRange = getItem(clockRanges, index);
    const movingRange = getItem(movingRanges, index);
    return createRecord({ id: createId(), challengeId: challenge.id }, leg, {
      startedAt: toTimestamp(
        index === 0 ? getLegStartMs(challenge) : startMs + clockRange.start
      ),
      arrivedAt: toTimestamp(startMs + clockRange.end),
      elapsedSec: Math.max(1, movingRange.end - movingRange.start),
      timeSource,
    });
  });
}

/** Records the next `legCount` legs, sharing the timer's time by distance. */
export function appendLegs(walk: Walk, arrival: Arrival): Walk {
  const records = [...walk.records, ...createRecords(walk.challenge, arrival)];
  const advanced = setLegsDone(walk.challenge, records.length);
  return {
    challenge: {
      ...startNextLeg(advanced, arrival.arrivalMs),
      undoableLegCount: arrival.legCount,
      arrivalRecordedAt: toTimestamp(arrival.arrivalMs),
      previousTimer: getLegTimer(walk.challenge),
    },
    records,
  };
}
