import { screen } from 'expo-router/testing-library';

import { pressButton, pressButtons } from '../support/actions';
import { launchApp, relaunchApp, renderApp } from '../support/render-app';
import { readStoredSettings, rejectNextWrite } from '../support/storage';

async function finishTutorial() {
  await pressButtons('Next', 'Next', 'Next', 'Finish');
}

it('opens on a fresh install, without Home beneath it', async () => {
  await launchApp();

  expect(screen.getByText('Step 1')).toBeOnTheScreen();
  expect(
    screen.queryByText('Hitoeki', { includeHiddenElements: true })
  ).toBeNull();
});

it('leads to Home with 12 lines and totals at zero', async () => {
  await launchApp();

  await finishTutorial();

  expect(
    screen.getAllByRole('button', { name: /0 of \d+ stations, 0%/ })
  ).toHaveLength(12);
  expect(screen.getByLabelText('Distance: 0.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimate: 0 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Moving: 0 min')).toBeOnTheScreen();
});

it('leaves History empty', async () => {
  await launchApp();
  await finishTutorial();

  await pressButton('History');

  expect(
    screen.getByText('No walks yet — pick a line on Home.')
  ).toBeOnTheScreen();
});

it('is skipped at the next launch', async () => {
  const app = await launchApp();
  await finishTutorial();

  await relaunchApp(app);

  expect(screen).toHavePathname('/');
});

it('counts Skip as done', async () => {
  await launchApp();

  await pressButton('Skip');

  expect(await readStoredSettings()).toMatchObject({ tutorialDone: true });
});

it('explains the estimates on the last card', async () => {
  await launchApp();

  await pressButtons('Next', 'Next', 'Next');

  expect(screen.getByText(/Estimates assume 5 km\/h/)).toBeOnTheScreen();
});

it('returns to Settings after a replay', async () => {
  await renderApp({ path: '/settings' });
  await pressButton('Replay tutorial');

  await finishTutorial();

  expect(screen).toHavePathname('/settings');
});

it('shows an error when Skip cannot be saved', async () => {
  await launchApp();
  rejectNextWrite();

  await pressButton('Skip');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});
