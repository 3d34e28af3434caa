import { millisecondsInMinute } from 'date-fns/constants';

import { getDayStartMs, toDayNumber } from '../time/japan-time';
import type { DateTimePickerProps } from './date-time-picker';

/** Returns the milliseconds since midnight in Japan. */
export function getTimeOfDayMs(epochMs: number): number {
  return epochMs - getDayStartMs(toDayNumber(epochMs));
}

function getMinuteOfDay(epochMs: number): number {
  return Math.floor(getTimeOfDayMs(epochMs) / millisecondsInMinute);
}

/**
 * Replaces the date or the time of `valueMs` with that of `selectedMs`, in Japan
 * time. A changed time has no seconds.
 */
export function mergeSelection(
  mode: DateTimePickerProps['mode'],
  valueMs: number,
  selectedMs: number
): number {
  if (mode === 'date') {
    return getDayStartMs(toDayNumber(selectedMs)) + getTimeOfDayMs(valueMs);
  }
  const minuteOfDay = getMinuteOfDay(selectedMs);
  if (minuteOfDay === getMinuteOfDay(valueMs)) return valueMs;
  return (
    getDayStartMs(toDayNumber(valueMs)) + minuteOfDay * millisecondsInMinute
  );
}
