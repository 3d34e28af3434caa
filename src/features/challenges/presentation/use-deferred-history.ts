import { useDeferredValue } from 'react';

import type { WalkHistory } from '../domain/walk-history';
import { useChallengeStore } from './challenge-store';

/**
 * Returns the history for a screen that stays mounted beneath Active Walk. Its
 * memoized content updates in the background, and does not delay an arrival.
 */
export function useDeferredHistory(): WalkHistory {
  return useDeferredValue(useChallengeStore((state) => state.history));
}
