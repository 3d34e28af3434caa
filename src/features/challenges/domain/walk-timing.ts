import { getItem } from '@/core/collections/get-item';
import { sumBy } from '@/core/collections/sum-by';
import { toDayNumber } from '@/core/time/japan-time';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/core/time/timestamp';

import type { SegmentRecord } from './segment-record';

const MIN_OVERNIGHT_PAUSE_MS = 4 * MS_PER_HOUR;
const NIGHT_END_OFFSET_MS = 4 * MS_PER_HOUR;

export interface WalkTiming {
  readonly startMs: number;
  readonly finishMs: number;
  readonly breakSec: number;
  /** The moving time and the breaks. */
  readonly totalSec: number;
}

/** Returns the leg's start as if all of its pauses came before it. */
function getMovingStartMs({ arrivedAt, elapsedSec }: SegmentRecord): number {
  return Date.parse(arrivedAt) - elapsedSec * MS_PER_SECOND;
}

/**
 * True if the pause from `pausedAt` until `record` starts moving lasts at least
 * `MIN_OVERNIGHT_PAUSE_MS`, and overlaps 00:00 to 04:00 in Japan.
 */
export function isOvernightPause(
  pausedAt: string,
  record: SegmentRecord
): boolean {
  const startMs = Date.parse(pausedAt);
  const endMs = getMovingStartMs(record);
  return (
    endMs - startMs >= MIN_OVERNIGHT_PAUSE_MS &&
    toDayNumber(startMs - NIGHT_END_OFFSET_MS) < toDayNumber(endMs)
  );
}

/**
 * Returns the time not spent moving between the `previous` arrival, or the leg's
 * start, and the leg's arrival. An overnight pause is not a break.
 */
export function calculateBreakSec(
  record: SegmentRecord,
  previous: SegmentRecord | undefined
): number {
  const pausesMs = [previous?.arrivedAt ?? record.startedAt, record.startedAt]
    .filter((pausedAt) => !isOvernightPause(pausedAt, record))
    .map((pausedAt) => getMovingStartMs(record) - Date.parse(pausedAt));

  // `elapsedSec` is rounded, so a fraction of a second is not a break.
  return Math.floor(Math.max(0, ...pausesMs) / MS_PER_SECOND);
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
