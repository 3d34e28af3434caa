import { useTranslation } from 'react-i18next';

import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import type { Visit } from '@/features/challenges/domain/visits';

/** Describes a stamp or seal, which `visit` earned, for a screen reader. */
export function useEarnedLabel(name: string, visit: Visit | undefined): string {
  const { t } = useTranslation();
  const language = useLanguage();

  return visit
    ? t('stations.earnedLabel', {
        name,
        date: formatDate(visit.visitedAt, language),
      })
    : t('stations.unearnedLabel', { name });
}
