import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { TFunction } from 'i18next';

import { containsJapanese } from '../theme/typography';
import { formatInteger } from './numbers';

export interface Quantity {
  readonly value: string;
  readonly unit?: string;
}

export interface DurationParts {
  readonly hours: number;
  readonly minutes: number;
  readonly seconds: number;
}

export function splitDuration(totalSec: number): DurationParts {
  return {
    hours: secondsToHours(totalSec),
    minutes: secondsToMinutes(totalSec) % 60,
    seconds: totalSec % 60,
  };
}

/** Formats as a stopwatch does: `12:48`, or `1:02:03` from one hour. */
export function formatTimer(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`
    : `${minutes}:${padNumber(seconds)}`;
}

/** Returns `45 s`, `27 min` or `2 h 19 m` as values with units. */
export function listDurationQuantities(
  totalSec: number,
  t: TFunction,
  unitAfterHours: string = t('units.minuteShort')
): Quantity[] {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  if (hours > 0) {
    const hourQuantity = { value: formatInteger(hours), unit: t('units.hour') };
    return minutes === 0
      ? [hourQuantity]
      : [hourQuantity, { value: String(minutes), unit: unitAfterHours }];
  }
  return minutes === 0 && seconds > 0
    ? [{ value: String(seconds), unit: t('units.second') }]
    : [{ value: String(minutes), unit: t('units.minute') }];
}

export function formatQuantities(quantities: readonly Quantity[]): string {
  const words = quantities.flatMap(({ value, unit }) =>
    unit ? [value, unit] : [value]
  );
  return words.join(words.some(containsJapanese) ? '' : ' ');
}

/** Returns `45 s`, `27 min` or `2 h 19 min`. */
export function formatDuration(totalSec: number, t: TFunction): string {
  return formatQuantities(
    listDurationQuantities(totalSec, t, t('units.minute'))
  );
}
