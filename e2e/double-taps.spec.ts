import { expect, test } from '@playwright/test';

import { buildHistory } from '../dev/samples/sample-history';
import { buildSampleWalk } from '../dev/samples/sample-walk';
import { getButton } from './support/actions';
import { NOW, openApp } from './support/open-app';

/** Taps the same point twice, whatever is there at the second tap. */
async function tapTwice(page, locator, delayMs) {
  await locator.hover();
  for (const waitMs of [delayMs, 600]) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(waitMs);
  }
}

/** Opens the app with paused timers, so that machine load cannot delay a tap. */
async function openPausedApp(page, options, buttonName) {
  await openApp(page, { isUnlocked: false, ...options });
  await getButton(page, buttonName).waitFor();
  await page.clock.pauseAt(NOW);
}

function buildWalkingHistory(legsDone) {
  const startedAt = new Date(NOW - (legsDone + 1) * 600_000).toISOString();
  return buildHistory([
    buildSampleWalk({ legsDone, status: 'walking', startedAt }),
  ]);
}

const CASES = [
  ['Stop for today', { history: buildWalkingHistory(1) }, '/'],
  ['Skip', { settings: { tutorialDone: false } }, '/'],
  [/^Hibiya Line/, {}, '/unlock?lineId=hibiya'],
];

for (const [buttonName, options, expectedPath] of CASES) {
  test(`a double tap on ${buttonName} opens only ${expectedPath}`, async ({
    page,
  }) => {
    await openPausedApp(page, options, buttonName);

    await tapTwice(page, getButton(page, buttonName), 250);

    await expect(page).toHaveURL(expectedPath);
  });
}

test('a slow double tap on the last Arrived keeps the summary', async ({
  page,
}) => {
  await openPausedApp(page, { history: buildWalkingHistory(29) }, 'Arrived');

  await tapTwice(page, getButton(page, 'Arrived'), 700);

  await expect(getButton(page, 'Done')).toBeVisible();
});
