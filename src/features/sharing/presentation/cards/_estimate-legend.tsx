import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

import { hasEstimatedTime } from '../../domain/shared-records';

interface EstimateLegendProps {
  readonly records: readonly SegmentRecord[];
}

/** It renders nothing if no time of `records` is estimated. */
export function EstimateLegend({ records }: EstimateLegendProps): ReactNode {
  const { t } = useTranslation();
  if (!records.some(hasEstimatedTime)) return null;

  return (
    <AppText variant="smallUnit" color="textSecondary">
      {t('sharing.estimateLegend')}
    </AppText>
  );
}
