import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import type { Language } from '../i18n/language';
import {
  formatJapanDateTime,
  type Instant,
  toJapanDate,
} from '../time/japan-time';

const LOCALES = { en: enUS, ja };

const DATE_PATTERNS = {
  date: { en: 'd MMM yyyy', ja: 'yyyy年M月d日' },
  monthDay: { en: 'd MMM', ja: 'M月d日' },
  weekdayDate: { en: 'EEE d MMM', ja: 'M月d日（EEE）' },
  weekday: { en: 'EEEEE', ja: 'EEEEE' },
  month: { en: 'MMM', ja: 'M月' },
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
} as const satisfies Record<string, Record<Language, string>>;

export function formatDate(
  instant: Instant,
  language: Language,
  style: keyof typeof DATE_PATTERNS = 'date'
): string {
  return format(toJapanDate(instant), DATE_PATTERNS[style][language], {
    locale: LOCALES[language],
  });
}

/** Returns `08:00` in Japan time. */
export function formatClockTime(instant: Instant): string {
  return formatJapanDateTime(instant).slice(11, 16);
}

/** Returns `9 Jan 2027 08:00` in Japan time. */
export function formatDateTime(instant: Instant, language: Language): string {
  return `${formatDate(instant, language)} ${formatClockTime(instant)}`;
}

export function formatStampDate(instant: Instant): string {
  return format(toJapanDate(instant), 'yyyy.MM.dd');
}
