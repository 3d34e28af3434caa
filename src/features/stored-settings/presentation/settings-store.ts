import { createStore, type StoreApi } from 'zustand';

import type { AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import { createStoreContext } from '@/core/state/store-context';
import { createTaskQueue } from '@/core/state/task-queue';

import type { Settings, SettingsRepository } from '../domain/settings';

export interface SettingsStore {
  readonly isLoaded: boolean;
  readonly settings: Settings;
  /** Falls back to the defaults if the stored settings are unreadable. */
  readonly loadSettings: () => Promise<void>;
  /** Changes `settings` only after the write succeeds. */
  readonly updateSettings: (
    changes: Partial<Settings>
  ) => Promise<AppResult<void>>;
}

export function createSettingsStore(
  repository: SettingsRepository,
  defaultSettings: Settings
): StoreApi<SettingsStore> {
  const enqueueTask = createTaskQueue();
  let hasReadFailed = false;

  return createStore((set, get) => ({
    isLoaded: false,
    settings: defaultSettings,

    loadSettings: () =>
      enqueueTask(async () => {
        const result = await repository.load();
        hasReadFailed = result.isErr();
        const storedSettings = result.orTee(logError).unwrapOr(null);
        set({
          isLoaded: true,
          settings: { ...defaultSettings, ...storedSettings },
        });
      }),

    updateSettings: (changes) =>
      enqueueTask(async () => {
        // The failure may have been transient, with the stored settings intact.
        const stored = hasReadFailed
          ? (await repository.load()).unwrapOr(null)
          : null;
        const settings = { ...get().settings, ...stored, ...changes };
        const result = await repository.save(settings);
        if (result.isOk()) set({ settings });
        return result;
      }),
  }));
}

export const [SettingsStoreContext, useSettingsStore] =
  createStoreContext<SettingsStore>();
