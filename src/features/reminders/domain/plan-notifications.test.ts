import { createDefaultSettings } from '@/features/stored-settings/domain/settings';

import { buildHistory } from '../../../../tests/support/builders';
import { START_TIME } from '../../../../tests/support/clock';
import { planNotifications } from './plan-notifications';

const SATURDAY = 6;

describe('a Saturday walk reminder that is planned on Saturday at 12:00', () => {
  it.each([
    [12 * 60 + 1, '2027-01-09T12:01+09:00'],
    [12 * 60, '2027-01-16T12:00+09:00'],
    [12 * 60 - 1, '2027-01-16T11:59+09:00'],
  ])(
    'with minuteOfDay %i first triggers at %s',
    (minuteOfDay, expectedTime) => {
      const settings = {
        ...createDefaultSettings('en'),
        isWalkReminderEnabled: true,
        walkReminderWeekdays: [SATURDAY],
        walkReminderMinuteOfDay: minuteOfDay,
      };

      const [first] = planNotifications(buildHistory([]), settings, START_TIME);

      expect(first.triggerAtMs).toBe(Date.parse(expectedTime));
    }
  );
});
