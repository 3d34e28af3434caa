import { screen } from 'expo-router/testing-library';

import { getButton, pressButton, pressButtons } from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC } from '../support/clock';
import { createFakeNotificationService } from '../support/fake-notification-service';
import {
  readTriggerTimes,
  setTimerReminder,
} from '../support/reminder-actions';
import { relaunchApp, renderApp } from '../support/render-app';

const OFFER_TITLE = 'A reminder next time?';

function renderForgottenTimer(settings, notifications) {
  return renderApp({
    walks: [buildWalk({ legAgeSec: DAY_SEC })],
    settings: { hasOfferedTimerReminder: false, ...settings },
    notifications,
  });
}

describe('the offer combined with One station at a time', () => {
  it('schedules the reminder although One station at a time is declined', async () => {
    const app = await renderForgottenTimer();
    await pressButton('I’m leaving Tokyo now');

    await setTimerReminder(true);
    await pressButton('No thanks');

    expect(await readTriggerTimes(app)).toEqual(['2027-01-09 12:52:01']);
  });

  it('is followed by no second dialog', async () => {
    await renderForgottenTimer();

    await pressButtons('I’m leaving Tokyo now', 'No thanks');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('links to the system settings after a denied permission', async () => {
    await renderForgottenTimer(
      {},
      createFakeNotificationService({ permission: 'denied' })
    );
    await pressButton('I stopped at Tokyo');

    await setTimerReminder(true);

    expect(getButton('Open phone settings')).toBeOnTheScreen();
  });

  it('omits a reminder that is already enabled', async () => {
    await renderForgottenTimer({ isTimerReminderEnabled: true });

    await pressButton('I stopped at Tokyo');

    expect(screen.queryByText('Timer reminder')).toBeNull();
  });
});

describe('the offer on its own', () => {
  const settings = { hasOfferedOneStation: true };

  it('schedules the reminder', async () => {
    const app = await renderForgottenTimer(settings);

    await pressButtons('I’m leaving Tokyo now', 'Remind me');

    expect(await readTriggerTimes(app)).toEqual(['2027-01-09 12:52:01']);
  });

  it('closes once the permission is granted', async () => {
    await renderForgottenTimer(settings);

    await pressButtons('I stopped at Tokyo', 'Remind me');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('requests no permission when it is declined', async () => {
    const app = await renderForgottenTimer(settings);

    await pressButtons('I stopped at Tokyo', 'No thanks');

    expect(app.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('links to the system settings after a denied permission', async () => {
    await renderForgottenTimer(
      settings,
      createFakeNotificationService({ permission: 'denied' })
    );

    await pressButtons('I stopped at Tokyo', 'Remind me');

    expect(getButton('Open phone settings')).toBeOnTheScreen();
  });

  it('does not follow Keep', async () => {
    await renderForgottenTimer(settings);

    await pressButton('Keep');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

it.each([false, true])(
  'does not repeat the offer (hasOfferedOneStation: %s)',
  async (hasOfferedOneStation) => {
    const app = await renderForgottenTimer({ hasOfferedOneStation });
    await pressButtons('I’m leaving Tokyo now', 'No thanks');
    await relaunchApp(app, DAY_SEC);

    await pressButton('I stopped at Tokyo');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  }
);
