import { useLocalSearchParams } from 'expo-router';

import type { Walk } from '../domain/walk';
import { findWalk } from '../domain/walk-history';
import { useChallengeStore } from './challenge-store';

/** Returns the walk that the route's `challengeId` parameter names. */
export function useWalkFromParams(): Walk | undefined {
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  return useChallengeStore((state) => findWalk(state.history, challengeId));
}
