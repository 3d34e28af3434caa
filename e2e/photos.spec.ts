import { expect, test } from '@playwright/test';

import { buildHistory } from '../dev/samples/sample-history';
import { buildPacedWalk } from '../dev/samples/sample-records';
import {
  downloadFile,
  getButton,
  pickFile,
  pressButton,
} from './support/actions';
import { openApp } from './support/open-app';
import { drawPhoto, readStoredPhotos } from './support/photos';

/** An APP1 segment with the EXIF orientation 6: rotate 90° clockwise. */
const EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex'
);

const walk = buildPacedWalk({
  legsDone: 4,
  status: 'paused',
  startedAt: '2027-01-09T09:00+09:00',
});

/** Picks a JPEG of 3,000 × 4,000 px whose EXIF data turns it on its side. */
async function addCameraPhoto(page) {
  await openApp(page, {
    path: '/stamps/yamanote',
    history: buildHistory([walk]),
  });
  const dataUrl = await drawPhoto(page, walk.records[3], { height: 4000 });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');

  await pressButton(page, /^JY05 Ueno/);
  await pressButton(page, 'Add a photo for Ueno');
  await pickFile(
    page,
    'Choose from library',
    Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)])
  );
  await getButton(page, 'View the photo for Ueno').waitFor();
}

test('a picked JPEG is stored upright at 1,600 px', async ({ page }) => {
  await addCameraPhoto(page);

  expect(await readStoredPhotos(page)).toMatchObject([
    { width: 1600, height: 1200 },
  ]);
});

test('a picked JPEG is stored without its EXIF data', async ({ page }) => {
  await addCameraPhoto(page);

  const [{ bytes }] = await readStoredPhotos(page);
  expect(bytes.includes('Exif')).toBe(false);
});

test('a photo survives a backup and a restore into an empty app', async ({
  page,
  browser,
}) => {
  await addCameraPhoto(page);
  const expectedPhotos = await readStoredPhotos(page);
  await page.goto('/settings');
  const archive = await downloadFile(page, /^Save a backup/);
  const emptyPage = await browser.newPage();
  await openApp(emptyPage, { path: '/settings' });

  await pickFile(emptyPage, 'Restore from a backup', archive);
  await pressButton(emptyPage, 'Restore');

  await expect(emptyPage.getByText('Backup restored')).toBeVisible();
  expect(await readStoredPhotos(emptyPage)).toEqual(expectedPhotos);
});
