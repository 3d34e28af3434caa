import type { Candidate } from './candidates';
import {
  hasNewStamps,
  isShortRoute,
  isWithinTime,
  rankCandidates,
} from './ranking';

const MAX_SHORT_ROUTE_COUNT = 2;

/** True if the routes share at most one station, or a third on different lines. */
function areRoutesDistinct(first: Candidate, second: Candidate): boolean {
  const sharedIds = first.stationIds.filter((id) =>
    second.stationIds.includes(id)
  );
  const minStationCount = Math.min(
    first.stationIds.length,
    second.stationIds.length
  );
  const isSameLine = first.route.lineId === second.route.lineId;
  return (
    sharedIds.length <= 1 ||
    (!isSameLine && sharedIds.length <= minStationCount / 3)
  );
}

/** Keeps the candidates that differ from every route in `selected`. */
export function filterDistinct(
  candidates: readonly Candidate[],
  selected: readonly Candidate[]
): Candidate[] {
  return candidates.filter((candidate) =>
    selected.every((other) => areRoutesDistinct(candidate, other))
  );
}

/** Returns the candidates with new stamps, or all of them if none has any. */
function preferNewStamps(
  candidates: readonly Candidate[]
): readonly Candidate[] {
  return candidates.some(hasNewStamps)
    ? candidates.filter(hasNewStamps)
    : candidates;
}

/** Finds the best of `ranked` that differs from every route in `selected`. */
function findNextCandidate(
  ranked: readonly Candidate[],
  selected: readonly Candidate[]
): Candidate | undefined {
  const distinct = filterDistinct(ranked, selected);
  const isShortAllowed =
    selected.filter(isShortRoute).length < MAX_SHORT_ROUTE_COUNT;
  const isOnOtherLine = ({ route }: Candidate): boolean =>
    selected.every((other) => other.route.lineId !== route.lineId);

  const preferred = preferNewStamps(distinct).find(
    (candidate) =>
      (candidate.closesGap || isOnOtherLine(candidate)) &&
      (isShortAllowed || !isShortRoute(candidate))
  );
  return preferred ?? distinct[0];
}

/** Returns the shortest longer leg, if no unwalked station or no route fits. */
function findLongerLeg(
  candidates: readonly Candidate[]
): Candidate | undefined {
  const eligible = preferNewStamps(candidates);
  if (eligible.some(isWithinTime)) return undefined;
  return rankCandidates(eligible).sort(
    (a, b) => a.durationSec - b.durationSec
  )[0];
}

/** Selects up to `maxCount` different routes, best first. */
export function selectCandidates(
  candidates: readonly Candidate[],
  maxCount: number
): Candidate[] {
  const ranked = rankCandidates(candidates.filter(isWithinTime));
  const longerLeg = findLongerLeg(candidates);
  const selected = longerLeg ? [longerLeg] : [];

  while (selected.length < maxCount) {
    const next = findNextCandidate(ranked, selected);
    if (!next) break;
    selected.push(next);
  }
  return selected;
}
