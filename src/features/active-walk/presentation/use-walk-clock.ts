import { useIsFocused } from 'expo-router';

import { useClockValue } from '@/core/time/use-clock-value';
import type { Challenge } from '@/features/challenges/domain/challenge';
import {
  canUndoArrival,
  getUndoExpiryMs,
} from '@/features/challenges/domain/undo-window';
import type { Walk } from '@/features/challenges/domain/walk';

/** A {@link useClockValue} that ticks only while the walk is visible and `walking`. */
export function useWalkClock<Value extends string | number | boolean>(
  challenge: Challenge,
  selectValue: (now: number) => Value
): Value {
  const isTicking = useIsFocused() && challenge.status === 'walking';
  return useClockValue(selectValue, isTicking ? Infinity : 0);
}

export function useCanUndo(walk: Walk): boolean {
  const expiryMs = getUndoExpiryMs(walk.challenge);
  return useClockValue((now) => canUndoArrival(walk.challenge, now), expiryMs);
}
