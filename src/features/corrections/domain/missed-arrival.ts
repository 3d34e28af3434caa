import { err } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import { appendLegs } from '@/features/challenges/domain/append-legs';
import {
  type Challenge,
  type ChallengeStatus,
  hasLegTimer,
  listRemainingLegs,
} from '@/features/challenges/domain/challenge';
import {
  type Command,
  type CommandContext,
  createWalkCommand,
  rejectLockedLine,
  rejectOutdated,
} from '@/features/challenges/domain/commands/command';
import {
  calculateMovingMs,
  getLegStartMs,
  getLegTimer,
  getTimerEndMs,
  isLegOverdue,
} from '@/features/challenges/domain/leg-timer';
import {
  estimateDurationSec,
  isPlausibleTime,
} from '@/features/challenges/domain/pace';
import type { TimeSource } from '@/features/challenges/domain/segment-record';
import {
  markChallengePausedAtZero,
  setLegTimer,
} from '@/features/challenges/domain/transitions';
import type { Walk } from '@/features/challenges/domain/walk';
import { sumLegKm } from '@/features/rail/domain/route';

import { fitCreatedAt } from './fit-created-at';
import { validateArrival } from './validate-times';

export interface MissedArrival {
  /** The number of legs to the station reached. */
  readonly legCount: number;
  /** `null` is the time of the tap. */
  readonly arrivalMs: number | null;
}

interface ArrivalPlan {
  readonly legCount: number;
  readonly startMs: number;
  readonly arrivalMs: number;
  readonly movingMs: number;
  readonly timeSource: TimeSource;
}

/** Returns the timer's reading at `atMs`, which may precede its current pause. */
function readTimerMs(challenge: Challenge, atMs: number): number {
  const endMs = Math.min(atMs, getTimerEndMs(challenge, atMs));
  return calculateMovingMs({ ...challenge, pausedAt: null }, endMs);
}

/** Uses the timer's reading at the arrival if it is plausible, and otherwise 5 km/h. */
export function planMissedArrival(
  { challenge, records }: Walk,
  arrival: MissedArrival,
  now: number
): AppResult<ArrivalPlan> {
  const { legCount } = arrival;
  const remainingLegs = listRemainingLegs(challenge);
  if (remainingLegs[legCount - 1] === undefined) {
    const message = `legCount ${legCount} is out of range (1 to ${remainingLegs.length})`;
    return err(new AppError('invalid_input', message));
  }

  const arrivalMs = arrival.arrivalMs ?? now;
  const previous = records.at(-1);
  return validateArrival(arrivalMs, { previous }, now).map(() => {
    const distanceKm = sumLegKm(remainingLegs.slice(0, legCount));
    const timerMs = readTimerMs(challenge, arrivalMs);
    if (isPlausibleTime({ distanceKm, elapsedSec: timerMs / MS_PER_SECOND })) {
      // The timer does not know whether a pause came before an earlier arrival.
      const isMeasured =
        legCount === 1 &&
        challenge.status === 'walking' &&
        (arrivalMs === now || challenge.pausedMsInSegment === 0);
      return {
        legCount,
        startMs: getLegStartMs(challenge),
        arrivalMs,
        movingMs: timerMs,
        timeSource: isMeasured ? 'timer' : 'estimate',
      };
    }

    const movingMs = Math.min(
      estimateDurationSec(distanceKm) * MS_PER_SECOND,
      previous ? arrivalMs - Date.parse(previous.arrivedAt) : Infinity
    );
    // An overdue leg keeps its start, so the rest of its time is a pause.
    const startMs =
      timerMs > movingMs ? getLegStartMs(challenge) : arrivalMs - movingMs;
    return { legCount, startMs, arrivalMs, movingMs, timeSource: 'estimate' };
  });
}

/** The next leg runs from the arrival only if the walker can still be on it. */
function pauseIfStopped(
  arrived: Challenge,
  previousStatus: ChallengeStatus,
  now: number
): Challenge {
  if (arrived.status === 'completed') return arrived;

  return previousStatus === 'paused' ||
    arrived.isOneStationAtATime ||
    isLegOverdue(arrived, now)
    ? markChallengePausedAtZero(arrived, getLegStartMs(arrived))
    : arrived;
}

function applyPlan(
  { challenge, records }: Walk,
  plan: ArrivalPlan,
  { now, createId }: CommandContext
): Walk {
  const timed = setLegTimer(
    { ...challenge, pausedAt: null },
    plan,
    plan.arrivalMs
  );
  const appended = appendLegs(
    { challenge: timed, records },
    { ...plan, createId }
  );
  const arrived = {
    ...pauseIfStopped(appended.challenge, challenge.status, now),
    arrivalRecordedAt: toTimestamp(now),
    previousTimer: getLegTimer(challenge),
  };
  return fitCreatedAt(
    { challenge: arrived, records: appended.records },
    records[0]?.startedAt ?? getLegStartMs(challenge)
  );
}

/**
 * "I already arrived": records every leg to a station ahead.
 *
 * @param displayed - the challenge as it was on screen, so that a second tap is rejected.
 */
export function recordMissedArrival(
  displayed: Challenge,
  arrival: MissedArrival
): Command {
  return createWalkCommand(displayed.id, (walk, context) => {
    const { challenge } = walk;
    if (!hasLegTimer(challenge) || challenge.legsDone !== displayed.legsDone) {
      return rejectOutdated('recordMissedArrival', challenge);
    }
    if (context.isLineLocked(challenge.lineId)) {
      return rejectLockedLine(challenge.lineId);
    }
    return planMissedArrival(walk, arrival, context.now).map((plan) =>
      applyPlan(walk, plan, context)
    );
  });
}
