import { MS_PER_HOUR, MS_PER_SECOND } from '@/core/time/timestamp';

import type { Challenge } from './challenge';

const ARRIVAL_GUARD_MS = 30 * MS_PER_SECOND;
const LONG_LEG_MS = 6 * MS_PER_HOUR;

/** Returns the current leg's time without its pauses. It is never negative. */
export function calculateMovingMs(challenge: Challenge, now: number): number {
  const { segmentStartedAt, pausedAt, pausedMsInSegment } = challenge;
  if (segmentStartedAt === null) return 0;

  const endMs = pausedAt === null ? now : Date.parse(pausedAt);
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
