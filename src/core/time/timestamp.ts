import * as v from 'valibot';

export const MS_PER_SECOND = 1000;
export const MS_PER_HOUR = 60 * 60 * MS_PER_SECOND;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const TIMESTAMP_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** The format of {@link toTimestamp}, in which string order is time order. */
export const TimestampSchema = v.pipe(v.string(), v.regex(TIMESTAMP_PATTERN));

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Sorts earliest first. Unlike `localeCompare`, it is fast on Hermes. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
