import { expect, test } from '@playwright/test';

import { buildHistory, generateWalks } from '../dev/samples/sample-history';
import { buildTypicalHistory } from '../dev/samples/sample-records';
import {
  createMemoryStorage,
  loadHistory,
} from '../tests/support/memory-storage';
import { downloadFile, pickFile, pressButton } from './support/actions';
import { NOW, openApp } from './support/open-app';

async function readStoredHistory(page) {
  const entries = await page.evaluate(() => ({ ...localStorage }));
  return loadHistory(createMemoryStorage(entries));
}

test('backup, erase and restore give back 12,000 legs', async ({ page }) => {
  const walks = generateWalks(12_000, 3, NOW);
  await openApp(page, {
    path: '/settings',
    history: buildHistory(walks, { [walks[0].records[0].id]: 'カレー 🍛' }),
  });
  const expectedHistory = await readStoredHistory(page);

  const backup = await downloadFile(page, /^Save a backup/);
  await pressButton(page, 'Erase all records');
  await page.getByRole('textbox').fill('ERASE');
  await pressButton(page, 'Erase');
  await expect(page.getByText('All records erased')).toBeVisible();
  await pickFile(page, 'Restore from a backup', backup);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await readStoredHistory(page)).toEqual(expectedHistory);
});

test('the share card is saved as a PNG image', async ({ page }) => {
  await openApp(page, { path: '/walk/ginza', history: buildTypicalHistory() });
  await pressButton(page, 'Share');

  const image = await downloadFile(page, 'Share image');

  expect(image.subarray(1, 4).toString()).toBe('PNG');
});
