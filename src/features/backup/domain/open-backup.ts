import { err, ResultAsync } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { toAppResult } from '@/core/errors/to-app-result';
import type { PickedFile } from '@/core/files/file-service';

import { MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES } from './archive/archive-format';
import { openArchive } from './archive/open-archive';
import { toArchiveError } from './archive/zip-entries';
import type { OpenedBackup } from './opened-backup';
import { parseBackup } from './parse-backup';
import type { ReportProgress } from './progress';

const ZIP_SIGNATURE = 'PK';

async function openJsonFile({
  sizeBytes,
  readText,
}: PickedFile): Promise<AppResult<OpenedBackup>> {
  if (sizeBytes > MAX_ENTRY_BYTES) {
    const message = `sizeBytes ${sizeBytes} exceeds ${MAX_ENTRY_BYTES}`;
    return err(new AppError('backup_too_large', message));
  }
  return toAppResult(readText(), 'file_unreadable', 'readText')
    .andThen(parseBackup)
    .map((backup) => ({ backup, photoReaders: new Map() }));
}

/** Validates a JSON or ZIP backup, and detects the format from the content. */
export async function openBackup(
  file: PickedFile,
  reportProgress: ReportProgress
): Promise<AppResult<OpenedBackup>> {
  if (file.sizeBytes > MAX_ARCHIVE_BYTES) {
    const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_ARCHIVE_BYTES}`;
    return err(new AppError('archive_too_large', message));
  }

  const header = await toAppResult(
    file.readBytes(0, ZIP_SIGNATURE.length),
    'file_unreadable',
    'readBytes'
  );
  if (header.isErr()) return err(header.error);

  return String.fromCharCode(...header.value) === ZIP_SIGNATURE
    ? ResultAsync.fromPromise(openArchive(file, reportProgress), toArchiveError)
    : openJsonFile(file);
}
