import type { TFunction } from 'i18next';

import type { Stat } from '@/core/components/stat-row';
import {
  formatDuration,
  listDurationQuantities,
} from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatInteger, formatKm } from '@/core/format/numbers';

import type { SegmentRecord } from '../domain/segment-record';
import { sumRecords, type Totals } from '../domain/totals';

export function buildCountStat(
  label: string,
  count: number,
  unit?: string
): Stat {
  return { label, quantities: [{ value: formatInteger(count), unit }] };
}

export function buildDistanceStat(
  label: string,
  km: number,
  t: TFunction
): Stat {
  return { label, quantities: [{ value: formatKm(km), unit: t('units.km') }] };
}

/** Returns the distance, the calories and the moving time. */
export function buildTotalsStats(totals: Totals, t: TFunction): Stat[] {
  return [
    buildDistanceStat(t('stats.distance'), totals.km, t),
    buildCountStat(t('stats.estimate'), totals.kcal, t('units.kcal')),
    {
      label: t('stats.moving'),
      quantities: listDurationQuantities(totals.sec, t),
    },
  ];
}

/** Returns the leg count followed by {@link buildTotalsStats}. */
export function buildSummaryStats(
  records: readonly SegmentRecord[],
  t: TFunction
): Stat[] {
  return [
    buildCountStat(
      t('stats.legCount', { count: records.length }),
      records.length
    ),
    ...buildTotalsStats(sumRecords(records), t),
  ];
}

/** Returns, for example, `14 min · 1.1 km · 46 kcal est.` */
export function formatRecordsSummary(
  records: readonly SegmentRecord[],
  t: TFunction
): string {
  const { km, kcal, sec } = sumRecords(records);
  return joinPhrases([
    formatDuration(sec, t),
    t('units.distance', { km: formatKm(km) }),
    t('units.kcalEstimate', { kcal: formatInteger(kcal) }),
  ]);
}
