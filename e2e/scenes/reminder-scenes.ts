import { setElapsedSec } from '../support/actions';
import { waitForSheet } from '../support/wait-for-sheet';
import { buildCurrentWalk, STOPPED_ANSWER } from '../support/walk-scenes';

/** Longer than the delay after which the app schedules its reminders. */
const SCHEDULE_WAIT_MS = 1500;

const WALK_REMINDER = /^(Walk reminder|歩く日の通知)/;

const enabledSettings = {
  isTimerReminderEnabled: true,
  isWalkReminderEnabled: true,
  walkReminderWeekdays: [2, 4, 6],
};

const combinedOffer = {
  ...buildCurrentWalk({ legsDone: 1, startedAt: '2027-01-08T18:20+09:00' }),
  path: '/walk/current?notifications=denied',
  presses: [STOPPED_ANSWER],
};

const reminderOffer = {
  ...combinedOffer,
  settings: { hasOfferedOneStation: true },
};

export const SCENES = {
  'reminders-on': { path: '/settings', settings: enabledSettings },
  'reminders-denied': {
    path: '/settings?notifications=denied',
    settings: enabledSettings,
    prepare: (page, t) =>
      page
        .getByText(t('reminders.permissionAction.denied'))
        .scrollIntoViewIfNeeded(),
  },
  'reminders-sheet': { path: '/settings', presses: [WALK_REMINDER] },
  'reminders-no-weekday': {
    path: '/settings',
    settings: { ...enabledSettings, walkReminderWeekdays: [1] },
    presses: [WALK_REMINDER],
    async prepare(page) {
      await waitForSheet(page);
      await page.getByRole('checkbox').first().click();
    },
  },
  'reminders-offer': reminderOffer,
  'reminders-offer-denied': {
    ...reminderOffer,
    presses: [STOPPED_ANSWER, 'reminders.offer.accept'],
  },
  'reminders-combined-offer': combinedOffer,
  'reminders-combined-denied': {
    ...combinedOffer,
    prepare: (page, t) =>
      page.getByRole('switch', { name: t('reminders.timer.label') }).click(),
  },
  'reminders-due': {
    ...buildCurrentWalk({ legsDone: 1, startedAt: '2027-01-09T11:05+09:00' }),
    settings: enabledSettings,
    async prepare(page, t) {
      await page.waitForTimeout(SCHEDULE_WAIT_MS);
      await setElapsedSec(page, 3600);
      await page.getByText(t('reminders.timer.notificationTitle')).waitFor();
    },
  },
};
