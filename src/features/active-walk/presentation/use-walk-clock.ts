import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { useIsFocused } from 'expo-router';

import { useClockValue } from '@/core/time/use-clock-value';
import { useMinuteClockValue } from '@/core/time/use-minute-clock-value';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import {
  canUndoArrival,
  getUndoExpiryMs,
} from '@/features/challenges/domain/undo-window';
import type { Walk } from '@/features/challenges/domain/walk';

import { isPausedAtArrival } from '../domain/arrival';

/** A {@link useClockValue} that ticks only while the walk is visible and `walking`. */
export function useWalkClock<Value extends string | number | boolean>(
  challenge: Challenge,
  selectValue: (now: number) => Value
): Value {
  const isTicking = useIsFocused() && challenge.status === 'walking';
  return useClockValue(selectValue, isTicking ? Infinity : 0);
}

/** A {@link useMinuteClockValue} that ticks only while the walk is visible and `paused`. */
export function usePauseClock<Value extends string | number | boolean>(
  challenge: Challenge,
  selectValue: (now: number) => Value
): Value {
  const isTicking = useIsFocused() && challenge.status === 'paused';
  return useMinuteClockValue(selectValue, isTicking);
}

export function useMovingSec(challenge: Challenge): number {
  return useWalkClock(challenge, (now) =>
    millisecondsToSeconds(calculateMovingMs(challenge, now))
  );
}

export function useCanUndo(walk: Walk): boolean {
  const expiryMs = getUndoExpiryMs(walk.challenge);
  return useClockValue((now) => canUndoArrival(walk.challenge, now), expiryMs);
}

/** True during the undo window, and while the walk stays paused at the station that day. */
export function useIsArrivalVisible(walk: Walk): boolean {
  const canUndo = useCanUndo(walk);
  const isPausedAtStation = usePauseClock(walk.challenge, (now) =>
    isPausedAtArrival(walk, now)
  );
  return canUndo || isPausedAtStation;
}
