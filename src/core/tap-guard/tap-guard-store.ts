import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '../state/store-context';

export const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Blocks all taps for a short time after a button press, so that the second tap
 * of a double tap cannot reach the screen or state that the first one opened.
 */
export interface TapGuardStore {
  readonly isBlocking: boolean;
  /** Replaces the remaining time of an earlier call. */
  readonly blockTaps: (durationMs: number) => void;
}

export function createTapGuardStore(): StoreApi<TapGuardStore> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return createStore((set) => ({
    isBlocking: false,
    blockTaps(durationMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => set({ isBlocking: false }), durationMs);
      set({ isBlocking: true });
    },
  }));
}

export const [TapGuardStoreContext, useTapGuardStore] =
  createStoreContext<TapGuardStore>();
