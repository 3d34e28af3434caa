import { getItem } from '@/core/collections/get-item';
import { sumBy } from '@/core/collections/sum-by';
import { toDayNumber } from '@/core/time/japan-time';
import { MS_PER_SECOND } from '@/core/time/timestamp';

import type { SegmentRecord } from './segment-record';

export interface WalkTiming {
  readonly startMs: number;
  readonly finishMs: number;
  readonly breakSec: number;
  /** The moving time and the breaks. */
  readonly totalSec: number;
}

/**
 * Returns the time not spent moving between the `previous` arrival, or the leg's
 * start, and the leg's arrival. An overnight pause is not a break.
 */
export function calculateBreakSec(
  record: SegmentRecord,
  previous: SegmentRecord | undefined
): number {
  const movingStartMs =
    Date.parse(record.arrivedAt) - record.elapsedSec * MS_PER_SECOND;
  const breakStartedAt = [previous?.arrivedAt, record.startedAt].find(
    (timestamp) =>
      timestamp && toDayNumber(timestamp) === toDayNumber(movingStartMs)
  );
  if (breakStartedAt === undefined) return 0;

  const breakMs = movingStartMs - Date.parse(breakStartedAt);
  return Math.max(0, Math.round(breakMs / MS_PER_SECOND));
}

/** Summarizes consecutive legs of one challenge. `records` must not be empty. */
export function summarizeTiming(records: readonly SegmentRecord[]): WalkTiming {
  const first = getItem(records, 0);
  const firstLegSec = first.elapsedSec + calculateBreakSec(first, undefined);
  const breaksSec = records.map((record, index) =>
    calculateBreakSec(record, records[index - 1])
  );
  const breakSec = sumBy(breaksSec, (sec) => sec);

  return {
    startMs: Date.parse(first.arrivedAt) - firstLegSec * MS_PER_SECOND,
    finishMs: Date.parse(getItem(records, records.length - 1).arrivedAt),
    breakSec,
    totalSec: breakSec + sumBy(records, (record) => record.elapsedSec),
  };
}
