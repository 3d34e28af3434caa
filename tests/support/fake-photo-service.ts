export const IMPORTED_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** An in-memory `PhotoService`. `files` holds the bytes by `photoId`. */
export function createFakePhotoService(files = {}) {
  const photos = {
    files: { ...files },
    isCameraSupported: true,
    requestCameraPermission: jest.fn(async () => true),
    openSystemSettings: jest.fn(async () => {}),
    pickImage: jest.fn(async (source) => `file:///cache/${source}.heic`),
    getPendingImage: jest.fn(async () => null),
    importImage: jest.fn(async (imageUri, photoId) => {
      photos.files[photoId] = IMPORTED_BYTES;
    }),
    listStoredIds: async () => new Set(Object.keys(photos.files)),
    getPhotoUri: async (photoId) =>
      photoId in photos.files ? `file:///photos/${photoId}.jpg` : null,
    readPhoto: jest.fn(async (photoId) => {
      if (photoId in photos.files) return photos.files[photoId];
      throw new Error(`photoId "${photoId}" has no file`);
    }),
    writePhoto: jest.fn(async (photoId, bytes) => {
      photos.files[photoId] = bytes;
    }),
    deletePhoto: jest.fn(async (photoId) => {
      delete photos.files[photoId];
    }),
    deleteAllPhotos: jest.fn(async () => {
      photos.files = {};
    }),
  };
  return photos;
}
