import { useRef } from 'react';

import { useRequiredContext } from '../state/use-required-context';
import { DOUBLE_TAP_WINDOW_MS, TapGuardStoreContext } from './tap-guard-store';

/**
 * Returns a handler that ignores a press while taps are blocked, and while a
 * promise from `onPress` is pending. Unless `isRepeatable`, a press blocks taps.
 */
export function useGuardedPress(
  onPress: () => unknown,
  isRepeatable = false
): () => void {
  const tapGuardStore = useRequiredContext(TapGuardStoreContext);
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    const { isBlocking, blockTaps } = tapGuardStore.getState();
    if (isBlocking || isPendingRef.current) return;
    if (!isRepeatable) blockTaps(DOUBLE_TAP_WINDOW_MS);

    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  return () => void handlePress();
}
