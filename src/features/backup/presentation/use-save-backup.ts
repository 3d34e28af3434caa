import { FileServiceContext } from '@/core/files/file-service';
import { useRequiredContext } from '@/core/state/use-required-context';
import { toTimestamp } from '@/core/time/timestamp';
import { useToastStore } from '@/core/toast/toast-store';
import { listPhotoIds } from '@/features/attachments/domain/photo-references';
import { PhotoServiceContext } from '@/features/attachments/presentation/photo-service-context';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { writeArchive } from '../domain/archive/write-archive';
import { buildFileName } from '../domain/file-name';
import { toTaskResult } from '../domain/progress';
import { serializeBackup } from '../domain/serialize-backup';
import type { ProgressTask } from './use-progress-task';
import { useReportTaskResult } from './use-report-task-result';

/** The returned function shares a ZIP, written as `task`, or without photos JSON. */
export function useSaveBackup(
  task: ProgressTask
): (history: WalkHistory) => Promise<void> {
  const files = useRequiredContext(FileServiceContext);
  const photos = useRequiredContext(PhotoServiceContext);
  const updateSettings = useUpdateSettings();
  const reportResult = useReportTaskResult();
  const showToast = useToastStore((state) => state.showToast);

  function shareJson(text: string, now: number): Promise<void> {
    return files.shareText({
      name: buildFileName('backup', 'json', now),
      mimeType: 'application/json',
      text,
    });
  }

  function shareArchive(
    recordsText: string,
    photoIds: readonly string[],
    now: number
  ): Promise<void> {
    const content = { recordsText, photoIds, readPhoto: photos.readPhoto };
    return files.shareStream({
      name: buildFileName('backup', 'zip', now),
      mimeType: 'application/zip',
      writeContent: (writeChunk) =>
        task.runTask((reportProgress) =>
          writeArchive(content, writeChunk, reportProgress)
        ),
    });
  }

  return async (history) => {
    const storedIds = reportResult(
      await toTaskResult(photos.listStoredIds(), 'archive_write_failed')
    ).unwrapOr(null);
    if (!storedIds) return;

    const now = Date.now();
    const text = serializeBackup(history, now);
    const referencedIds = listPhotoIds(history.walks);
    const photoIds = referencedIds.filter((id) => storedIds.has(id));
    const result =
      photoIds.length === 0
        ? await toTaskResult(shareJson(text, now), 'share_failed')
        : await toTaskResult(
            shareArchive(text, photoIds, now),
            'archive_write_failed'
          );
    if (reportResult(result).isErr()) return;

    await updateSettings({ lastBackupAt: toTimestamp(now) });
    if (photoIds.length < referencedIds.length)
      showToast('info', 'backup.savedWithMissingPhotos');
  };
}
