import { SCHEMA_VERSION } from '@/core/storage/read-collection';
import {
  serializeChallenges,
  serializeNotes,
  serializeRecords,
} from '@/features/challenges/data/stored-format';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';
import {
  createDefaultSettings,
  type Settings,
} from '@/features/stored-settings/domain/settings';

/** Returns the stored text of each key. The tutorial is done unless `settings` says otherwise. */
export function buildStorageEntries(
  history: WalkHistory,
  settings: Partial<Settings> = {}
): Record<string, string> {
  return {
    challenges: serializeChallenges(history),
    segmentRecords: serializeRecords(history),
    arrivalNotes: serializeNotes(history),
    settings: JSON.stringify({
      schemaVersion: SCHEMA_VERSION,
      ...createDefaultSettings('en'),
      tutorialDone: true,
      ...settings,
    }),
  };
}
