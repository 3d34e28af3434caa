import type { JSHandle, Page } from '@playwright/test';

/** Returns a handle to the database of `dev/browser-photo-service.ts`. */
export function openPhotoDatabase(page: Page): Promise<JSHandle<IDBDatabase>> {
  return page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open('photos');
        request.onupgradeneeded = () =>
          request.result.createObjectStore('photos');
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      })
  );
}
