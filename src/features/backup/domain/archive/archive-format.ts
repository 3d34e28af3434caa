// Ten years of walking with a photo at each station are 12,000 entries and 4 GB.
export const MAX_ARCHIVE_BYTES = 16_000_000_000;
export const MAX_ENTRY_BYTES = 20_000_000;
export const MAX_ENTRY_COUNT = 50_000;

export const RECORDS_FILE_NAME = 'hitoeki-backup.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
