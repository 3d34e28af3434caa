import { useTranslation } from 'react-i18next';

import { formatClockTime } from '@/core/format/dates';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { formatRecordsSummary } from '@/features/challenges/presentation/stats';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

/** Describes a leg in one sentence, for a screen reader. */
export function useLegLabel(record: SegmentRecord): string {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();

  return t('challengeDetail.rowLabel', {
    from: getStationName(record.fromStationId),
    to: getStationName(record.toStationId),
    summary: formatRecordsSummary([record], t),
    time: formatClockTime(record.arrivedAt),
  });
}
