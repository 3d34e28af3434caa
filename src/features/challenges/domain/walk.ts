import { getLine } from '@/features/rail/domain/line';
import {
  getStopIndexAfter,
  isValidRoute,
  type Route,
} from '@/features/rail/domain/route';

import { type Challenge, isChallengeInProgress } from './challenge';
import type { SegmentRecord } from './segment-record';
import { markChallengePaused } from './transitions';

/** A challenge with its `legsDone` records, in walking order. */
export interface Walk {
  readonly challenge: Challenge;
  readonly records: readonly SegmentRecord[];
}

export function listRecords(walks: readonly Walk[]): SegmentRecord[] {
  return walks.flatMap((walk) => walk.records);
}

export function pauseIfInProgress(walk: Walk, now: number): Walk {
  if (!isChallengeInProgress(walk.challenge)) return walk;
  return { ...walk, challenge: markChallengePaused(walk.challenge, now) };
}

export function isRecordOfLeg(
  record: SegmentRecord,
  route: Route,
  legIndex: number
): boolean {
  const { stationIds } = getLine(route.lineId);
  return (
    record.lineId === route.lineId &&
    record.fromStationId === stationIds[getStopIndexAfter(route, legIndex)] &&
    record.toStationId === stationIds[getStopIndexAfter(route, legIndex + 1)]
  );
}

function hasConsistentProgress(challenge: Challenge): boolean {
  const { currentIndex, legsDone, legsTotal } = challenge;
  return (
    isValidRoute(challenge) &&
    currentIndex === getStopIndexAfter(challenge, legsDone) &&
    challenge.undoableLegCount <= legsDone &&
    (challenge.status === 'completed'
      ? legsDone === legsTotal
      : legsDone < legsTotal)
  );
}

function hasConsistentTimestamps(challenge: Challenge): boolean {
  const isTimerStarted = challenge.segmentStartedAt !== null;
  const isTimerPaused = challenge.pausedAt !== null;

  switch (challenge.status) {
    case 'ready':
      return !isTimerStarted && !isTimerPaused && challenge.legsDone === 0;
    case 'walking':
      return isTimerStarted && !isTimerPaused;
    case 'paused':
      return isTimerPaused && (isTimerStarted || challenge.legsDone === 0);
    case 'completed':
      return challenge.completedAt !== null;
    case 'abandoned':
      return true;
  }
}

/** Checks the invariants between fields, which a schema cannot express. */
export function isChallengeConsistent(challenge: Challenge): boolean {
  return hasConsistentProgress(challenge) && hasConsistentTimestamps(challenge);
}

export function isWalkConsistent({ challenge, records }: Walk): boolean {
  return (
    isChallengeConsistent(challenge) &&
    records.length === challenge.legsDone &&
    records.every((record, index) => isRecordOfLeg(record, challenge, index))
  );
}
