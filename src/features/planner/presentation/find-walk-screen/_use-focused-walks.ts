import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

/**
 * Returns the walks as of the last time that the screen had focus. It stays
 * mounted beneath Active Walk, where an arrival must not recompute its routes.
 */
export function useFocusedWalks(): readonly Walk[] {
  const isFocused = useIsFocused();
  const walks = useChallengeStore((state) => state.history.walks);
  const [focusedWalks, setFocusedWalks] = useState(walks);

  if (isFocused && focusedWalks !== walks) setFocusedWalks(walks);
  return focusedWalks;
}
