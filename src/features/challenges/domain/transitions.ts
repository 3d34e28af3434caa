import { toTimestamp } from '@/core/time/timestamp';
import { getStopIndexAfter, type Route } from '@/features/rail/domain/route';

import type { Challenge } from './challenge';
import { calculateMovingMs } from './leg-timer';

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

/** Starts the timer of the next leg, or completes the challenge after its last. */
export function startNextLeg(challenge: Challenge, now: number): Challenge {
  const cleared = { ...challenge, ...CLEARED_TIMER };
  return challenge.legsDone === challenge.legsTotal
    ? { ...cleared, status: 'completed', completedAt: toTimestamp(now) }
    : { ...cleared, status: 'walking', segmentStartedAt: toTimestamp(now) };
}

export function markChallengePaused(
  challenge: Challenge,
  now: number
): Challenge {
  return { ...challenge, status: 'paused', pausedAt: toTimestamp(now) };
}

/** Pauses, and counts all of the current leg's time so far as a pause. */
export function markChallengePausedAtZero(
  challenge: Challenge,
  now: number
): Challenge {
  const pausedMsInSegment =
    challenge.pausedMsInSegment + calculateMovingMs(challenge, now);
  return { ...markChallengePaused(challenge, now), pausedMsInSegment };
}

export function markChallengeResumed(
  challenge: Challenge,
  now: number
): Challenge {
  if (challenge.pausedAt === null) return challenge;
  if (challenge.segmentStartedAt === null) {
    return { ...challenge, status: 'ready', pausedAt: null };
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

export function markChallengeAbandoned(challenge: Challenge): Challenge {
  return {
    ...challenge,
    ...CLEARED_TIMER,
    status: 'abandoned',
    completedAt: null,
    undoableLegCount: 0,
  };
}
