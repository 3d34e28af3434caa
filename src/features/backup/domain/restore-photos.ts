import { err } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import { listPhotoIds } from '@/features/attachments/domain/photo-references';
import type { PhotoFiles } from '@/features/attachments/domain/photo-service';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';

import type { PhotoReaders } from './opened-backup';
import { processItems, type ReportProgress, toTaskResult } from './progress';

export interface PhotoPlan {
  /** The photos that have no local file and that the archive has. */
  readonly writes: PhotoReaders;
  /** The photos that have a file in neither. */
  readonly missingCount: number;
}

export function planPhotoRestore(
  restoredHistory: WalkHistory,
  photoReaders: PhotoReaders,
  storedIds: ReadonlySet<string>
): PhotoPlan {
  const absentIds = new Set(
    listPhotoIds(restoredHistory.walks).filter((id) => !storedIds.has(id))
  );
  const writes = new Map([...photoReaders].filter(([id]) => absentIds.has(id)));
  return { writes, missingCount: absentIds.size - writes.size };
}

interface RestoreOptions {
  readonly writes: PhotoReaders;
  readonly photos: PhotoFiles;
  readonly reportProgress: ReportProgress;
  readonly commitHistory: () => Promise<AppResult<unknown>>;
}

/** Writes the files and then commits. A failure deletes the files that it wrote. */
export async function commitWithPhotos({
  writes,
  photos,
  reportProgress,
  commitHistory,
}: RestoreOptions): Promise<AppResult<unknown>> {
  const writtenIds: string[] = [];
  const writeResult = await toTaskResult(
    processItems([...writes], reportProgress, async ([photoId, readPhoto]) => {
      await photos.writePhoto(photoId, await readPhoto());
      writtenIds.push(photoId);
    }),
    'save_failed'
  );

  const result = writeResult.isOk()
    ? await commitHistory()
    : err(writeResult.error);
  if (result.isErr()) {
    for (const photoId of writtenIds)
      await photos.deletePhoto(photoId).catch(logError);
  }
  return result;
}
