import type { TFunction } from 'i18next';

import { formatDateRange } from '@/core/format/date-range';
import type { Language } from '@/core/i18n/language';
import type { Walk } from '@/features/challenges/domain/walk';

import { isSectionRoute } from '../domain/challenge-list';

/** Returns the dates of the first and last legs, or the creation date without legs. */
export function formatWalkDates(
  { challenge, records }: Walk,
  language: Language
): string {
  return formatDateRange(
    records.at(0)?.arrivedAt ?? challenge.createdAt,
    records.at(-1)?.arrivedAt ?? challenge.createdAt,
    language
  );
}

/** Japanese has different words for a completed line and a completed section. */
export function formatWalkStatus({ challenge }: Walk, t: TFunction): string {
  return challenge.status === 'completed' && !isSectionRoute(challenge)
    ? t('history.lineCompleted')
    : t(`challenge.status.${challenge.status}`);
}
