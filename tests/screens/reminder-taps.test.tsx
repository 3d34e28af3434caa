import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { pressButton, queryButton } from '../support/actions';
import { buildWalk } from '../support/builders';
import { HOUR_SEC } from '../support/clock';
import { createFakeNotificationService } from '../support/fake-notification-service';
import { tapReminder } from '../support/reminder-actions';
import { renderApp } from '../support/render-app';

const FIX_TIMER_TITLE = 'What happened?';
const overdueWalk = buildWalk({ legAgeSec: HOUR_SEC });

describe('a tap that launches the app', () => {
  function launchFromTap(launchTapKind, walks) {
    return renderApp({
      walks,
      notifications: createFakeNotificationService({ launchTapKind }),
    });
  }

  it('opens Fix the timer from the timer reminder', async () => {
    await launchFromTap('timer', [overdueWalk]);

    expect(screen.getByText(FIX_TIMER_TITLE)).toBeOnTheScreen();
  });

  it('leaves only Home beneath the running walk', async () => {
    await launchFromTap('timer', [overdueWalk]);
    await pressButton('Close');

    await act(async () => router.back());

    expect(screen).toHavePathname('/');
  });

  it('opens the paused challenge from the walk reminder', async () => {
    await launchFromTap('walk', [buildWalk({ status: 'paused' })]);

    expect(screen).toHavePathname('/walk/yamanote');
  });
});

describe('a tap while the app runs', () => {
  it.each(['/walk/yamanote', '/settings'])(
    'opens Fix the timer from %s',
    async (path) => {
      const app = await renderApp({ path, walks: [overdueWalk] });

      await tapReminder(app, 'timer');

      expect(screen.getByText(FIX_TIMER_TITLE)).toBeOnTheScreen();
    }
  );

  it('opens the walk without the sheet if the leg is no longer overdue', async () => {
    const app = await renderApp({ path: '/settings', walks: [buildWalk()] });

    await tapReminder(app, 'timer');

    expect(screen).toHavePathnameWithParams('/walk/yamanote');
  });

  it.each([
    ['timer', '/'],
    ['walk', '/find'],
  ])(
    'routes a %s reminder to %s if no challenge is open',
    async (kind, expectedPath) => {
      const app = await renderApp({ path: '/settings' });

      await tapReminder(app, kind);

      expect(screen).toHavePathname(expectedPath);
    }
  );

  it('hides an open sheet of the previous screen', async () => {
    const app = await renderApp({ path: '/stamps/yamanote' });
    await pressButton(/^JY01/);

    await tapReminder(app, 'walk');

    expect(queryButton('Walk from here')).toBeNull();
    expect(screen.getByLabelText('Start station')).toBeOnTheScreen();
  });

  it('shows the sheet again when its screen regains focus', async () => {
    const app = await renderApp({ path: '/stamps/yamanote' });
    await pressButton(/^JY01/);
    await tapReminder(app, 'walk');

    await pressButton('Back');

    expect(queryButton('Walk from here')).toBeOnTheScreen();
  });

  it('does not stack a second Home', async () => {
    const app = await renderApp({ path: '/settings' });

    await tapReminder(app, 'timer');

    expect(router.canGoBack()).toBe(false);
  });
});
