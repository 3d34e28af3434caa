import { groupBy } from '@/core/collections/group-by';
import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import { DAYS_PER_WEEK, getWeekStart, listDays } from '@/core/time/calendar';
import {
  type DayNumber,
  getDayStartMs,
  toDayNumber,
} from '@/core/time/japan-time';
import { toTimestamp } from '@/core/time/timestamp';

import type { SegmentRecord } from './segment-record';
import { sumRecords, type Totals } from './totals';
import { listRecords, type Walk } from './walk';

/** Each day's legs. A leg belongs to the date of its arrival in Japan. */
export type WalkingCalendar = ReadonlyMap<DayNumber, readonly SegmentRecord[]>;

interface PeriodSummary extends Totals {
  readonly walkedDayCount: number;
}

export const buildWalkingCalendar = memoizeByReference(
  (walks: readonly Walk[]): WalkingCalendar =>
    groupBy(listRecords(walks), (record) => toDayNumber(record.arrivedAt))
);

/** Builds the calendar from `firstDay` on, and parses no earlier timestamp. */
export function buildCalendarSince(
  walks: readonly Walk[],
  firstDay: DayNumber
): WalkingCalendar {
  const firstTimestamp = toTimestamp(getDayStartMs(firstDay));
  const recentRecords = walks.flatMap(({ records }) =>
    records.filter((record) => record.arrivedAt >= firstTimestamp)
  );
  return groupBy(recentRecords, (record) => toDayNumber(record.arrivedAt));
}

export function summarizeDays(
  calendar: WalkingCalendar,
  days: readonly DayNumber[]
): PeriodSummary {
  return {
    ...sumRecords(days.flatMap((day) => calendar.get(day) ?? [])),
    walkedDayCount: days.filter((day) => calendar.has(day)).length,
  };
}

/** Counts consecutive weeks with a leg. The current week may still be empty. */
export function countStreakWeeks(
  calendar: WalkingCalendar,
  today: DayNumber
): number {
  const hasLegInWeek = (weekStart: DayNumber): boolean =>
    listDays(weekStart, DAYS_PER_WEEK).some((day) => calendar.has(day));

  let weekStart = getWeekStart(today);
  let weekCount = hasLegInWeek(weekStart) ? 1 : 0;
  while (hasLegInWeek(weekStart - DAYS_PER_WEEK)) {
    weekStart -= DAYS_PER_WEEK;
    weekCount += 1;
  }
  return weekCount;
}
