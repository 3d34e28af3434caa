import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import {
  type Challenge,
  hasLegTimer,
} from '@/features/challenges/domain/challenge';
import {
  calculateMovingMs,
  getLegStartMs,
  getTimerEndMs,
} from '@/features/challenges/domain/leg-timer';
import { calculateOverdueSec } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import {
  markChallengePaused,
  setLegTimer,
} from '@/features/challenges/domain/transitions';
import { getLeg } from '@/features/rail/domain/route';

export interface ArrivalMove {
  readonly fromMs: number;
  readonly toMs: number;
}

interface NextLeg {
  readonly startMs: number;
  readonly endMs: number;
  readonly movingMs: number;
  readonly distanceKm: number;
  readonly isPaused: boolean;
}

/** A changed moving time is no longer the one that the walker confirmed. */
function setElapsedSec(
  record: SegmentRecord,
  elapsedSec: number
): SegmentRecord {
  if (elapsedSec === record.elapsedSec) return record;
  const timeSource =
    record.timeSource === 'walker' ? 'timer' : record.timeSource;
  return { ...record, elapsedSec, timeSource };
}

/**
 * A leg that ran on from the arrival without a pause starts at the moved arrival,
 * unless that makes it overdue. Any other leg only loses the time that no longer fits.
 */
function fitNextLeg(
  leg: NextLeg,
  { fromMs, toMs }: ArrivalMove
): Pick<NextLeg, 'startMs' | 'movingMs'> {
  const availableMs = Math.max(0, leg.endMs - toMs);
  const overdueMs = calculateOverdueSec(leg.distanceKm) * MS_PER_SECOND;
  const hasPause =
    leg.isPaused || leg.endMs - fromMs - leg.movingMs > MS_PER_SECOND;

  if (!hasPause && availableMs <= overdueMs) {
    return { startMs: toMs, movingMs: availableMs };
  }
  return {
    startMs: Math.max(leg.startMs, toMs),
    movingMs: Math.min(leg.movingMs, availableMs),
  };
}

export function fitNextRecord(
  next: SegmentRecord,
  move: ArrivalMove
): SegmentRecord {
  const { startMs, movingMs } = fitNextLeg(
    {
      startMs: Date.parse(next.startedAt),
      endMs: Date.parse(next.arrivedAt),
      movingMs: next.elapsedSec * MS_PER_SECOND,
      distanceKm: next.distanceKm,
      isPaused: false,
    },
    move
  );
  const elapsedSec = Math.max(1, Math.round(movingMs / MS_PER_SECOND));
  return {
    ...setElapsedSec(next, elapsedSec),
    startedAt: toTimestamp(startMs),
  };
}

/** Applies a move of the last arrival to `completedAt` or to the leg timer. */
export function fitChallenge(
  challenge: Challenge,
  move: ArrivalMove,
  now: number
): Challenge {
  if (challenge.status === 'completed') {
    return { ...challenge, completedAt: toTimestamp(move.toMs) };
  }
  if (!hasLegTimer(challenge)) return challenge;

  const isPaused = challenge.status === 'paused';
  const endMs = Math.max(getTimerEndMs(challenge, now), move.toMs);
  const timer = fitNextLeg(
    {
      startMs: getLegStartMs(challenge),
      endMs,
      movingMs: calculateMovingMs(challenge, now),
      distanceKm: getLeg(challenge, challenge.legsDone).distanceKm,
      isPaused,
    },
    move
  );
  return setLegTimer(
    isPaused ? markChallengePaused(challenge, endMs) : challenge,
    timer,
    now
  );
}
