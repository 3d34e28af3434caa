import { expect, test } from '@playwright/test';

import { openScene, SCENES } from './scenes';

function getStatBox(page, label) {
  return page.getByRole('group', { name: `${label}: ` }).boundingBox();
}

test('four Japanese stats fit in one row at 360 pt', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 780 });

  await openScene(page, SCENES['walk-walking'], 'ja');

  const firstBox = await getStatBox(page, '距離');
  const lastBox = await getStatBox(page, '残り');
  expect(lastBox.y).toBe(firstBox.y);
});

test('stats that wrap form aligned columns', async ({ page }) => {
  await openScene(page, SCENES['home-ten-years'], 'ja');

  const secondBox = await getStatBox(page, '推定カロリー');
  const fourthBox = await getStatBox(page, '完歩');
  expect(fourthBox.x).toBe(secondBox.x);
});
