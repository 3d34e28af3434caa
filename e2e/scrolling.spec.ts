import { expect, test } from '@playwright/test';

import { buildTypicalHistory } from '../dev/samples/sample-records';
import { getButton, pressButton } from './support/actions';
import { openApp } from './support/open-app';

test('Home scrolls to the card of a challenge started from its last row', async ({
  page,
}) => {
  await openApp(page, { history: buildTypicalHistory() });
  await pressButton(page, /^Keihin-Tohoku Line/);
  await pressButton(page, 'Start challenge');
  await pressButton(page, 'Start from Omiya');
  await pressButton(page, 'Pause it and switch');
  await pressButton(page, 'I’m at the start');

  await pressButton(page, 'Stop for today');

  await expect(getButton(page, /^Open the Keihin-Tohoku/)).toBeInViewport({
    ratio: 1,
  });
});

test('the next tutorial card starts at the top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await openApp(page, { settings: { tutorialDone: false } });
  await page.getByText(/^12 Tokyo lines/).scrollIntoViewIfNeeded();

  await pressButton(page, 'Next');

  await expect(page.getByText('Go to', { exact: true })).toBeInViewport();
});
