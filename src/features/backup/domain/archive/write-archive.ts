import {
  Uint8ArrayReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { processItems, type ReportProgress } from '../progress';
import {
  getPhotoFileName,
  PHOTO_DIRECTORY_NAME,
  RECORDS_FILE_NAME,
} from './archive-format';

export interface ArchiveContent {
  readonly recordsText: string;
  readonly photoIds: readonly string[];
  readonly readPhoto: (photoId: string) => Promise<Uint8Array>;
}

export async function writeArchive(
  { recordsText, photoIds, readPhoto }: ArchiveContent,
  writeChunk: (bytes: Uint8Array) => void,
  reportProgress: ReportProgress
): Promise<void> {
  // Hermes has no workers, and a JPEG gains nothing from compression.
  const zipWriter = new ZipWriter(
    new WritableStream<Uint8Array>({ write: (chunk) => writeChunk(chunk) }),
    { useWebWorkers: false, level: 0 }
  );

  await zipWriter.add(
    RECORDS_FILE_NAME,
    new Uint8ArrayReader(new TextEncoder().encode(recordsText))
  );
  await processItems(photoIds, reportProgress, async (photoId) =>
    zipWriter.add(
      `${PHOTO_DIRECTORY_NAME}/${getPhotoFileName(photoId)}`,
      new Uint8ArrayReader(await readPhoto(photoId))
    )
  );
  await zipWriter.close();
}
