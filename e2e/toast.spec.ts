import { expect, test } from '@playwright/test';

import { getButton, pressButton } from './support/actions';
import { openApp } from './support/open-app';

test.use({ viewport: { width: 320, height: 568 } });

/** Returns the distance from the bottom of a header button to the top of the toast. */
async function measureToastGap(page, headerButtonName) {
  const toast = getButton(page, 'Close').locator('..');
  // `hover` waits for the end of the toast's entering animation.
  await toast.hover();
  const toastBox = await toast.boundingBox();
  const buttonBox = await getButton(page, headerButtonName).boundingBox();
  return toastBox.y - (buttonBox.y + buttonBox.height);
}

test('a toast does not cover Back', async ({ page }) => {
  await openApp(page, { path: '/unlock', isUnlocked: false });

  await pressButton(page, /^Restore/);

  expect(await measureToastGap(page, 'Back')).toBeGreaterThan(0);
});

test('a toast does not cover the header buttons of Home', async ({ page }) => {
  await openApp(page, { path: '/unlock', isUnlocked: false });

  await pressButton(page, 'Unlock for ¥980');

  expect(await measureToastGap(page, 'Settings')).toBeGreaterThan(0);
});
