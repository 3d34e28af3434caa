import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Shorter than a second, so that timer jitter never skips a displayed second. */
const TICK_INTERVAL_MS = 500;

function subscribeToClock(onTick: () => void, tickUntilMs: number): () => void {
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function handleTick(): void {
    onTick();
    if (Date.now() >= tickUntilMs) clearInterval(intervalId);
  }

  function restartInterval(): void {
    clearInterval(intervalId);
    if (AppState.currentState !== 'background' && Date.now() < tickUntilMs) {
      intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
    }
  }

  restartInterval();
  const subscription = AppState.addEventListener('change', () => {
    onTick();
    restartInterval();
  });

  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/**
 * Derives a value from the current time and re-renders only when it changes.
 * The value is also recomputed when the app returns to the foreground.
 *
 * @param tickUntilMs - the time after which no interval runs: `Infinity` for a
 * running timer, `0` for a value that needs no interval.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
  tickUntilMs: number
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToClock(onTick, tickUntilMs),
    [tickUntilMs]
  );
  return useSyncExternalStore(subscribe, () => selectValue(Date.now()));
}
