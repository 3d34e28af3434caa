import { PRODUCT_IDS } from '@/features/billing/domain/products';

import { buildHistory } from '../../dev/samples/sample-history';
import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { seedPhotos } from './photos';

/** Saturday 9 January 2027, 11:30 in Tokyo. */
export const NOW = Date.parse('2027-01-09T02:30:00.000Z');

/** Seeds storage and the photo files, fixes the clock at `NOW` and loads `path`. */
export async function openApp(
  page,
  {
    path = '/',
    history = buildHistory([]),
    settings = {},
    storage = {},
    missingPhotoIds = [],
    isUnlocked = true,
  } = {}
) {
  const entries = {
    ...buildStorageEntries(history, {
      entitlementActive: isUnlocked,
      entitlementCheckedAt: new Date(NOW).toISOString(),
      ...settings,
    }),
    ...(isUnlocked && { devPurchase: PRODUCT_IDS.oneTime }),
    ...storage,
  };

  await seedPhotos(page, history, missingPhotoIds);
  await page.clock.setFixedTime(NOW);
  await page.addInitScript((seedEntries) => {
    // A reload keeps what the app has stored since.
    if (localStorage.length === 0) Object.assign(localStorage, seedEntries);
  }, entries);
  await page.goto(path);
}
