import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  selectOption,
  suspendApp,
} from '../support/actions';
import { buildSection } from '../support/build-section';
import { HOUR_SEC } from '../support/clock';
import { renderApp } from '../support/render-app';
import { readStoredSettings } from '../support/storage';

const walks = [2, 0].map((ageDays) =>
  buildSection({ legsTotal: 1 }, { ageDays })
);

it('sets the goal from Home', async () => {
  await renderApp({ walks });
  await pressButton(/^2 days this week/);
  await selectOption('4 days a week');

  await pressButton('Set goal');

  expect(getButton(/^2 of 4 days/)).toBeOnTheScreen();
});

it('sets the goal from Settings before the first leg', async () => {
  await renderApp({ path: '/settings' });
  await pressButton('Weekly goal, Not set');
  await selectOption('1 day a week');

  await pressButton('Set goal');

  expect(getButton('Weekly goal, 1 day a week')).toBeOnTheScreen();
});

it('keeps the goal when the sheet is closed without saving', async () => {
  await renderApp({ walks, settings: { weeklyGoalDays: 4 } });
  await pressButton(/^2 of 4 days/);
  await selectOption('7 days a week');

  await pressButton('Close');

  expect((await readStoredSettings()).weeklyGoalDays).toBe(4);
});

it('removes the goal', async () => {
  await renderApp({ walks, settings: { weeklyGoalDays: 4 } });

  await pressButtons(/^2 of 4 days/, 'Remove goal');

  expect((await readStoredSettings()).weeklyGoalDays).toBeNull();
});

it('shows a met goal on Home', async () => {
  await renderApp({ walks, settings: { weeklyGoalDays: 2 } });

  expect(screen.getByText('Goal met · 2 days')).toBeOnTheScreen();
});

it('resets the count at midnight on Sunday', async () => {
  await renderApp({ walks, settings: { weeklyGoalDays: 2 } });
  await suspendApp(36 * HOUR_SEC - 1);

  await advanceTime(1);

  expect(getButton('0 of 2 days, One station counts')).toBeOnTheScreen();
});
