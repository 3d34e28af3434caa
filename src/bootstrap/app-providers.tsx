import { type ReactNode, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { FileServiceContext } from '@/core/files/file-service';
import { createI18n } from '@/core/i18n/create-i18n';
import { darkTheme, lightTheme, ThemeContext } from '@/core/theme/use-theme';
import { ToastStoreContext } from '@/core/toast/toast-store';
import { BillingStoreContext } from '@/features/billing/presentation/billing-store';
import { HistoryStoreContext } from '@/features/challenges/presentation/history-store';
import { SettingsStoreContext } from '@/features/preferences/presentation/settings-store';
import { RecoveryStoreContext } from '@/features/recovery/presentation/recovery-store';

import { type AppServices, createAppStores } from './create-app-stores';

interface AppProvidersProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const [stores] = useState(() => createAppStores(services.billing));
  const language = useStore(
    stores.settingsStore,
    (state) => state.settings.language
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>
        <FileServiceContext value={services.files}>
          <ToastStoreContext value={stores.toastStore}>
            <SettingsStoreContext value={stores.settingsStore}>
              <BillingStoreContext value={stores.billingStore}>
                <HistoryStoreContext value={stores.historyStore}>
                  <RecoveryStoreContext value={stores.recoveryStore}>
                    {children}
                  </RecoveryStoreContext>
                </HistoryStoreContext>
              </BillingStoreContext>
            </SettingsStoreContext>
          </ToastStoreContext>
        </FileServiceContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
