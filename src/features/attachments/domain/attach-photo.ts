import { err, ResultAsync } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import {
  type Command,
  createRecordCommand,
} from '@/features/challenges/domain/commands/command';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';

import { ImageDecodeError, type PhotoService } from './photo-service';

interface AttachPhotoDependencies {
  readonly photos: PhotoService;
  readonly createId: () => string;
  readonly executeCommand: (
    command: Command
  ) => Promise<AppResult<WalkHistory>>;
}

function createImportError(cause: unknown): AppError {
  const code =
    cause instanceof ImageDecodeError
      ? 'photo_unreadable'
      : 'photo_write_failed';
  return new AppError(code, 'importImage rejected', { cause });
}

/**
 * Writes the file, and then commits its id. The write is outside the command
 * queue, so it cannot delay an arrival.
 */
export async function attachPhoto(
  record: SegmentRecord,
  imageUri: string,
  { photos, createId, executeCommand }: AttachPhotoDependencies
): Promise<AppResult<WalkHistory>> {
  const photoId = createId();
  const importResult = await ResultAsync.fromPromise(
    photos.importImage(imageUri, photoId),
    createImportError
  );
  if (importResult.isErr()) return err(importResult.error);

  const result = await executeCommand(createRecordCommand(record, { photoId }));
  if (result.isErr()) await photos.deletePhoto(photoId).catch(logError);
  return result;
}
