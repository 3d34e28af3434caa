import { listRecords } from '@/features/challenges/domain/walk';
import { getLine } from '@/features/rail/domain/line';
import { getStation } from '@/features/rail/domain/station';

import { addPhotoIds } from '../../dev/samples/sample-photos';
import { openPhotoDatabase } from './photo-database';

const SKY_COLORS = ['#6FB1E8', '#F0A672', '#8C9FD6', '#7CC4C4'];

/** Returns `history` with a photo on each of `recordIds`. `openApp` draws them. */
export function addPhotos(history, recordIds) {
  return { ...history, walks: addPhotoIds(history.walks, recordIds) };
}

/** Draws the sign of the record's station in front of a skyline. */
function drawStationSvg(record, index) {
  const { nameJa, nameEn } = getStation(record.toStationId);
  const buildings = Array.from({ length: 8 }, (_, column) => {
    const top = 250 + 45 * Math.sin(column * 2.4 + index);
    return `<rect x="${column * 38}" y="${top}" width="36" height="200" fill="#34405A" opacity="${column % 2 ? 0.55 : 0.8}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400" width="300" height="400" text-anchor="middle" font-family="sans-serif">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${SKY_COLORS[index % SKY_COLORS.length]}"/><stop offset="1" stop-color="#FFF3DF"/></linearGradient>
    <rect width="300" height="400" fill="url(#sky)"/>
    <circle cx="235" cy="65" r="26" fill="#FFFFFF" opacity="0.7"/>
    ${buildings.join('')}
    <path d="M70 220V400M230 220V400" stroke="#23272F" stroke-width="7"/>
    <rect x="35" y="135" width="230" height="105" rx="6" fill="#FFFFFF" stroke="#23272F" stroke-width="4"/>
    <rect x="37" y="194" width="226" height="14" fill="${getLine(record.lineId).colorHex}"/>
    <text x="150" y="180" font-size="28" font-weight="bold">${nameJa}</text>
    <text x="150" y="228" font-size="14">${nameEn}</text>
  </svg>`;
}

/** Returns a portrait JPEG of the record's station, as a data URL. */
export function drawPhoto(page, record, { index = 0, height = 1200 } = {}) {
  return page.evaluate(
    async ([svg, canvasHeight]) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      canvas.width = canvasHeight * 0.75;
      canvas.height = canvasHeight;
      canvas
        .getContext('2d')
        .drawImage(image, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg');
    },
    [drawStationSvg(record, index), height]
  );
}

/** Stores a drawn JPEG for each `photoId` of `history`, except `missingPhotoIds`. */
export async function seedPhotos(page, history, missingPhotoIds) {
  const records = listRecords(history.walks).filter(
    ({ photoId }) => photoId && !missingPhotoIds.includes(photoId)
  );
  if (records.length === 0) return;

  // IndexedDB needs a page of the app's origin.
  await page.route('**/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '' })
  );
  await page.goto('/blank');
  const databaseHandle = await openPhotoDatabase(page);
  for (const [index, record] of records.entries()) {
    await databaseHandle.evaluate(
      async (database, [photoId, dataUrl]) => {
        const blob = await (await fetch(dataUrl)).blob();
        const transaction = database.transaction('photos', 'readwrite');
        transaction.objectStore('photos').put(blob, photoId);
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      },
      [record.photoId, await drawPhoto(page, record, { index })]
    );
  }
}

/** Returns the `bytes`, `width` and `height` of each stored photo. */
export async function readStoredPhotos(page) {
  const databaseHandle = await openPhotoDatabase(page);
  const photos = await databaseHandle.evaluate(async (database) => {
    const request = database
      .transaction('photos')
      .objectStore('photos')
      .getAll();
    await new Promise((resolve) => (request.onsuccess = resolve));
    return Promise.all(
      request.result.map(async (blob) => {
        const { width, height } = await createImageBitmap(blob);
        return {
          width,
          height,
          bytes: new Uint8Array(await blob.arrayBuffer()),
        };
      })
    );
  });
  return photos.map((photo) => ({ ...photo, bytes: Buffer.from(photo.bytes) }));
}
