import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import {
  calculatePhotoSize,
  ImageDecodeError,
  JPEG_QUALITY,
  type PhotoService,
} from '../domain/photo-service';

const PHOTO_EXTENSION = '.jpg';

/** Before Android 10 the camera needs a storage permission that the app blocks. */
const MIN_CAMERA_API_LEVEL = 29;

/** Android's cloud backup rules exclude this directory by its name. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), photoId + PHOTO_EXTENSION);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** `File.write` is not atomic, so the file gets its name once it is complete. */
async function writePhoto(photoId: string, bytes: Uint8Array): Promise<void> {
  const partialFile = new File(getPhotoDirectory(), `${photoId}.partial`);
  try {
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    await partialFile.move(getPhotoFile(photoId));
  } catch (error) {
    deleteIfExists(partialFile);
    throw error;
  }
}

/** The size is read from the decoded image, whose orientation is applied. */
async function renderResized(
  context: ImageManipulatorContext
): Promise<ImageRef> {
  const original = await context.renderAsync();
  try {
    return await context.resize(calculatePhotoSize(original)).renderAsync();
  } finally {
    original.release();
  }
}

/** The manipulator encodes pixels only, so the result has no location. */
async function encodeJpeg(imageUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    const image = await renderResized(context).catch((cause: unknown) => {
      throw new ImageDecodeError(imageUri, cause);
    });
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return new File(uri);
  } finally {
    context.release();
  }
}

export const devicePhotoService: PhotoService = {
  isCameraSupported:
    Platform.OS !== 'android' || Platform.Version >= MIN_CAMERA_API_LEVEL,

  async requestCameraPermission() {
    return (await requestCameraPermissionsAsync()).granted;
  },

  openSystemSettings: () => Linking.openSettings(),

  async pickImage(source) {
    const launchPicker =
      source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },

  async getPendingImage() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result)
      throw new Error(`picker failed with ${result.code}: ${result.message}`);
    return result?.assets?.[0]?.uri ?? null;
  },

  async importImage(imageUri, photoId) {
    const jpegFile = await encodeJpeg(imageUri).finally(() =>
      deleteIfExists(new File(imageUri))
    );
    try {
      await writePhoto(photoId, await jpegFile.bytes());
    } finally {
      deleteIfExists(jpegFile);
    }
  },

  async listStoredIds() {
    const directory = getPhotoDirectory();
    const entries = directory.exists ? directory.list() : [];
    return new Set(
      entries
        .map(({ name }) => name)
        .filter((name) => name.endsWith(PHOTO_EXTENSION))
        .map((name) => name.slice(0, -PHOTO_EXTENSION.length))
    );
  },

  async getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },

  readPhoto: async (photoId) => getPhotoFile(photoId).bytes(),
  writePhoto,
  deletePhoto: async (photoId) => deleteIfExists(getPhotoFile(photoId)),
  deleteAllPhotos: async () => deleteIfExists(getPhotoDirectory()),
};
