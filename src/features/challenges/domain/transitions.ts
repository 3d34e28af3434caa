import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import { getStopIndexAfter, type Route } from '@/features/rail/domain/route';

import type { Challenge } from './challenge';
import { calculateMovingMs, getTimerEndMs } from './leg-timer';

const CLEARED_TIMER = {
  segmentStartedAt: null,
  pausedAt: null,
  pausedMsInSegment: 0,
  confirmedMovingMs: 0,
} as const satisfies Partial<Challenge>;

export function createChallenge(
  id: string,
  route: Route,
  now: number
): Challenge {
  return {
    id,
    lineId: route.lineId,
    direction: route.direction,
    startIndex: route.startIndex,
    currentIndex: route.startIndex,
    legsTotal: route.legsTotal,
    legsDone: 0,
    status: 'ready',
    createdAt: toTimestamp(now),
    updatedAt: toTimestamp(now),
    ...CLEARED_TIMER,
    completedAt: null,
    isOneStationAtATime: false,
    undoableLegCount: 0,
    arrivalRecordedAt: null,
    previousTimer: null,
  };
}

/** Advances `updatedAt`, also if the clock was set back. */
export function markChallengeUpdated(
  challenge: Challenge,
  now: number
): Challenge {
  const updatedMs = Math.max(now, Date.parse(challenge.updatedAt) + 1);
  return { ...challenge, updatedAt: toTimestamp(updatedMs) };
}

export function setLegsDone(challenge: Challenge, legsDone: number): Challenge {
  const currentIndex = getStopIndexAfter(challenge, legsDone);
  return { ...challenge, legsDone, currentIndex };
}

/** Runs the timer from 0:00 at `startMs`. */
export function startLegTimer(
  challenge: Challenge,
  startMs: number
): Challenge {
  return {
    ...challenge,
    ...CLEARED_TIMER,
    status: 'walking',
    segmentStartedAt: toTimestamp(startMs),
    completedAt: null,
  };
}

/** Starts the timer of the next leg, or completes the challenge after its last. */
export function startNextLeg(challenge: Challenge, now: number): Challenge {
  if (challenge.legsDone < challenge.legsTotal) {
    return startLegTimer(challenge, now);
  }
  return {
    ...challenge,
    ...CLEARED_TIMER,
    status: 'completed',
    completedAt: toTimestamp(now),
  };
}

export function markChallengePaused(
  challenge: Challenge,
  now: number
): Challenge {
  return { ...challenge, status: 'paused', pausedAt: toTimestamp(now) };
}

/** Resets the current leg's timer to 0:00, paused since `pausedAtMs`. */
export function markChallengePausedAtZero(
  challenge: Challenge,
  pausedAtMs: number
): Challenge {
  return markChallengePaused(startLegTimer(challenge, pausedAtMs), pausedAtMs);
}

/** Sets the timer to `movingMs`. The rest of the time since `startMs` is a pause. */
export function setLegTimer(
  challenge: Challenge,
  { startMs, movingMs }: { startMs: number; movingMs: number },
  now: number
): Challenge {
  const spanMs = getTimerEndMs(challenge, now) - startMs;
  return {
    ...challenge,
    segmentStartedAt: toTimestamp(startMs),
    pausedMsInSegment: Math.max(0, spanMs - movingMs),
    confirmedMovingMs: 0,
  };
}

/** A leg that is resumed at 0:00 starts at `now`, with its arrival guard. */
export function markChallengeResumed(
  challenge: Challenge,
  now: number
): Challenge {
  if (challenge.pausedAt === null) return challenge;
  if (challenge.segmentStartedAt === null) {
    return { ...challenge, status: 'ready', pausedAt: null };
  }
  if (calculateMovingMs(challenge, now) < MS_PER_SECOND) {
    return startLegTimer(challenge, now);
  }

  const pauseMs = now - Date.parse(challenge.pausedAt);
  // If the clock was set back, the start moves with it and the timer is kept.
  const startMs = Date.parse(challenge.segmentStartedAt) + Math.min(0, pauseMs);
  return {
    ...challenge,
    status: 'walking',
    pausedAt: null,
    segmentStartedAt: toTimestamp(startMs),
    pausedMsInSegment: challenge.pausedMsInSegment + Math.max(0, pauseMs),
  };
}

/** Completes the challenge, with the last station reached as its end. */
export function markChallengeFinished(
  challenge: Challenge,
  lastArrivalMs: number
): Challenge {
  return startNextLeg(
    { ...challenge, legsTotal: challenge.legsDone, undoableLegCount: 0 },
    lastArrivalMs
  );
}

export function markChallengeAbandoned(challenge: Challenge): Challenge {
  return {
    ...challenge,
    ...CLEARED_TIMER,
    status: 'abandoned',
    completedAt: null,
    undoableLegCount: 0,
  };
}
