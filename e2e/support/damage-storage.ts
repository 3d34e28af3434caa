import { expect } from '@playwright/test';

/** Reads the database in which the browser stand-in keeps its files. */
async function hasSnapshot() {
  const databases = await indexedDB.databases();
  if (!databases.some(({ name }) => name === 'keyval-store')) return false;

  const awaitRequest = (request) =>
    new Promise(
      (resolve) => (request.onsuccess = () => resolve(request.result))
    );
  const database = await awaitRequest(indexedDB.open('keyval-store'));
  const store = database.transaction('keyval').objectStore('keyval');
  return (await awaitRequest(store.count('snapshots/first.txt'))) > 0;
}

export async function reloadWithDamagedStorage(page) {
  await expect.poll(() => page.evaluate(hasSnapshot)).toBe(true);
  await page.evaluate(() => {
    localStorage.removeItem('challenges');
    localStorage.setItem('segmentRecords', '{"sch');
  });
  await page.reload();
  await page.getByRole('button').first().waitFor();
}

export async function rejectReadsAfterReload(page) {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('storage is locked');
    };
  });
}
