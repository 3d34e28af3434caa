import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToMinutes(onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(timeoutId);
    if (AppState.currentState === 'background') return;
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timeoutId = setTimeout(handleTick, delayMs);
  }

  function handleTick(): void {
    onTick();
    scheduleTick();
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/**
 * Derives a value from the current time. While `isEnabled`, it is recomputed at
 * the start of each minute, and on return to the foreground.
 */
export function useMinuteClockValue<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
  isEnabled: boolean
): Value {
  const subscribe = useCallback(
    (onTick: () => void) =>
      isEnabled ? subscribeToMinutes(onTick) : () => undefined,
    [isEnabled]
  );
  return useSyncExternalStore(subscribe, () => selectValue(Date.now()));
}
