import { expect, test } from '@playwright/test';

import { openScene, SCENES } from './scenes';
import { pressButton } from './support/actions';

test('a due timer reminder on the page opens Fix the timer', async ({
  page,
}) => {
  await openScene(page, SCENES['reminders-due'], 'en');

  await pressButton(page, /^Is the timer still running\?/);

  await expect(page.getByText('What happened?')).toBeVisible();
});
