import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

/** Moves the arrival of `record` back to `arrivalMs`, and keeps its moving time. */
function shiftRecord(record: SegmentRecord, arrivalMs: number): SegmentRecord {
  const startMs = Math.min(
    Date.parse(record.startedAt),
    arrivalMs - record.elapsedSec * MS_PER_SECOND
  );
  return {
    ...record,
    startedAt: toTimestamp(startMs),
    arrivedAt: toTimestamp(arrivalMs),
  };
}

/**
 * Moves the last arrival of `earlierRecords` back to `departureMs`, if it is later.
 * That leg is shortened, unless the walker entered or confirmed its moving time.
 */
export function fitEarlierRecords(
  earlierRecords: readonly SegmentRecord[],
  departureMs: number
): AppResult<readonly SegmentRecord[]> {
  const previous = earlierRecords.at(-1);
  if (!previous) return ok(earlierRecords);

  const overlapMs = Date.parse(previous.arrivedAt) - departureMs;
  // elapsedSec is rounded, so consecutive legs can overlap by a fraction of a second.
  if (overlapMs < MS_PER_SECOND) return ok(earlierRecords);

  if (previous.timeSource === 'walker') {
    return fitEarlierRecords(
      earlierRecords.slice(0, -1),
      departureMs - previous.elapsedSec * MS_PER_SECOND
    ).map((records) => [...records, shiftRecord(previous, departureMs)]);
  }

  const elapsedSec =
    previous.elapsedSec - Math.round(overlapMs / MS_PER_SECOND);
  const lowerBound = earlierRecords.at(-2)?.arrivedAt ?? previous.startedAt;
  if (elapsedSec < 1 || departureMs <= Date.parse(lowerBound)) {
    const message = `departureMs ${departureMs} leaves no moving time for record "${previous.id}"`;
    return err(new AppError('duration_overlaps_previous', message));
  }
  return ok([
    ...earlierRecords.slice(0, -1),
    {
      ...previous,
      elapsedSec,
      arrivedAt: toTimestamp(departureMs),
    },
  ]);
}
