import { getItem } from '@/core/collections/get-item';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';

/** A leg this many times slower than the median pace would flatten the others. */
const OUTLIER_PACE_RATIO = 4;
const AXIS_STEP_MINUTES = 10;
const MAX_OUTLIER_COUNT = 3;
/** From this count, the bars are so narrow that the middle two are at the centre. */
const MIN_DENSE_BAR_COUNT = 10;

export function getElapsedMinutes(record: SegmentRecord): number {
  return record.elapsedSec / 60;
}

function getSecPerKm(record: SegmentRecord): number {
  return record.elapsedSec / record.distanceKm;
}

/** Returns the axis maximum for non-empty `records`. Outliers exceed it. */
export function calculateAxisMaxMinutes(
  records: readonly SegmentRecord[]
): number {
  const paces = records.map(getSecPerKm).sort((a, b) => a - b);
  const medianPace = getItem(paces, Math.floor((paces.length - 1) / 2));
  const typicalMinutes = records
    .filter((record) => getSecPerKm(record) <= OUTLIER_PACE_RATIO * medianPace)
    .map(getElapsedMinutes);
  const estimates = records.map((record) => estimateMinutes(record.distanceKm));

  const maxMinutes = Math.max(...typicalMinutes, ...estimates);
  return Math.ceil(maxMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
}

/** Lists the values of the grid lines, from top to bottom. */
export function listTickMinutes(axisMaxMinutes: number): number[] {
  return [axisMaxMinutes, axisMaxMinutes / 2, 0];
}

/** Lists up to `MAX_OUTLIER_COUNT` records that exceed the axis, longest first. */
export function listLongestOutliers(
  records: readonly SegmentRecord[]
): SegmentRecord[] {
  const axisMaxMinutes = calculateAxisMaxMinutes(records);
  return records
    .filter((record) => getElapsedMinutes(record) > axisMaxMinutes)
    .sort((a, b) => b.elapsedSec - a.elapsedSec)
    .slice(0, MAX_OUTLIER_COUNT);
}

/** Lists the bars with a station label: the first, the last and any at the centre. */
export function listLabelledIndices(barCount: number): number[] {
  const lastIndex = barCount - 1;
  const hasCentredBar = barCount % 2 === 1 || barCount >= MIN_DENSE_BAR_COUNT;
  const middleIndices = hasCentredBar ? [Math.floor(lastIndex / 2)] : [];
  return [...new Set([0, ...middleIndices, lastIndex])];
}
