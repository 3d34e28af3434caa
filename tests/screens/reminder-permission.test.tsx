import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
  suspendApp,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { createFakeNotificationService } from '../support/fake-notification-service';
import { readSchedule, setTimerReminder } from '../support/reminder-actions';
import { renderApp } from '../support/render-app';

async function renderSettings(serviceOptions, isTimerReminderEnabled = false) {
  const app = await renderApp({
    path: '/settings',
    walks: [buildWalk()],
    settings: { isTimerReminderEnabled },
    notifications: createFakeNotificationService(serviceOptions),
  });
  await readSchedule(app);
  return app;
}

describe('an undetermined permission with a reminder enabled', () => {
  it('is not requested at launch', async () => {
    const app = await renderSettings({ permission: 'undetermined' }, true);

    expect(app.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested from Settings', async () => {
    const app = await renderSettings({ permission: 'undetermined' }, true);

    await pressButton('Allow notifications');

    expect(await readSchedule(app)).toHaveLength(1);
  });
});

describe('a refused permission', () => {
  async function refusePermission() {
    const app = await renderSettings({
      permission: 'undetermined',
      promptResponse: 'denied',
    });
    await setTimerReminder(true);
    return app;
  }

  it('schedules nothing', async () => {
    const app = await refusePermission();

    expect(await readSchedule(app)).toEqual([]);
  });

  it('links to the system settings', async () => {
    const app = await refusePermission();

    await pressButton('Open phone settings');

    expect(app.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('shows an error if the system settings do not open', async () => {
    const app = await refusePermission();
    app.notifications.openSystemSettings.mockRejectedValue(
      new Error('no activity')
    );

    await pressButton('Open phone settings');

    expect(
      screen.getByText(/^Couldn’t open your phone’s settings/)
    ).toBeOnTheScreen();
  });

  it('schedules the reminder once the system settings grant it', async () => {
    const app = await refusePermission();
    await readSchedule(app);
    app.notifications.permission = 'granted';

    await suspendApp(20);

    expect(await readSchedule(app)).toHaveLength(1);
  });
});

it('shows a revoked permission on foreground', async () => {
  const app = await renderSettings({ permission: 'granted' }, true);
  expect(queryButton('Open phone settings')).toBeNull();
  app.notifications.permission = 'denied';

  await suspendApp(20);

  expect(getButton('Open phone settings')).toBeOnTheScreen();
});

it('shows no notice while both reminders are off', async () => {
  await renderSettings({ permission: 'denied' });

  expect(queryButton('Open phone settings')).toBeNull();
});

it('shows no notice while the system prompt is open', async () => {
  await renderSettings({
    permission: 'undetermined',
    promptResponse: new Promise(() => {}),
  });

  await setTimerReminder(true);
  await advanceTime(1);

  expect(queryButton('Allow notifications')).toBeNull();
});
