import * as v from 'valibot';

import type { JsonStorage } from '@/core/storage/json-storage';
import { readCollection, SCHEMA_VERSION } from '@/core/storage/read-collection';

import {
  selectValidSettings,
  type SettingsRepository,
} from '../domain/settings';

const SETTINGS_KEY = 'settings';

export function createSettingsRepository(
  storage: JsonStorage
): SettingsRepository {
  return {
    load: async () =>
      (await readCollection(storage, SETTINGS_KEY, v.looseObject({}))).map(
        (fields) => fields && selectValidSettings(fields)
      ),
    save: (settings) =>
      storage.writeJson(
        SETTINGS_KEY,
        JSON.stringify({
          schemaVersion: SCHEMA_VERSION,
          ...settings,
        })
      ),
  };
}
