import { groupBy } from '@/core/collections/group-by';
import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import { type DayNumber, toDayNumber } from '@/core/time/japan-time';
import { MS_PER_DAY } from '@/core/time/timestamp';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { listRecords, type Walk } from '@/features/challenges/domain/walk';
import { sumLegKm } from '@/features/rail/domain/route';

export const DAYS_PER_WEEK = 7;

/** Day 0, 1 January 1970, was three days after a Monday. */
const EPOCH_WEEKDAY_INDEX = 3;

/** Each day's legs. A leg belongs to the date of its arrival in Japan. */
export type WalkingCalendar = ReadonlyMap<DayNumber, readonly SegmentRecord[]>;

interface PeriodSummary {
  readonly km: number;
  readonly walkedDayCount: number;
}

export const buildWalkingCalendar = memoizeByReference(
  (walks: readonly Walk[]): WalkingCalendar =>
    groupBy(listRecords(walks), (record) => toDayNumber(record.arrivedAt))
);

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: DayNumber): DayNumber {
  return day - ((day + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK);
}

export function listDays(firstDay: DayNumber, dayCount: number): DayNumber[] {
  return Array.from({ length: dayCount }, (_, offset) => firstDay + offset);
}

export function getDayOfMonth(day: DayNumber): number {
  return new Date(day * MS_PER_DAY).getUTCDate();
}

/** Returns the first day of the month that is `monthOffset` months from `day`. */
export function getMonthStart(day: DayNumber, monthOffset = 0): DayNumber {
  const date = new Date(day * MS_PER_DAY);
  return (
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset) /
    MS_PER_DAY
  );
}

export function listMonthDays(day: DayNumber): DayNumber[] {
  const monthStart = getMonthStart(day);
  return listDays(monthStart, getMonthStart(day, 1) - monthStart);
}

export function summarizeDays(
  calendar: WalkingCalendar,
  days: readonly DayNumber[]
): PeriodSummary {
  return {
    km: sumLegKm(days.flatMap((day) => calendar.get(day) ?? [])),
    walkedDayCount: days.filter((day) => calendar.has(day)).length,
  };
}

/** Counts consecutive weeks with a leg. The current week may still be empty. */
export function countStreakWeeks(
  calendar: WalkingCalendar,
  today: DayNumber
): number {
  const walkedWeeks = new Set([...calendar.keys()].map(getWeekStart));
  const thisWeek = getWeekStart(today);
  const lastWeek = walkedWeeks.has(thisWeek)
    ? thisWeek
    : thisWeek - DAYS_PER_WEEK;

  let weekCount = 0;
  while (walkedWeeks.has(lastWeek - weekCount * DAYS_PER_WEEK)) weekCount += 1;
  return weekCount;
}
