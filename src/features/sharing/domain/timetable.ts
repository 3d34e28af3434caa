import { toDayNumber } from '@/core/time/japan-time';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import {
  calculateBreakSec,
  isOvernightPause,
  summarizeTiming,
} from '@/features/challenges/domain/walk-timing';
import type { StationId } from '@/features/rail/domain/station';

import { hasEstimatedTime, isSingleDay } from './shared-records';

/** A shorter break counts toward the total time, and has no row. */
export const MIN_LISTED_BREAK_SEC = 60;
const MAX_SINGLE_COLUMN_ROWS = 12;

export interface StationRow {
  readonly kind: 'departure' | 'arrival';
  readonly timeMs: number;
  readonly stationId: StationId;
  readonly isEstimated: boolean;
  readonly note: string | null;
}

export type TimetableRow =
  | StationRow
  | { readonly kind: 'date'; readonly timeMs: number }
  | { readonly kind: 'break'; readonly durationSec: number };

/** The rows of each leg, in walking order. */
type Timetable = readonly (readonly TimetableRow[])[];

function listLegRows(
  record: SegmentRecord,
  previous: SegmentRecord | undefined
): TimetableRow[] {
  const rows: TimetableRow[] = [];
  const isEstimated = hasEstimatedTime(record);
  const breakSec = calculateBreakSec(record, previous);

  if (!previous || isOvernightPause(previous.arrivedAt, record)) {
    rows.push({
      kind: 'departure',
      timeMs: summarizeTiming([record]).startMs,
      stationId: record.fromStationId,
      isEstimated,
      note: null,
    });
  }
  if (breakSec >= MIN_LISTED_BREAK_SEC) {
    rows.push({ kind: 'break', durationSec: breakSec });
  }
  rows.push({
    kind: 'arrival',
    timeMs: Date.parse(record.arrivedAt),
    stationId: record.toStationId,
    isEstimated,
    note: record.note,
  });
  return rows;
}

/** Inserts a date row before the first station row of each date. */
function insertDateRows(timetable: Timetable): Timetable {
  const stationRows = timetable.flat().filter((row) => row.kind !== 'break');
  const days = stationRows.map((row) => toDayNumber(row.timeMs));
  const firstRows = new Set(
    stationRows.filter((_, index) => days[index] !== days[index - 1])
  );

  return timetable.map((legRows) =>
    legRows.flatMap((row): TimetableRow[] =>
      row.kind !== 'break' && firstRows.has(row)
        ? [{ kind: 'date', timeMs: row.timeMs }, row]
        : [row]
    )
  );
}

/** `records` must be consecutive legs, and not empty. */
export function buildTimetable(records: readonly SegmentRecord[]): Timetable {
  const timetable = records.map((record, index) =>
    listLegRows(record, records[index - 1])
  );
  return isSingleDay(records) ? timetable : insertDateRows(timetable);
}

/** Splits a long timetable into two columns, between the legs nearest its middle. */
export function splitIntoColumns(timetable: Timetable): TimetableRow[][] {
  const rows = timetable.flat();
  if (rows.length <= MAX_SINGLE_COLUMN_ROWS) return [rows];

  let splitIndex = 0;
  for (const legRows of timetable) {
    if (splitIndex + legRows.length / 2 > rows.length / 2) break;
    splitIndex += legRows.length;
  }
  return [rows.slice(0, splitIndex), rows.slice(splitIndex)];
}
