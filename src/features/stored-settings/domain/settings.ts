import * as v from 'valibot';

import type { AppResult } from '@/core/errors/app-error';
import { type Language, LANGUAGES } from '@/core/i18n/language';
import { TimestampSchema } from '@/core/time/timestamp';

const MINUTES_PER_DAY = 24 * 60;

function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const SettingsSchema = v.object({
  tutorialDone: v.boolean(),
  language: v.picklist(LANGUAGES),
  keepAwake: v.boolean(),
  entitlementActive: v.boolean(),
  entitlementCheckedAt: v.nullable(TimestampSchema),
  /** The store's last response included the subscription. */
  hasSubscription: v.boolean(),
  /** When the store first reported a payment that has not completed. */
  paymentPendingSince: v.nullable(TimestampSchema),
  lastBackupAt: v.optional(TimestampSchema),
  hasOfferedOneStation: v.boolean(),
  weeklyGoalDays: v.nullable(createRangeSchema(1, 7)),
  isTimerReminderEnabled: v.boolean(),
  hasOfferedTimerReminder: v.boolean(),
  isWalkReminderEnabled: v.boolean(),
  /** ISO weekdays: 1 is Monday, and 7 is Sunday. */
  walkReminderWeekdays: v.array(createRangeSchema(1, 7)),
  /** Minutes after midnight in Japan. */
  walkReminderMinuteOfDay: createRangeSchema(0, MINUTES_PER_DAY - 1),
  /** The leg for which the camera or the photo picker is open. */
  pendingPhotoRecordId: v.nullable(v.string()),
});

export type Settings = Readonly<v.InferOutput<typeof SettingsSchema>>;

export interface SettingsRepository {
  /** @returns the stored fields that are valid. */
  load(): Promise<AppResult<Partial<Settings>>>;
  save(settings: Settings): Promise<AppResult<void>>;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    tutorialDone: false,
    language,
    keepAwake: false,
    entitlementActive: false,
    entitlementCheckedAt: null,
    hasSubscription: false,
    paymentPendingSince: null,
    hasOfferedOneStation: false,
    weeklyGoalDays: null,
    isTimerReminderEnabled: false,
    hasOfferedTimerReminder: false,
    isWalkReminderEnabled: false,
    walkReminderWeekdays: [1, 2, 3, 4, 5],
    walkReminderMinuteOfDay: 18 * 60,
    pendingPhotoRecordId: null,
  };
}

/** Keeps each valid field of `fields`, so that an invalid one resets alone. */
export function selectValidSettings(
  fields: Readonly<Record<string, unknown>>
): Partial<Settings> {
  const validEntries = Object.entries(SettingsSchema.entries)
    .filter(([name, schema]) => name in fields && v.is(schema, fields[name]))
    .map(([name]) => [name, fields[name]]);
  return Object.fromEntries(validEntries);
}
