import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { logError } from '@/core/errors/log-error';
import { OverlayHost } from '@/core/overlays/overlay-host';
import { fontAssets } from '@/core/theme/font-assets';
import { useTheme } from '@/core/theme/use-theme';
import { Toast } from '@/core/toast/toast';
import { useHistoryStore } from '@/features/challenges/presentation/history-store';
import { useSettingsStore } from '@/features/preferences/presentation/settings-store';
import { RecoveryScreen } from '@/features/recovery/presentation/recovery-screen';

import { AppStack } from './app-stack';

/** Loads the fonts and the stored data behind the splash screen. */
function useIsAppLoaded(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const loadHistory = useHistoryStore((state) => state.loadHistory);
  const areSettingsLoaded = useSettingsStore((state) => state.isLoaded);
  const isHistoryLoading = useHistoryStore(
    (state) => state.loadState.status === 'loading'
  );
  // After a font error, text falls back to the system font.
  const isLoaded =
    (areFontsLoaded || fontError !== null) &&
    areSettingsLoaded &&
    !isHistoryLoading;

  useEffect(() => {
    void loadSettings();
    void loadHistory();
  }, [loadSettings, loadHistory]);

  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  return isLoaded;
}

export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const loadState = useHistoryStore((state) => state.loadState);
  const isLoaded = useIsAppLoaded();

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(logError);
  }, [colors.background]);

  if (!isLoaded) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <OverlayHost>
        {loadState.status === 'unreadable' ? (
          <RecoveryScreen error={loadState.error} />
        ) : (
          <AppStack />
        )}
      </OverlayHost>
      <Toast />
    </GestureHandlerRootView>
  );
}
