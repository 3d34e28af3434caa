import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import uuid from 'react-native-uuid';
import type { StoreApi } from 'zustand';

import type { FileService } from '@/core/files/file-service';
import { toLanguage } from '@/core/i18n/language';
import { createJsonStorage } from '@/core/storage/json-storage';
import { createToastStore, type ToastStore } from '@/core/toast/toast-store';
import type { Billing } from '@/features/billing/domain/billing';
import { isLineLocked } from '@/features/billing/domain/entitlement-cache';
import {
  type BillingStore,
  createBillingStore,
} from '@/features/billing/presentation/billing-store';
import { createHistoryRepository } from '@/features/challenges/data/stored-history-repository';
import {
  createHistoryStore,
  type HistoryStore,
} from '@/features/challenges/presentation/history-store';
import { createSettingsRepository } from '@/features/preferences/data/stored-settings-repository';
import { createDefaultSettings } from '@/features/preferences/domain/settings';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/features/preferences/presentation/settings-store';
import { getLine } from '@/features/rail/domain/line';
import {
  createRecoveryStore,
  type RecoveryStore,
} from '@/features/recovery/presentation/recovery-store';

/** What differs between the production entry and the dev entry. */
export interface AppServices {
  readonly billing: Billing;
  readonly files: FileService;
}

export interface AppStores {
  readonly toastStore: StoreApi<ToastStore>;
  readonly settingsStore: StoreApi<SettingsStore>;
  readonly billingStore: StoreApi<BillingStore>;
  readonly historyStore: StoreApi<HistoryStore>;
  readonly recoveryStore: StoreApi<RecoveryStore>;
}

export function createAppStores(billing: Billing): AppStores {
  const storage = createJsonStorage(AsyncStorage);
  const historyRepository = createHistoryRepository(storage);
  const deviceLanguage = toLanguage(getLocales()[0].languageCode);

  const settingsStore = createSettingsStore(
    createSettingsRepository(storage),
    createDefaultSettings(deviceLanguage)
  );

  const billingStore = createBillingStore(billing, ({ active, checkedAt }) =>
    settingsStore.getState().updateSettings({
      entitlementActive: active,
      entitlementCheckedAt: checkedAt,
    })
  );

  const historyStore = createHistoryStore(historyRepository, () => {
    const now = Date.now();
    const { settings } = settingsStore.getState();
    return {
      now,
      createId: () => uuid.v4(),
      isLineLocked: (lineId) => isLineLocked(getLine(lineId), settings, now),
    };
  });

  return {
    toastStore: createToastStore(),
    settingsStore,
    billingStore,
    historyStore,
    recoveryStore: createRecoveryStore(
      historyRepository,
      historyStore.getState().loadHistory
    ),
  };
}
