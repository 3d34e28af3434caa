import { MS_PER_DAY, MS_PER_HOUR, toTimestamp } from './timestamp';

const JAPAN_UTC_OFFSET_MS = 9 * MS_PER_HOUR;

/** Epoch milliseconds or an ISO timestamp. */
export type Instant = number | string;

/** A calendar date in Japan, as the count of days since 1 January 1970. */
export type DayNumber = number;

function toJapanMs(instant: Instant): number {
  const epochMs = typeof instant === 'string' ? Date.parse(instant) : instant;
  return epochMs + JAPAN_UTC_OFFSET_MS;
}

/** Returns `2027-01-10 08:00:00` in Japan time, in any device time zone. */
export function formatJapanDateTime(instant: Instant): string {
  return toTimestamp(toJapanMs(instant)).slice(0, 19).replace('T', ' ');
}

/** Returns local noon on the instant's date in Japan, for date-fns to format. */
export function toJapanDate(instant: Instant): Date {
  const date = new Date(toJapanMs(instant));
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    12
  );
}

export function toDayNumber(instant: Instant): DayNumber {
  return Math.floor(toJapanMs(instant) / MS_PER_DAY);
}

/** Returns the epoch milliseconds at which `day` starts in Japan. */
export function getDayStartMs(day: DayNumber): number {
  return day * MS_PER_DAY - JAPAN_UTC_OFFSET_MS;
}
