import type { Stop } from '@/features/rail/domain/line';
import {
  getStopAfter,
  type Leg,
  listLegs,
  type Route,
} from '@/features/rail/domain/route';

export type ChallengeStatus =
  'ready' | 'walking' | 'paused' | 'completed' | 'abandoned';

export interface LegTimer {
  readonly segmentStartedAt: string;
  readonly pausedAt: string | null;
  readonly pausedMsInSegment: number;
}

export interface Challenge extends Route {
  readonly id: string;
  readonly currentIndex: number;
  readonly legsDone: number;
  readonly status: ChallengeStatus;
  readonly createdAt: string;
  /** The last change of the challenge or one of its records. It only increases. */
  readonly updatedAt: string;
  readonly segmentStartedAt: string | null;
  readonly pausedAt: string | null;
  readonly pausedMsInSegment: number;
  readonly completedAt: string | null;
  /** Each arrival leaves the challenge paused at 0:00. */
  readonly isOneStationAtATime: boolean;
  /** The current leg's moving time when the walker last chose Keep, or 0. */
  readonly confirmedMovingMs: number;
  /** How many legs the last arrival recorded; 0 once it has been undone. */
  readonly undoableLegCount: number;
  /** When the last arrival was saved, which starts the undo window. */
  readonly arrivalRecordedAt: string | null;
  /** The timer that the last arrival replaced. Format 1 did not store it. */
  readonly previousTimer: LegTimer | null;
}

export function isChallengeOpen({ status }: Challenge): boolean {
  return status !== 'completed' && status !== 'abandoned';
}

/** Only the active challenge can be in progress. */
export function isChallengeInProgress({ status }: Challenge): boolean {
  return status === 'ready' || status === 'walking';
}

/** True until "I'm at the start" is pressed, also while paused before it. */
export function isBeforeFirstLeg(challenge: Challenge): boolean {
  return isChallengeOpen(challenge) && challenge.segmentStartedAt === null;
}

/** True while the current leg's timer is running or paused. */
export function hasLegTimer(challenge: Challenge): boolean {
  return isChallengeOpen(challenge) && challenge.segmentStartedAt !== null;
}

/** A challenge that never began is replaced by a new one on the same line. */
export function isReplacedByRoute(challenge: Challenge, route: Route): boolean {
  return challenge.lineId === route.lineId && isBeforeFirstLeg(challenge);
}

/** Returns the stop that the walker of an open challenge is heading for. */
export function getTargetStop(challenge: Challenge): Stop {
  const legCount = isBeforeFirstLeg(challenge) ? 0 : challenge.legsDone + 1;
  return getStopAfter(challenge, legCount);
}

export function listRemainingLegs(challenge: Challenge): Leg[] {
  return listLegs(challenge).slice(challenge.legsDone);
}
