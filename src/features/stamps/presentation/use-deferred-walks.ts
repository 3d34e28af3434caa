import { useDeferredValue } from 'react';

import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

/**
 * After Walk from here, the stamp screens stay mounted beneath Active Walk, and
 * must not delay an arrival.
 */
export function useDeferredWalks(): readonly Walk[] {
  return useDeferredValue(useChallengeStore((state) => state.history.walks));
}
