import {
  planCommit,
  serializeState,
} from '@/features/challenges/data/plan-commit';
import { createReplacementState } from '@/features/challenges/data/stored-state';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';
import { serializeSettings } from '@/features/stored-settings/data/stored-settings-repository';
import {
  createDefaultSettings,
  type Settings,
} from '@/features/stored-settings/domain/settings';

/** Returns the stored text of each key. The tutorial is done unless `settings` says otherwise. */
export function buildStorageEntries(
  history: WalkHistory,
  settings: Partial<Settings> = {}
): Record<string, string> {
  const { nextState } = planCommit(createReplacementState([]), history);
  return {
    ...serializeState(nextState),
    settings: serializeSettings({
      ...createDefaultSettings('en'),
      tutorialDone: true,
      ...settings,
    }),
  };
}
