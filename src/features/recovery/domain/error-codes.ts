import { AppError } from '@/core/errors/app-error';

export type RecoveryErrorCode = 'recovery_incomplete';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    recovery: RecoveryErrorCode;
  }
}

/** A failed recovery can have written a key, so `save_failed` would be untrue. */
export function createIncompleteError(cause: AppError): AppError {
  return new AppError('recovery_incomplete', cause.message, { cause });
}
