import { expect, test } from '@playwright/test';

import { buildTypicalHistory } from '../dev/samples/sample-records';
import { getButton, pressButton, setElapsedSec } from './support/actions';
import { openApp } from './support/open-app';

async function walkYamanoteLoop(page) {
  await openApp(page, { isUnlocked: false });
  await pressButton(page, /^Yamanote Line/);
  await pressButton(page, 'Start challenge');
  await pressButton(page, 'Start from Tokyo');
  await pressButton(page, 'I’m at the start');

  for (let legNumber = 1; legNumber <= 30; legNumber += 1) {
    await expect(page.getByText(`leg ${legNumber} of 30`)).toBeVisible();
    if (legNumber === 16) await page.reload();
    await setElapsedSec(page, legNumber * 840);
    await pressButton(page, 'Arrived');
  }
}

test('the Yamanote loop, with a reload part-way, ends at 34.5 km', async ({
  page,
}) => {
  await walkYamanoteLoop(page);

  await expect(page.getByText('Yamanote Line, walked.')).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Distance: 34.5 km' })
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Moving: 7 h' })).toBeVisible();
});

test('a full walk sends no request to another host', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await walkYamanoteLoop(page);

  expect([...origins]).toEqual([baseURL]);
});

test('Arrived keeps its position on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { history: buildTypicalHistory({ status: 'walking' }) });
  const expectedBox = { x: 16, y: 468, width: 288, height: 88 };

  for (const name of ['Arrived', 'Pause', 'Undo', 'Resume']) {
    await pressButton(page, name);

    expect(await getButton(page, 'Arrived').boundingBox()).toEqual(expectedBox);
  }
});

test('a link with startIndex starts a walk from that station', async ({
  page,
}) => {
  await openApp(page, { path: '/lines/yamanote?startIndex=1' });

  await pressButton(page, 'Start from Kanda');

  await expect(getButton(page, 'Directions to Kanda')).toBeVisible();
});
