import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DayNumber } from './japan-time';

export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

const DAY_ZERO = new Date(1970, 0, 1, 12);

/** Returns the local date that has the year, month and day of `day`. */
function convertDayToDate(day: DayNumber): Date {
  return addDays(DAY_ZERO, day);
}

function convertDateToDay(date: Date): DayNumber {
  return differenceInCalendarDays(date, DAY_ZERO);
}

export function getDayOfMonth(day: DayNumber): number {
  return convertDayToDate(day).getDate();
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: DayNumber): DayNumber {
  return convertDateToDay(
    startOfWeek(convertDayToDate(day), { weekStartsOn: 1 })
  );
}

/** Returns the first day of the month that is `monthOffset` months from `day`. */
export function getMonthStart(day: DayNumber, monthOffset = 0): DayNumber {
  return convertDateToDay(
    addMonths(startOfMonth(convertDayToDate(day)), monthOffset)
  );
}

export function listDays(firstDay: DayNumber, dayCount: number): DayNumber[] {
  return Array.from({ length: dayCount }, (_, offset) => firstDay + offset);
}

/** Lists Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day: DayNumber): DayNumber[] {
  return listDays(getWeekStart(day), DAYS_PER_WEEK);
}

export function listMonthDays(day: DayNumber): DayNumber[] {
  const date = convertDayToDate(day);
  return eachDayOfInterval({
    start: startOfMonth(date),
    end: endOfMonth(date),
  }).map(convertDateToDay);
}

export function getYear(day: DayNumber): number {
  return convertDayToDate(day).getFullYear();
}

/** Lists the first day of each month of `year`. */
export function listMonthStarts(year: number): DayNumber[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    convertDateToDay(new Date(year, monthIndex, 1))
  );
}
