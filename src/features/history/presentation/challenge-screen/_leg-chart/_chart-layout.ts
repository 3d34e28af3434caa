import { spacing } from '@/core/theme/tokens';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { StationId } from '@/features/rail/domain/station';

import { calculateAxisMaxMinutes } from '../../../domain/chart-axis';
import {
  type ChartLabel,
  estimateLabelWidth,
  positionLabels,
} from './_chart-labels';

const OUTLIER_LABEL_ROW_COUNT = 2;

export interface ChartBar {
  readonly record: SegmentRecord;
  readonly minutes: number;
  readonly barX: number;
}

interface ChartLayout {
  readonly axisMaxMinutes: number;
  readonly axisWidth: number;
  readonly slotWidth: number;
  readonly bars: readonly ChartBar[];
  /** The minutes of the bars that exceed the axis. The longest have priority. */
  readonly outlierLabels: readonly ChartLabel[];
  /** The arrival stations. The last and the first have priority. */
  readonly stationLabels: readonly ChartLabel[];
}

/** Returns the width that the longest label of the minutes axis needs. */
export function calculateAxisWidth(records: readonly SegmentRecord[]): number {
  return (
    estimateLabelWidth(String(calculateAxisMaxMinutes(records))) + spacing.sm
  );
}

/** Lays out non-empty `records` horizontally. */
export function calculateChartLayout(
  records: readonly SegmentRecord[],
  width: number,
  getStationName: (stationId: StationId) => string
): ChartLayout {
  const axisMaxMinutes = calculateAxisMaxMinutes(records);
  const axisWidth = calculateAxisWidth(records);
  const slotWidth = (width - axisWidth) / records.length;
  const bars = records.map((record, index) => ({
    record,
    minutes: record.elapsedSec / 60,
    barX: axisWidth + (index + 0.5) * slotWidth,
  }));
  const outliers = bars
    .filter(({ minutes }) => minutes > axisMaxMinutes)
    .sort((a, b) => b.minutes - a.minutes)
    .map(({ minutes, barX }) => ({ text: String(Math.floor(minutes)), barX }));
  const stations = [...bars.slice(-1), ...bars.slice(0, -1)].map(
    ({ record, barX }) => ({ text: getStationName(record.toStationId), barX })
  );

  return {
    axisMaxMinutes,
    axisWidth,
    slotWidth,
    bars,
    outlierLabels: positionLabels(outliers, width, OUTLIER_LABEL_ROW_COUNT),
    stationLabels: positionLabels(stations, width, 1),
  };
}
