import { toDayNumber } from '@/core/time/japan-time';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import { listRemainingLegs } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import { calculatePace } from '@/features/challenges/domain/pace';
import type { Walk } from '@/features/challenges/domain/walk';
import { sumLegKm } from '@/features/rail/domain/route';

/** Beyond this, a clock time would not say which day it means. */
const MAX_CLOCK_TIME_SEC = 12 * 3600;

/** Estimates the moving time left, at the pace of this challenge's legs so far. */
export function estimateRemainingSec(
  { challenge, records }: Walk,
  now: number
): number {
  const { secPerKm } = calculatePace(records);
  const [currentLeg, ...laterLegs] = listRemainingLegs(challenge);
  if (!currentLeg) return 0;

  const movingSec = calculateMovingMs(challenge, now) / MS_PER_SECOND;
  const currentLegSec = Math.max(
    0,
    currentLeg.distanceKm * secPerKm - movingSec
  );
  return currentLegSec + sumLegKm(laterLegs) * secPerKm;
}

/** A finish clock time applies only to a running walk that does not span days. */
export function canShowFinishTime(walk: Walk, now: number): boolean {
  const { status, isOneStationAtATime, segmentStartedAt } = walk.challenge;
  const startedAt = walk.records[0]?.startedAt ?? segmentStartedAt ?? now;
  return (
    status === 'walking' &&
    !isOneStationAtATime &&
    toDayNumber(startedAt) === toDayNumber(now) &&
    estimateRemainingSec(walk, now) <= MAX_CLOCK_TIME_SEC
  );
}
