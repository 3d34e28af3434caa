import { secondsInHour, secondsInMinute } from 'date-fns/constants';

export interface DurationFields {
  readonly hours: string;
  readonly minutes: string;
}

/** Accepts full-width digits and surrounding spaces. A blank field is 0. */
function parseField(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

/** @returns the total in seconds, or `NaN` if a field is not a whole number. */
export function parseDurationSec({ hours, minutes }: DurationFields): number {
  return (
    parseField(hours) * secondsInHour + parseField(minutes) * secondsInMinute
  );
}
