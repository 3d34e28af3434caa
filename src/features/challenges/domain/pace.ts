import { sumBy } from '@/core/collections/sum-by';
import {
  estimateMinutes,
  STANDARD_SEC_PER_KM,
} from '@/features/rail/domain/estimates';
import { sumLegKm } from '@/features/rail/domain/route';

import type { SegmentRecord } from './segment-record';

const OVERDUE_MARGIN_MINUTES = 20;
const MAX_SPEED_KM_PER_HOUR = 20;

/** Returns the time at 5 km/h, in the whole minutes that the screens show. */
export function estimateDurationSec(distanceKm: number): number {
  return estimateMinutes(distanceKm) * 60;
}

/** Returns the moving time after which a leg of `distanceKm` is overdue. */
export function calculateOverdueSec(distanceKm: number): number {
  return (2 * estimateMinutes(distanceKm) + OVERDUE_MARGIN_MINUTES) * 60;
}

type TimedDistance = Pick<SegmentRecord, 'distanceKm' | 'elapsedSec'>;

export function calculateSpeedKmPerHour({
  distanceKm,
  elapsedSec,
}: TimedDistance): number {
  return (distanceKm * 3600) / elapsedSec;
}

/** True unless `leg` is overdue or faster than `MAX_SPEED_KM_PER_HOUR`. */
export function isPlausibleTime(leg: TimedDistance): boolean {
  return (
    leg.elapsedSec <= calculateOverdueSec(leg.distanceKm) &&
    calculateSpeedKmPerHour(leg) <= MAX_SPEED_KM_PER_HOUR
  );
}

/**
 * Returns `estimate` for a time that the app derived, `check` for a timed leg
 * that is overdue or too fast, and `null` for a reliable time.
 */
export function getTimeMark(
  record: SegmentRecord
): 'estimate' | 'check' | null {
  if (record.timeSource === 'walker') return null;
  if (record.timeSource !== 'timer') return 'estimate';
  return isPlausibleTime(record) ? null : 'check';
}

export interface Pace {
  readonly secPerKm: number;
  /** False if no leg has a reliable time, and the pace is 5 km/h. */
  readonly isMeasured: boolean;
}

export function calculatePace(records: readonly SegmentRecord[]): Pace {
  const reliableRecords = records.filter((record) => !getTimeMark(record));
  if (reliableRecords.length === 0) {
    return { secPerKm: STANDARD_SEC_PER_KM, isMeasured: false };
  }
  const movingSec = sumBy(reliableRecords, (record) => record.elapsedSec);
  return { secPerKm: movingSec / sumLegKm(reliableRecords), isMeasured: true };
}
