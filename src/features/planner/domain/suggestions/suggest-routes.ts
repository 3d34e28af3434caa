import type { Walk } from '@/features/challenges/domain/walk';
import { getLine } from '@/features/rail/domain/line';

import { type Candidate, listCandidates, type RouteQuery } from './candidates';
import { type Reason, selectReason } from './reasons';
import { filterDistinct, selectCandidates } from './selection';
import { buildWalkerProfile } from './walker-profile';

const MAX_SUGGESTION_COUNT = 3;
const MAX_LOCKED_COUNT = 1;

interface SuggestionQuery extends RouteQuery {
  readonly isEntitled: boolean;
}

export interface Suggestion extends Candidate {
  readonly reason: Reason;
  readonly isLocked: boolean;
}

/** Suggests up to three different routes, best first. A locked one comes last. */
export function suggestRoutes(
  walks: readonly Walk[],
  query: SuggestionQuery
): Suggestion[] {
  const isLocked = ({ route }: Candidate): boolean =>
    !query.isEntitled && !getLine(route.lineId).freeTier;

  const candidates = listCandidates(buildWalkerProfile(walks), query);
  const unlocked = selectCandidates(
    candidates.filter((candidate) => !isLocked(candidate)),
    MAX_SUGGESTION_COUNT
  );
  const leading = unlocked.slice(0, MAX_SUGGESTION_COUNT - MAX_LOCKED_COUNT);
  const locked = selectCandidates(
    filterDistinct(candidates.filter(isLocked), leading),
    MAX_LOCKED_COUNT
  );
  const selected = locked.length > 0 ? [...leading, ...locked] : unlocked;

  const suggestions: Suggestion[] = [];
  for (const candidate of selected) {
    const usedReasons = suggestions.map(({ reason }) => reason);
    suggestions.push({
      ...candidate,
      reason: selectReason(candidate, candidates, usedReasons),
      isLocked: isLocked(candidate),
    });
  }
  return suggestions;
}
