import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import uuid from 'react-native-uuid';
import type { StoreApi } from 'zustand';

import type { DateTimePicker } from '@/core/date-time/date-time-picker';
import { toAppResult } from '@/core/errors/to-app-result';
import type { DocumentStorage } from '@/core/files/document-storage';
import type { FileService } from '@/core/files/file-service';
import { resolveLanguage } from '@/core/i18n/language';
import { createJsonStorage } from '@/core/storage/json-storage';
import {
  createTapGuardStore,
  type TapGuardStore,
} from '@/core/tap-guard/tap-guard-store';
import { createToastStore, type ToastStore } from '@/core/toast/toast-store';
import { addPhotoCleanup } from '@/features/attachments/data/photo-cleanup';
import type { PhotoService } from '@/features/attachments/domain/photo-service';
import type { Billing } from '@/features/billing/domain/billing';
import { isLineLocked } from '@/features/billing/domain/entitlement-cache';
import {
  type BillingStore,
  createBillingStore,
} from '@/features/billing/presentation/billing-store';
import { createSnapshotFiles } from '@/features/challenges/data/snapshot-files';
import { createChallengeRepository } from '@/features/challenges/data/stored-challenge-repository';
import type { CommandContext } from '@/features/challenges/domain/commands/command';
import {
  type ChallengeStore,
  createChallengeStore,
} from '@/features/challenges/presentation/challenge-store';
import { getLine } from '@/features/rail/domain/line';
import type { NotificationService } from '@/features/reminders/domain/notification-service';
import {
  createReminderStore,
  type ReminderStore,
} from '@/features/reminders/presentation/reminder-store';
import { createSettingsRepository } from '@/features/stored-settings/data/stored-settings-repository';
import { createDefaultSettings } from '@/features/stored-settings/domain/settings';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/features/stored-settings/presentation/settings-store';

/** What differs between the production entry and the dev entry. */
export interface AppServices {
  readonly billing: Billing;
  readonly files: FileService;
  readonly photos: PhotoService;
  readonly documents: DocumentStorage;
  readonly dateTimePicker: DateTimePicker;
  readonly notifications: NotificationService;
}

export interface AppStores {
  readonly tapGuardStore: StoreApi<TapGuardStore>;
  readonly toastStore: StoreApi<ToastStore>;
  readonly settingsStore: StoreApi<SettingsStore>;
  readonly billingStore: StoreApi<BillingStore>;
  readonly challengeStore: StoreApi<ChallengeStore>;
  readonly reminderStore: StoreApi<ReminderStore>;
}

export function createAppStores({
  billing,
  files,
  photos,
  documents,
  notifications,
}: AppServices): AppStores {
  const storage = createJsonStorage(AsyncStorage);
  const snapshotFiles = createSnapshotFiles(documents);
  const deviceLanguage = resolveLanguage(getLocales()[0].languageCode);

  const settingsStore = createSettingsStore(
    createSettingsRepository(storage, async () => {
      const snapshot = await snapshotFiles.readSnapshot().unwrapOr(null);
      return snapshot?.settings ?? null;
    }),
    createDefaultSettings(deviceLanguage)
  );

  function createCommandContext(): CommandContext {
    const now = Date.now();
    const { settings } = settingsStore.getState();
    return {
      now,
      createId: () => uuid.v4(),
      isLineLocked: (lineId) => isLineLocked(getLine(lineId), settings, now),
    };
  }

  async function eraseFiles(): Promise<void> {
    await Promise.all([photos.deleteAllPhotos(), files.deleteCachedFiles()]);
  }

  return {
    tapGuardStore: createTapGuardStore(),
    toastStore: createToastStore(),
    settingsStore,
    billingStore: createBillingStore(billing, settingsStore),
    reminderStore: createReminderStore(notifications),
    challengeStore: createChallengeStore(
      addPhotoCleanup(
        createChallengeRepository(storage, snapshotFiles, createCommandContext),
        photos
      ),
      createCommandContext,
      async () => toAppResult(eraseFiles(), 'photo_erase_failed', 'eraseFiles')
    ),
  };
}
