import { err, ok } from 'neverthrow';
import * as v from 'valibot';

import { AppError, type AppResult } from '../errors/app-error';
import { parseJson } from '../json/parse-json';
import type { JsonStorage } from './json-storage';

export const SCHEMA_VERSION = 1;

const NewerVersionSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
});

/**
 * Reads and validates the collection stored under `key`.
 *
 * @returns `null` for an absent key, or `data_unreadable` or `data_too_new`.
 */
export async function readCollection<Output>(
  storage: JsonStorage,
  key: string,
  schema: v.GenericSchema<unknown, Output>
): Promise<AppResult<Output | null>> {
  const text = await storage.readText(key);
  if (text.isErr()) return err(text.error);
  if (text.value === null) return ok(null);

  const json = parseJson(text.value);
  if (json.isErr()) {
    const message = `"${key}" is not valid JSON`;
    return err(new AppError('data_unreadable', message, { cause: json.error }));
  }

  if (v.is(NewerVersionSchema, json.value)) {
    const message = `"${key}" has schemaVersion ${json.value.schemaVersion} (supported ${SCHEMA_VERSION})`;
    return err(new AppError('data_too_new', message));
  }

  const parsed = v.safeParse(schema, json.value, { abortEarly: true });
  if (!parsed.success) {
    const message = `"${key}" is invalid: ${v.summarize(parsed.issues)}`;
    return err(new AppError('data_unreadable', message));
  }
  return ok(parsed.output);
}
