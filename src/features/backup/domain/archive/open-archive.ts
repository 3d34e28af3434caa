import { AppError } from '@/core/errors/app-error';
import type { PickedFile } from '@/core/files/file-service';
import { listPhotoIds } from '@/features/attachments/domain/photo-references';

import type { OpenedBackup } from '../opened-backup';
import { parseBackup } from '../parse-backup';
import { processItems, type ReportProgress } from '../progress';
import { getPhotoFileName, RECORDS_FILE_NAME } from './archive-format';
import { listEntries, readEntry } from './zip-entries';

const DIRECTORY_PATTERN = /^.*[/\\]/;

/**
 * Validates the records and the CRC of each photo that they name. An entry's
 * file name is only a lookup key, in whichever directory it is.
 */
export async function openArchive(
  file: PickedFile,
  reportProgress: ReportProgress
): Promise<OpenedBackup> {
  const entriesByFileName = new Map(
    (await listEntries(file)).map((entry) => [
      entry.filename.replace(DIRECTORY_PATTERN, ''),
      entry,
    ])
  );

  const recordsEntry = entriesByFileName.get(RECORDS_FILE_NAME);
  if (!recordsEntry) {
    const message = `archive has no entry "${RECORDS_FILE_NAME}"`;
    throw new AppError('backup_unrecognized', message);
  }
  const parseResult = parseBackup(
    new TextDecoder().decode(await readEntry(recordsEntry))
  );
  if (parseResult.isErr()) throw parseResult.error;
  const backup = parseResult.value;

  const photoReaders = new Map<string, () => Promise<Uint8Array>>();
  for (const photoId of listPhotoIds(backup.walks)) {
    const entry = entriesByFileName.get(getPhotoFileName(photoId));
    if (entry) photoReaders.set(photoId, () => readEntry(entry));
  }
  await processItems([...photoReaders.values()], reportProgress, (readPhoto) =>
    readPhoto()
  );
  return { backup, photoReaders };
}
