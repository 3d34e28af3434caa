import type { Result } from 'neverthrow';

/** Each code has a message under `errors` in the translations. */
export type AppErrorCode =
  | 'save_failed'
  | 'storage_full'
  | 'data_unreadable'
  | 'data_too_new'
  | 'notes_unreadable'
  | 'command_outdated'
  | 'invalid_input'
  | 'line_locked'
  | 'store_unavailable'
  | 'share_failed'
  | 'file_unreadable'
  | 'link_failed'
  | 'maps_unavailable';

/** An expected failure. `code` selects the user's text; `message` is for logs. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
  }
}

export type AppResult<T> = Result<T, AppError>;
