import type { JsonStorage } from '@/core/storage/json-storage';
import { readCollection, SCHEMA_VERSION } from '@/core/storage/read-collection';

import { type SettingsRepository, SettingsSchema } from '../domain/settings';

const SETTINGS_KEY = 'settings';

export function createSettingsRepository(
  storage: JsonStorage
): SettingsRepository {
  return {
    load: () => readCollection(storage, SETTINGS_KEY, SettingsSchema),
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
