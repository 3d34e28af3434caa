import { getMonthStart, getYear } from '@/core/time/calendar';
import type { DayNumber } from '@/core/time/japan-time';
import type { WalkingCalendar } from '@/features/challenges/domain/walking-calendar';

/** An inclusive range. Each month is identified by its first day. */
export interface MonthRange {
  readonly firstMonth: DayNumber;
  readonly lastMonth: DayNumber;
}

/** Returns the smallest range that covers `today` and every walked day. */
export function calculateMonthRange(
  calendar: WalkingCalendar,
  today: DayNumber
): MonthRange {
  const days = [today, ...calendar.keys()];
  return {
    firstMonth: getMonthStart(Math.min(...days)),
    lastMonth: getMonthStart(Math.max(...days)),
  };
}

/** Lists the years of the range, newest first. */
export function listYears({ firstMonth, lastMonth }: MonthRange): number[] {
  const lastYear = getYear(lastMonth);
  const yearCount = lastYear - getYear(firstMonth) + 1;
  return Array.from({ length: yearCount }, (_, offset) => lastYear - offset);
}
