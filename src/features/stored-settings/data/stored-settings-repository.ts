import { err, ok } from 'neverthrow';
import * as v from 'valibot';

import { parseJson, parseTruncatedJson } from '@/core/json/parse-json';
import type { JsonStorage } from '@/core/storage/json-storage';

import {
  selectValidSettings,
  type Settings,
  type SettingsRepository,
} from '../domain/settings';

const SETTINGS_KEY = 'settings';

/** A field that is absent takes its default, so adding one needs no new version. */
const SCHEMA_VERSION = 1;

const FieldsSchema = v.fallback(v.looseObject({}), {});

function parseSettings(text: string | null): Partial<Settings> {
  const json = parseTruncatedJson(text ?? '').unwrapOr(null);
  return selectValidSettings(v.parse(FieldsSchema, json));
}

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...settings });
}

/** @param readSnapshotText - used if the key is absent, rejected or not JSON. */
export function createSettingsRepository(
  storage: JsonStorage,
  readSnapshotText: () => Promise<string | null>
): SettingsRepository {
  return {
    async load() {
      const result = await storage.readText(SETTINGS_KEY);
      const text = result.unwrapOr(null);
      if (text !== null && parseJson(text).isOk())
        return ok(parseSettings(text));

      const snapshotText = await readSnapshotText();
      if (result.isErr() && snapshotText === null) return err(result.error);
      return ok({ ...parseSettings(snapshotText), ...parseSettings(text) });
    },

    save: (settings) =>
      storage.writeJson(SETTINGS_KEY, serializeSettings(settings)),
  };
}
