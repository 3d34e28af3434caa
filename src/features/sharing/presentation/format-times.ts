import type { TFunction } from 'i18next';

import type { Stat } from '@/core/components/stat-row';
import { listDurationQuantities } from '@/core/format/durations';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { sumRecords } from '@/features/challenges/domain/totals';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';
import { buildDistanceStat } from '@/features/challenges/presentation/stats';

import { hasEstimatedTime } from '../domain/shared-records';

/** Appends the asterisk that `sharing.estimateLegend` explains. */
export function markEstimate(text: string, isEstimated: boolean): string {
  return isEstimated ? `${text}*` : text;
}

/** Returns the distance, the moving time and the total time. */
export function buildTimingStats(
  records: readonly SegmentRecord[],
  t: TFunction
): Stat[] {
  const { km, sec } = sumRecords(records);
  const isEstimated = records.some(hasEstimatedTime);

  return [
    buildDistanceStat(t('stats.distance'), km, t),
    {
      label: markEstimate(t('stats.moving'), isEstimated),
      quantities: listDurationQuantities(sec, t),
    },
    {
      label: markEstimate(t('sharing.total'), isEstimated),
      quantities: listDurationQuantities(summarizeTiming(records).totalSec, t),
    },
  ];
}
