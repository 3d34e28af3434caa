/** Saturday 9 January 2027, 12:00 in Tokyo. Every test starts at this time. */
export const START_TIME = Date.parse('2027-01-09T03:00:00.000Z');

const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;

/** Returns the ISO timestamp at `offsetSec` from `START_TIME`. */
export function getTimestamp(offsetSec = 0) {
  return new Date(START_TIME + offsetSec * 1000).toISOString();
}
