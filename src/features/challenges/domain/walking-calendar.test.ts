import { getWeekStart, listMonthDays } from '@/core/time/calendar';
import { toDayNumber } from '@/core/time/japan-time';

import { buildWalk } from '../../../../tests/support/builders';
import { buildWalkingCalendar, countStreakWeeks } from './walking-calendar';

const parseDay = (date) => toDayNumber(`${date}T12:00+09:00`);

it.each(['2027-01-04', '2027-01-10'])(
  'starts the week of %s on Monday 4 January',
  (date) => {
    expect(getWeekStart(parseDay(date))).toBe(parseDay('2027-01-04'));
  }
);

it('lists 29 days for February in a leap year', () => {
  expect(listMonthDays(parseDay('2028-02-10'))).toHaveLength(29);
});

it.each([
  ['no walks', [], 0],
  ['twelve rest days between two weeks', ['2026-12-21', '2027-01-03'], 2],
  ['a walk this week and last week', ['2027-01-03', '2027-01-04'], 2],
  ['a week without a walk in between', ['2026-12-27', '2027-01-04'], 1],
  ['no walk this week or last week', ['2026-12-27'], 0],
])('counts the streak on 9 January after %s', (_name, dates, expectedWeeks) => {
  const walks = dates.map((date) =>
    buildWalk({ legsDone: 1, startedAt: `${date}T12:00+09:00` })
  );

  expect(
    countStreakWeeks(buildWalkingCalendar(walks), parseDay('2027-01-09'))
  ).toBe(expectedWeeks);
});
