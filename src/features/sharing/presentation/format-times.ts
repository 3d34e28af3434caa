import type { TFunction } from 'i18next';

import type { Stat } from '@/core/components/stat-row';
import { listDurationQuantities } from '@/core/format/durations';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { sumRecords } from '@/features/challenges/domain/totals';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';
import {
  buildCountStat,
  buildDistanceStat,
} from '@/features/challenges/presentation/stats';

import { hasEstimatedTime } from '../domain/shared-records';

/** Appends the asterisk that `sharing.estimateLegend` explains. */
export function markEstimate(text: string, isEstimated: boolean): string {
  return isEstimated ? `${text}*` : text;
}

export function buildCardStats(
  records: readonly SegmentRecord[],
  t: TFunction
): Record<'distance' | 'calories' | 'movingTime' | 'totalTime', Stat> {
  const { km, kcal, sec } = sumRecords(records);
  const isEstimated = records.some(hasEstimatedTime);

  return {
    distance: buildDistanceStat(t('stats.distance'), km, t),
    calories: buildCountStat(t('stats.estimate'), kcal, t('units.kcal')),
    movingTime: {
      label: markEstimate(t('stats.moving'), isEstimated),
      quantities: listDurationQuantities(sec, t),
    },
    totalTime: {
      label: markEstimate(t('sharing.total'), isEstimated),
      quantities: listDurationQuantities(summarizeTiming(records).totalSec, t),
    },
  };
}
