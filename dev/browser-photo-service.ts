import { getDocumentAsync } from 'expo-document-picker';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import {
  calculatePhotoSize,
  ImageDecodeError,
  JPEG_QUALITY,
  type PhotoService,
} from '@/features/attachments/domain/photo-service';

async function encodeJpeg(imageUri: string): Promise<Blob> {
  const image = new Image();
  image.src = imageUri;
  await image.decode().catch((cause: unknown) => {
    throw new ImageDecodeError(imageUri, cause);
  });

  const { width, height } = calculatePhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/**
 * Keeps the photos in IndexedDB, and opens the file chooser for both sources.
 * `?camera=denied` in the URL denies the camera permission, until the settings open.
 */
export function createBrowserPhotoService(): PhotoService {
  const store = createStore('photos', 'photos');
  const objectUrlsById = new Map<string, string>();
  let isCameraGranted =
    new URLSearchParams(location.search).get('camera') !== 'denied';

  return {
    isCameraSupported: true,
    requestCameraPermission: async () => isCameraGranted,
    getPendingImage: async () => null,

    async openSystemSettings() {
      isCameraGranted = true;
    },

    async pickImage() {
      const { assets } = await getDocumentAsync({
        type: 'image/*',
        base64: false,
      });
      return assets?.[0]?.uri ?? null;
    },

    async importImage(imageUri, photoId) {
      const jpeg = await encodeJpeg(imageUri).finally(() =>
        URL.revokeObjectURL(imageUri)
      );
      await set(photoId, jpeg, store);
    },

    async getPhotoUri(photoId) {
      const blob = await get<Blob>(photoId, store);
      if (!blob) return null;
      const url = objectUrlsById.get(photoId) ?? URL.createObjectURL(blob);
      objectUrlsById.set(photoId, url);
      return url;
    },

    async readPhoto(photoId) {
      const blob = await get<Blob>(photoId, store);
      if (!blob) throw new Error(`photoId "${photoId}" has no file`);
      return new Uint8Array(await blob.arrayBuffer());
    },

    writePhoto: (photoId, bytes) =>
      set(photoId, new Blob([bytes.slice()], { type: 'image/jpeg' }), store),
    listStoredIds: async () => new Set(await keys<string>(store)),
    deletePhoto: (photoId) => del(photoId, store),
    deleteAllPhotos: () => clear(store),
  };
}
