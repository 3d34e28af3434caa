import { formatClockTime, formatDate } from './dates';

it.each([
  ['2027-01-09T14:59:59.999Z', '9 Jan 2027'],
  ['2027-01-09T15:00:00.000Z', '10 Jan 2027'],
])('dates %s as %s in Japan', (timestamp, expectedText) => {
  expect(formatDate(timestamp, 'en')).toBe(expectedText);
});

it('names the weekday in Japanese', () => {
  expect(formatDate('2027-01-09T03:00:00.000Z', 'ja', 'weekdayDate')).toBe(
    '1月9日（土）'
  );
});

it('shows a time that daylight saving skips in the system time zone', () => {
  expect(formatClockTime('2027-03-14T02:30+09:00')).toBe('02:30');
});
