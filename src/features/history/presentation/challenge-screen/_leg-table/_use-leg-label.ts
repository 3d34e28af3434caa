import { useTranslation } from 'react-i18next';

import { formatClockTime } from '@/core/format/dates';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { formatRecordsSummary } from '@/features/challenges/presentation/stats';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

/** Describes a leg in one sentence, for a screen reader. */
export function useLegLabel(record: SegmentRecord): string {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const mark = getTimeMark(record);
  const label = t('challengeDetail.rowLabel', {
    from: getStationName(record.fromStationId),
    to: getStationName(record.toStationId),
    summary: formatRecordsSummary([record], t),
    time: formatClockTime(record.arrivedAt),
  });

  return mark ? `${label}, ${t(`corrections.marks.${mark}`)}` : label;
}
