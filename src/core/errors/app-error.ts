import type { Result } from 'neverthrow';

import type { en } from '../i18n/translations/errors';

export type AppErrorCode = keyof typeof en;

interface AppErrorOptions {
  readonly cause?: unknown;
  /** Fills `{{detail}}` in the user's text. */
  readonly detail?: string;
}

/** An expected failure. `code` selects the user's text; `message` is for logs. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly detail?: string;

  constructor(code: AppErrorCode, message: string, options?: AppErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.detail = options?.detail;
  }
}

export type AppResult<T> = Result<T, AppError>;
