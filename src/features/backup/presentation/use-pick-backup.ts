import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { toAppResult } from '@/core/errors/to-app-result';
import {
  type FileService,
  FileServiceContext,
} from '@/core/files/file-service';
import { useRequiredContext } from '@/core/state/use-required-context';
import { useReportResult } from '@/core/toast/use-report-result';

import { type Backup, parseBackup } from '../domain/parse-backup';

const MAX_BACKUP_BYTES = 20_000_000;

async function pickBackup(
  files: FileService
): Promise<AppResult<Backup | null>> {
  const picked = await toAppResult(
    files.pickFile(),
    'file_unreadable',
    'pickFile'
  );
  if (picked.isErr()) return err(picked.error);
  if (picked.value === null) return ok(null);

  const { sizeBytes, readText } = picked.value;
  if (sizeBytes > MAX_BACKUP_BYTES) {
    const message = `sizeBytes ${sizeBytes} exceeds ${MAX_BACKUP_BYTES}`;
    return err(new AppError('backup_too_large', message));
  }
  return toAppResult(readText(), 'file_unreadable', 'readText').andThen(
    parseBackup
  );
}

/** The returned function resolves to `null` on cancel, or after showing an error. */
export function usePickBackup(): () => Promise<Backup | null> {
  const files = useRequiredContext(FileServiceContext);
  const reportResult = useReportResult();

  return async () => reportResult(await pickBackup(files)).unwrapOr(null);
}
