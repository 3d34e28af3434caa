export const MAX_PHOTO_SIDE_PX = 1600;
export const JPEG_QUALITY = 0.8;

export type ImageSource = 'camera' | 'library';

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

export class ImageDecodeError extends Error {
  constructor(imageUri: string, cause: unknown) {
    super(`imageUri "${imageUri}" cannot be decoded`, { cause });
    this.name = 'ImageDecodeError';
  }
}

/** The stored JPEG files, by `photoId`. Each call rejects on failure. */
export interface PhotoFiles {
  listStoredIds(): Promise<ReadonlySet<string>>;
  /** @returns `null` if the file is missing. */
  getPhotoUri(photoId: string): Promise<string | null>;
  readPhoto(photoId: string): Promise<Uint8Array>;
  /** Creates a new file. An interrupted write leaves none for `photoId`. */
  writePhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves also if the file is missing. */
  deletePhoto(photoId: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

export interface PhotoService extends PhotoFiles {
  readonly isCameraSupported: boolean;
  /** @returns whether the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** @returns the URI of a temporary image, or `null` if cancelled. */
  pickImage(source: ImageSource): Promise<string | null>;
  /** Returns, once, the image picked while Android had destroyed the activity. */
  getPendingImage(): Promise<string | null>;
  /**
   * Stores the image's pixels as an upright JPEG of {@link calculatePhotoSize},
   * and deletes the temporary image. Can reject with {@link ImageDecodeError}.
   */
  importImage(imageUri: string, photoId: string): Promise<void>;
}

/** Scales the long side down to `MAX_PHOTO_SIDE_PX`, and never scales up. */
export function calculatePhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
