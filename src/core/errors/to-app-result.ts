import { ResultAsync } from 'neverthrow';

import { AppError, type AppErrorCode } from './app-error';

/** Converts a rejection of `request` into an {@link AppError} with `code`. */
export function toAppResult<T>(
  request: Promise<T>,
  code: AppErrorCode,
  callName: string
): ResultAsync<T, AppError> {
  return ResultAsync.fromPromise(
    request,
    (cause) => new AppError(code, `${callName} rejected`, { cause })
  );
}
