import { expect, test } from '@playwright/test';

import { buildTypicalHistory } from '../dev/samples/sample-records';
import { reloadWithDamagedStorage } from './support/damage-storage';
import { openApp } from './support/open-app';

test('restores damaged storage from the snapshot after a reload', async ({
  page,
}) => {
  await openApp(page, { history: buildTypicalHistory() });

  await reloadWithDamagedStorage(page);

  await expect(page.getByRole('group', { name: 'Legs: 48' })).toBeVisible();
});
