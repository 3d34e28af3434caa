import { formatDate } from '@/core/format/dates';
import type { Language } from '@/core/i18n/language';
import { getYear } from '@/core/time/calendar';
import { toDayNumber } from '@/core/time/japan-time';
import type { Walk } from '@/features/challenges/domain/walk';

/** A range within one year states the year once: last in English, first in Japanese. */
const SAME_YEAR_STYLES = {
  en: { first: 'monthDay', last: 'date' },
  ja: { first: 'date', last: 'monthDay' },
} as const;

/** Returns the dates of the first and last legs, or the creation date without legs. */
export function formatWalkDates(
  { challenge, records }: Walk,
  language: Language
): string {
  const firstAt = records.at(0)?.arrivedAt ?? challenge.createdAt;
  const lastAt = records.at(-1)?.arrivedAt ?? challenge.createdAt;
  const firstDay = toDayNumber(firstAt);
  const lastDay = toDayNumber(lastAt);
  if (firstDay === lastDay) return formatDate(firstAt, language);

  const dateStyles =
    getYear(firstDay) === getYear(lastDay)
      ? SAME_YEAR_STYLES[language]
      : undefined;
  return `${formatDate(firstAt, language, dateStyles?.first)} – ${formatDate(lastAt, language, dateStyles?.last)}`;
}
