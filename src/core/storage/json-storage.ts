import { err } from 'neverthrow';

import { AppError, type AppResult } from '../errors/app-error';
import { toAppResult } from '../errors/to-app-result';

/** Android writes a value over 2 MiB but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

/** On iOS a kill can lose a value that shrinks to 1,024 characters or fewer. */
const MIN_VALUE_LENGTH = 1025;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface JsonStorage {
  /** @returns the stored text, `null` for an absent key, or `data_unreadable`. */
  readText(key: string): Promise<AppResult<string | null>>;
  /** @returns `storage_full` or `save_failed` if nothing was written. */
  writeJson(key: string, json: string): Promise<AppResult<void>>;
}

export function createJsonStorage(storage: KeyValueStorage): JsonStorage {
  // iOS rejects the read of an unreadable value once, and then reads null.
  const rejectedKeys = new Set<string>();

  return {
    async readText(key) {
      const result = await toAppResult(
        storage.getItem(key),
        'data_unreadable',
        `getItem("${key}")`
      );
      if (result.isErr()) {
        rejectedKeys.add(key);
      } else if (result.value === null && rejectedKeys.has(key)) {
        const message = `getItem("${key}") returned null after a rejection`;
        return err(new AppError('data_unreadable', message));
      }
      return result;
    },

    async writeJson(key, json) {
      const text = json.padEnd(MIN_VALUE_LENGTH);
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount > MAX_VALUE_BYTES) {
        const message = `"${key}" has ${byteCount} bytes (limit ${MAX_VALUE_BYTES})`;
        return err(new AppError('storage_full', message));
      }
      return toAppResult(
        storage.setItem(key, text),
        'save_failed',
        `setItem("${key}")`
      );
    },
  };
}
