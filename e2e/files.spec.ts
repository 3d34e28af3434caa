import { expect, test } from '@playwright/test';

import { buildHistory, generateWalks } from '../dev/samples/sample-history';
import {
  createMemoryStorage,
  loadHistory,
} from '../tests/support/memory-storage';
import { openScene, SCENES } from './scenes';
import { downloadFile, pickFile, pressButton } from './support/actions';
import { NOW, openApp } from './support/open-app';

/** The browser stand-in copies each element's styles, which is slow on two cores. */
const CAPTURE_TIMEOUT_MS = 120_000;

async function readStoredHistory(page) {
  const entries = await page.evaluate(() => ({ ...localStorage }));
  return loadHistory(createMemoryStorage(entries));
}

test('a backup of 12,000 legs is restored after an erase', async ({ page }) => {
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

/** Returns the size of a PNG, and the RGB values of the pixel at `point`. */
function decodeImage(page, bytes, point = [0, 0]) {
  return page.evaluate(
    async ([base64, [x, y]]) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(image, -x, -y);
      const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
      return { width: image.width, height: image.height, red, green, blue };
    },
    [bytes.toString('base64'), point]
  );
}

test('a card larger than the screen is exported at its full size', async ({
  page,
}) => {
  test.slow();
  page.setDefaultTimeout(CAPTURE_TIMEOUT_MS);
  await page.setViewportSize({ width: 320, height: 568 });
  await openScene(page, SCENES['share-timetable-30-days'], 'en');
  const cardHeight = await page
    .getByTestId('share-card')
    .evaluate((card) => card.offsetHeight);

  const bytes = await downloadFile(page, 'Share image');

  expect(await decodeImage(page, bytes)).toMatchObject({
    width: 1080,
    height: cardHeight * 3,
  });
});

test('the exported photo card contains the stored photo', async ({ page }) => {
  await openScene(page, SCENES['share-photos-1-leg'], 'en');

  const bytes = await downloadFile(page, 'Share image');

  // The sample photo has a blue sky at this point, and an empty tile is grey.
  const { red, blue } = await decodeImage(page, bytes, [150, 400]);
  expect(blue - red).toBeGreaterThan(50);
});
