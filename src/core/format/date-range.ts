import type { Language } from '../i18n/language';
import { getYear } from '../time/calendar';
import { type Instant, toDayNumber } from '../time/japan-time';
import { formatDate } from './dates';

const SEPARATORS = { en: ' – ', ja: '〜' };

/** A range within one year states the year once: last in English, first in Japanese. */
const SAME_YEAR_STYLES = {
  en: { first: 'monthDay', last: 'date' },
  ja: { first: 'date', last: 'monthDay' },
} as const;

/** Returns `4 Jan – 8 Jan 2027`, or one date if `first` and `last` share it. */
export function formatDateRange(
  first: Instant,
  last: Instant,
  language: Language
): string {
  const firstDay = toDayNumber(first);
  const lastDay = toDayNumber(last);
  if (firstDay === lastDay) return formatDate(first, language);

  const dateStyles =
    getYear(firstDay) === getYear(lastDay)
      ? SAME_YEAR_STYLES[language]
      : undefined;
  return [
    formatDate(first, language, dateStyles?.first),
    formatDate(last, language, dateStyles?.last),
  ].join(SEPARATORS[language]);
}
