import type { Candidate } from './candidates';

/** A route that takes less of the available time than this is short. */
const MIN_TIME_RATIO = 0.5;

/** The reasons that outrank the count of new stamps, highest first. */
const PRIORITY_REASONS = [
  'finishesLine',
  'closesGap',
  'resumesChallenge',
  'continuesLastWalk',
  'wholeLine',
] as const;

export type PriorityReason = (typeof PRIORITY_REASONS)[number];

export function isWithinTime({ timeRatio }: Candidate): boolean {
  return timeRatio <= 1;
}

export function isShortRoute({ timeRatio }: Candidate): boolean {
  return timeRatio < MIN_TIME_RATIO;
}

export function hasNewStamps({ newStationIds }: Candidate): boolean {
  return newStationIds.length > 0;
}

/** Counts the legs that start or end at an unwalked station. */
function countNewLegs({ stationIds, newStationIds }: Candidate): number {
  const isNew = stationIds.map((id) => newStationIds.includes(id));
  return isNew.slice(1).filter((isEndNew, index) => isEndNew || isNew[index])
    .length;
}

export function findPriorityReason(
  candidate: Candidate
): PriorityReason | null {
  if (!hasNewStamps(candidate)) return null;
  if (candidate.finishesLine && candidate.isLineStarted) return 'finishesLine';

  const isMostlyNew = countNewLegs(candidate) >= candidate.route.legsTotal / 2;
  if (candidate.closesGap && isMostlyNew) return 'closesGap';
  if (candidate.challengeId !== null) return 'resumesChallenge';
  if (
    candidate.startsAtLastArrival &&
    isMostlyNew &&
    !isShortRoute(candidate)
  ) {
    return 'continuesLastWalk';
  }
  return candidate.finishesLine ? 'wholeLine' : null;
}

/** Returns scores in order of significance. A higher score ranks first. */
function listScores(candidate: Candidate): number[] {
  const { newStationIds, route, distanceKm, lastVisitDay } = candidate;
  const reason = findPriorityReason(candidate);
  const priority = reason
    ? PRIORITY_REASONS.length - PRIORITY_REASONS.indexOf(reason)
    : 0;
  const newLegCount = countNewLegs(candidate);
  const repeatedLegCount = route.legsTotal - newLegCount;
  const tieBreakers = hasNewStamps(candidate)
    ? [-repeatedLegCount, newLegCount, Number(candidate.challengeId !== null)]
    : [Number(!isShortRoute(candidate)), -(lastVisitDay ?? 0)];

  return [priority, newStationIds.length, ...tieBreakers, distanceKm];
}

function compareScores(first: number[], second: number[]): number {
  const index = first.findIndex(
    (score, scoreIndex) => score !== second[scoreIndex]
  );
  return (second[index] ?? 0) - (first[index] ?? 0);
}

/** Sorts best first. Equal candidates keep the order of the lines. */
export function rankCandidates(candidates: readonly Candidate[]): Candidate[] {
  return candidates
    .map((candidate) => ({ candidate, scores: listScores(candidate) }))
    .sort((a, b) => compareScores(a.scores, b.scores))
    .map(({ candidate }) => candidate);
}
