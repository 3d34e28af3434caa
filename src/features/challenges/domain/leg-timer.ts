import { MS_PER_HOUR, MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import { getLeg } from '@/features/rail/domain/route';

import { type Challenge, hasLegTimer, type LegTimer } from './challenge';
import { calculateOverdueSec } from './pace';

const ARRIVAL_GUARD_MS = 30 * MS_PER_SECOND;
export const LONG_LEG_MS = 6 * MS_PER_HOUR;

/** Throws if `challenge` has no leg timer. */
export function getLegStartMs({ id, segmentStartedAt }: Challenge): number {
  if (segmentStartedAt === null) {
    throw new Error(`segmentStartedAt is null for challenge "${id}"`);
  }
  return Date.parse(segmentStartedAt);
}

/** Throws if `challenge` has no leg timer. */
export function getLegTimer(challenge: Challenge): LegTimer {
  const { pausedAt, pausedMsInSegment } = challenge;
  const segmentStartedAt = toTimestamp(getLegStartMs(challenge));
  return { segmentStartedAt, pausedAt, pausedMsInSegment };
}

/** Returns the time at which the timer was paused, or `now` while it runs. */
export function getTimerEndMs({ pausedAt }: Challenge, now: number): number {
  return pausedAt === null ? now : Date.parse(pausedAt);
}

/** Returns the current leg's time without its pauses. It is never negative. */
export function calculateMovingMs(challenge: Challenge, now: number): number {
  const { segmentStartedAt, pausedMsInSegment } = challenge;
  if (segmentStartedAt === null) return 0;

  const endMs = getTimerEndMs(challenge, now);
  return Math.max(0, endMs - Date.parse(segmentStartedAt) - pausedMsInSegment);
}

/** Returns 0 once Arrived is enabled, and if the clock was set back. */
export function calculateGuardRemainingSec(
  { segmentStartedAt }: Challenge,
  now: number
): number {
  if (segmentStartedAt === null) return 0;

  const legAgeMs = now - Date.parse(segmentStartedAt);
  if (legAgeMs < 0 || legAgeMs >= ARRIVAL_GUARD_MS) return 0;
  return Math.ceil((ARRIVAL_GUARD_MS - legAgeMs) / MS_PER_SECOND);
}

export function isLongLegUnconfirmed(
  challenge: Challenge,
  now: number
): boolean {
  return (
    challenge.status === 'walking' &&
    calculateMovingMs(challenge, now) >
      challenge.confirmedMovingMs + LONG_LEG_MS
  );
}

/** True if the current leg is overdue, and Keep was not chosen since it became so. */
export function isLegOverdue(challenge: Challenge, now: number): boolean {
  if (!hasLegTimer(challenge)) return false;

  const { distanceKm } = getLeg(challenge, challenge.legsDone);
  const overdueMs = calculateOverdueSec(distanceKm) * MS_PER_SECOND;
  return (
    calculateMovingMs(challenge, now) > overdueMs &&
    challenge.confirmedMovingMs <= overdueMs
  );
}
