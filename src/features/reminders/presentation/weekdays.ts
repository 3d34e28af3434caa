import type { TFunction } from 'i18next';

/** Each ISO weekday with its translation key. */
export const WEEKDAYS = [
  { isoDay: 1, key: 'monday' },
  { isoDay: 2, key: 'tuesday' },
  { isoDay: 3, key: 'wednesday' },
  { isoDay: 4, key: 'thursday' },
  { isoDay: 5, key: 'friday' },
  { isoDay: 6, key: 'saturday' },
  { isoDay: 7, key: 'sunday' },
] as const;

/** Returns `Weekdays` or `Mon, Thu`, for `isoDays` in any order. */
export function formatWeekdays(
  isoDays: readonly number[],
  t: TFunction
): string {
  const selectedDays = WEEKDAYS.filter(({ isoDay }) =>
    isoDays.includes(isoDay)
  );

  switch (selectedDays.map(({ isoDay }) => isoDay).join()) {
    case '1,2,3,4,5,6,7':
      return t('reminders.walk.everyDay');
    case '1,2,3,4,5':
      return t('reminders.walk.mondayToFriday');
    default:
      return selectedDays
        .map(({ key }) => t(`reminders.weekdays.${key}.short`))
        .join(t('reminders.walk.daySeparator'));
  }
}
