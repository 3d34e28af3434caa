import type { Result } from 'neverthrow';

export type CoreErrorCode =
  | 'save_failed'
  | 'storage_full'
  | 'data_unreadable'
  | 'data_too_new'
  | 'command_outdated'
  | 'invalid_input'
  | 'share_failed'
  | 'file_unreadable'
  | 'maps_unavailable';

/** A feature adds its own codes in its `domain/error-codes.ts`. */
export interface ErrorCodesByFeature {
  core: CoreErrorCode;
}

export type AppErrorCode = ErrorCodesByFeature[keyof ErrorCodesByFeature];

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
