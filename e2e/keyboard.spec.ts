import { expect, test } from '@playwright/test';

import { openScene, SCENES } from './scenes';
import { waitForSheet } from './support/wait-for-sheet';

// What a 260 pt keyboard leaves of a 320 × 568 phone, below its status bar.
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 288 };

for (const name of ['settings-erase', 'note-editor']) {
  test(`${name} keeps its field and buttons above the keyboard`, async ({
    page,
  }) => {
    await openScene(page, SCENES[name], 'en');

    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

    await expect(page.getByRole('textbox').first()).toBeInViewport({
      ratio: 1,
    });
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({
      ratio: 1,
    });
  });
}

for (const name of ['edit-times-neighbor', 'fix-break', 'past-walk-form']) {
  test(`${name} keeps its field above the keyboard`, async ({ page }) => {
    await openScene(page, SCENES[name], 'en');
    await waitForSheet(page);

    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

    await expect(page.getByRole('textbox').last()).toBeInViewport({ ratio: 1 });
  });
}

test('a tap on the unit of a duration focuses its field', async ({ page }) => {
  await openScene(page, SCENES['fix-break'], 'en');
  const unit = page.getByRole('dialog').getByText('min', { exact: true });
  const { x, y, width, height } = await unit.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(page.getByRole('textbox', { name: 'Minutes' })).toBeFocused();
});
