import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type DayNumber, getDayStartMs, toDayNumber } from './japan-time';

function getToday(): DayNumber {
  return toDayNumber(Date.now());
}

function subscribeToMidnight(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTimeout(): void {
    const delayMs = getDayStartMs(getToday() + 1) - Date.now();
    timeoutId = setTimeout(handleChange, delayMs);
  }

  function handleChange(): void {
    clearTimeout(timeoutId);
    onChange();
    scheduleTimeout();
  }

  scheduleTimeout();
  const subscription = AppState.addEventListener('change', handleChange);

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns today's date in Japan, and re-renders at midnight. */
export function useToday(): DayNumber {
  return useSyncExternalStore(subscribeToMidnight, getToday);
}
