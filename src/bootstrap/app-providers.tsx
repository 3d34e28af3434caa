import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DateTimePickerContext } from '@/core/date-time/date-time-picker';
import { FileServiceContext } from '@/core/files/file-service';
import { TapGuardStoreContext } from '@/core/tap-guard/tap-guard-store';
import { TextScaleContext } from '@/core/theme/text-scale';
import { darkTheme, lightTheme, ThemeContext } from '@/core/theme/use-theme';
import { ToastStoreContext } from '@/core/toast/toast-store';
import { PhotoServiceContext } from '@/features/attachments/presentation/photo-service-context';
import { BillingStoreContext } from '@/features/billing/presentation/billing-store';
import { ChallengeStoreContext } from '@/features/challenges/presentation/challenge-store';
import { ReminderStoreContext } from '@/features/reminders/presentation/reminder-store';
import {
  SettingsStoreContext,
  useSettingsStore,
} from '@/features/stored-settings/presentation/settings-store';

import { type AppServices, createAppStores } from './create-app-stores';
import { createI18n } from './create-i18n';

interface AppProvidersProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

function AppearanceProviders({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { fontScale } = useWindowDimensions();
  const language = useSettingsStore((state) => state.settings.language);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <ThemeContext value={theme}>
      <TextScaleContext value={fontScale}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </TextScaleContext>
    </ThemeContext>
  );
}

function ServiceProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <FileServiceContext value={services.files}>
      <PhotoServiceContext value={services.photos}>
        <DateTimePickerContext value={services.dateTimePicker}>
          {children}
        </DateTimePickerContext>
      </PhotoServiceContext>
    </FileServiceContext>
  );
}

function StoreProviders({ services, children }: AppProvidersProps): ReactNode {
  const [stores] = useState(() => createAppStores(services));

  return (
    <TapGuardStoreContext value={stores.tapGuardStore}>
      <ToastStoreContext value={stores.toastStore}>
        <SettingsStoreContext value={stores.settingsStore}>
          <BillingStoreContext value={stores.billingStore}>
            <ChallengeStoreContext value={stores.challengeStore}>
              <ReminderStoreContext value={stores.reminderStore}>
                {children}
              </ReminderStoreContext>
            </ChallengeStoreContext>
          </BillingStoreContext>
        </SettingsStoreContext>
      </ToastStoreContext>
    </TapGuardStoreContext>
  );
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <ServiceProviders services={services}>
      <StoreProviders services={services}>
        <AppearanceProviders>{children}</AppearanceProviders>
      </StoreProviders>
    </ServiceProviders>
  );
}
