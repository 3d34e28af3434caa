import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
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

/** Moves the last arrival of `earlierRecords` back to `departureMs`, if it is later. */
export function fitEarlierRecords(
  earlierRecords: readonly SegmentRecord[],
  departureMs: number
): AppResult<readonly SegmentRecord[]> {
  const previous = earlierRecords.at(-1);
  if (!previous) return ok(earlierRecords);

  const overlapMs = Date.parse(previous.arrivedAt) - departureMs;
  // elapsedSec is rounded, so consecutive legs can overlap by a fraction of a second.
  if (overlapMs < MS_PER_SECOND) return ok(earlierRecords);

  const elapsedSec =
    previous.elapsedSec - Math.round(overlapMs / MS_PER_SECOND);
  const lowerBound = earlierRecords.at(-2)?.arrivedAt ?? previous.startedAt;
  if (elapsedSec < 1 || departureMs <= Date.parse(lowerBound)) {
    const message = `departureMs ${departureMs} leaves no moving time for record "${previous.id}"`;
    return err(new AppError('duration_overlaps_previous', message));
  }
  return ok([
    ...earlierRecords.slice(0, -1),
    {
      ...setElapsedSec(previous, elapsedSec),
      arrivedAt: toTimestamp(departureMs),
    },
  ]);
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
