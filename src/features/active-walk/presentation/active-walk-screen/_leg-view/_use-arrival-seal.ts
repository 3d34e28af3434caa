import { hasJustCompletedLine } from '@/features/challenges/domain/earned-stamps';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { findWalkSeal, type WalkSeal } from '../../../domain/walk-seal';

/** Returns the seal that the last arrival of `walk` earned, if any. */
export function useArrivalSeal(walk: Walk): WalkSeal | undefined {
  const walks = useChallengeStore((state) => state.history.walks);
  return hasJustCompletedLine(walks, walk)
    ? findWalkSeal(walks, walk)
    : undefined;
}
