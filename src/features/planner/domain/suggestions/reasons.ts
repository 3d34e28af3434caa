import type { Candidate } from './candidates';
import {
  findPriorityReason,
  hasNewStamps,
  isWithinTime,
  type PriorityReason,
} from './ranking';

export type Reason =
  | PriorityReason
  | 'mostStamps'
  | 'unstartedLine'
  | 'mostStampsOnLine'
  | 'allStationsNew'
  | 'newStamps'
  | 'revisit'
  | 'longer';

/** Lists the reasons that hold for a route with new stamps, strongest first. */
function listStampReasons(
  candidate: Candidate,
  candidates: readonly Candidate[]
): Reason[] {
  const { route, stationIds, newStationIds, isLineStarted } = candidate;
  const withMoreStamps = candidates.filter(
    (other) =>
      isWithinTime(other) && other.newStationIds.length > newStationIds.length
  );

  const reasons: Reason[] = [];
  if (withMoreStamps.length === 0) reasons.push('mostStamps');
  if (!isLineStarted) reasons.push('unstartedLine');
  if (withMoreStamps.every((other) => other.route.lineId !== route.lineId)) {
    reasons.push('mostStampsOnLine');
  }
  if (newStationIds.length === stationIds.length)
    reasons.push('allStationsNew');
  return reasons;
}

/** Selects a true reason for `candidate`, and avoids repeating a minor one. */
export function selectReason(
  candidate: Candidate,
  candidates: readonly Candidate[],
  usedReasons: readonly Reason[]
): Reason {
  if (!isWithinTime(candidate)) return 'longer';
  if (!hasNewStamps(candidate)) {
    return candidate.challengeId === null ? 'revisit' : 'resumesChallenge';
  }
  return (
    findPriorityReason(candidate) ??
    listStampReasons(candidate, candidates).find(
      (reason) => !usedReasons.includes(reason)
    ) ??
    'newStamps'
  );
}
