import { readFile } from 'node:fs/promises';

import { NOW } from './open-app';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function setElapsedSec(page, elapsedSec) {
  await page.clock.setFixedTime(NOW + elapsedSec * 1000);
}

export async function dragElement(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: 12,
  });
  await page.mouse.up();
}

export async function pickFile(page, buttonName, text) {
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return readFile(await download.path());
}

export async function rejectWrites(page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
}
