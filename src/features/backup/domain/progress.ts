import { ResultAsync } from 'neverthrow';

import { AppError, type AppErrorCode } from '@/core/errors/app-error';

export interface Progress {
  readonly doneCount: number;
  readonly totalCount: number;
}

/** Rejects with `backup_cancelled` once the task has been cancelled. */
export type ReportProgress = (progress: Progress) => Promise<void>;

/** Processes one item at a time, so that only one photo is in memory. */
export async function processItems<T>(
  items: readonly T[],
  reportProgress: ReportProgress,
  processItem: (item: T) => Promise<unknown>
): Promise<void> {
  const totalCount = items.length;
  for (const [index, item] of items.entries()) {
    await processItem(item);
    await reportProgress({ doneCount: index + 1, totalCount });
  }
}

/** Keeps an {@link AppError} of `task`, and gives any other rejection `code`. */
export function toTaskResult<T>(
  task: Promise<T>,
  code: AppErrorCode
): ResultAsync<T, AppError> {
  return ResultAsync.fromPromise(task, (cause) =>
    cause instanceof AppError
      ? cause
      : new AppError(code, 'task rejected', { cause })
  );
}
