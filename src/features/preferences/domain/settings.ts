import * as v from 'valibot';

import type { AppResult } from '@/core/errors/app-error';
import { type Language, LANGUAGES } from '@/core/i18n/language';
import { TimestampSchema } from '@/core/time/timestamp';

export const SettingsSchema = v.object({
  tutorialDone: v.boolean(),
  language: v.picklist(LANGUAGES),
  keepAwake: v.boolean(),
  entitlementActive: v.boolean(),
  entitlementCheckedAt: v.nullable(TimestampSchema),
  lastBackupAt: v.optional(TimestampSchema),
});

export type Settings = Readonly<v.InferOutput<typeof SettingsSchema>>;

export interface SettingsRepository {
  /** @returns `null` if no settings are stored. */
  load(): Promise<AppResult<Settings | null>>;
  save(settings: Settings): Promise<AppResult<void>>;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    tutorialDone: false,
    language,
    keepAwake: false,
    entitlementActive: false,
    entitlementCheckedAt: null,
  };
}
