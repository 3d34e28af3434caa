import { getItem } from '@/core/collections/get-item';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';

/** A leg this many times slower than the median pace would flatten the others. */
const OUTLIER_PACE_RATIO = 4;
const AXIS_STEP_MINUTES = 10;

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
    .map((record) => record.elapsedSec / 60);
  const estimates = records.map((record) => estimateMinutes(record.distanceKm));

  const maxMinutes = Math.max(...typicalMinutes, ...estimates);
  return Math.ceil(maxMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
}
