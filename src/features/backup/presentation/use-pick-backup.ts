import { err, ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import { toAppResult } from '@/core/errors/to-app-result';
import { FileServiceContext } from '@/core/files/file-service';
import { useRequiredContext } from '@/core/state/use-required-context';
import { PhotoServiceContext } from '@/features/attachments/presentation/photo-service-context';

import { openBackup } from '../domain/open-backup';
import type { OpenedBackup } from '../domain/opened-backup';
import type { ProgressTask } from './use-progress-task';
import { useReportTaskResult } from './use-report-task-result';

export interface PickedBackup extends OpenedBackup {
  /** The photos that had a local file when the backup was picked. */
  readonly storedIds: ReadonlySet<string>;
}

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) =>
    signal.addEventListener('abort', () => resolve(null))
  );
}

/**
 * Picks a file and validates it as `task`. The returned function resolves to
 * `null` on cancel, or after showing an error.
 */
export function usePickBackup(
  task: ProgressTask
): () => Promise<PickedBackup | null> {
  const files = useRequiredContext(FileServiceContext);
  const photos = useRequiredContext(PhotoServiceContext);
  const reportResult = useReportTaskResult();

  async function pickBackup(): Promise<AppResult<PickedBackup | null>> {
    const picked = await toAppResult(
      files.pickFile(),
      'file_unreadable',
      'pickFile'
    );
    if (picked.isErr()) return err(picked.error);
    const file = picked.value;
    if (file === null) return ok(null);

    return task.runTask(async (reportProgress, signal) => {
      // Validation changes nothing, so Cancel need not wait for Android's copy.
      const opened = await Promise.race([
        openBackup(file, reportProgress),
        waitForAbort(signal),
      ]);
      if (opened === null) return ok(null);
      if (opened.isErr()) return err(opened.error);
      return toAppResult(
        photos.listStoredIds(),
        'save_failed',
        'listStoredIds'
      ).map((storedIds) => ({ ...opened.value, storedIds }));
    });
  }

  return async () => reportResult(await pickBackup()).unwrapOr(null);
}
