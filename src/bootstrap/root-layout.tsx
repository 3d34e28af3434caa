import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { logError } from '@/core/errors/log-error';
import { OverlayHost } from '@/core/overlays/overlay-host';
import { TapBlocker } from '@/core/tap-guard/tap-blocker';
import { fontAssets } from '@/core/theme/font-assets';
import { useTheme } from '@/core/theme/use-theme';
import { Toast } from '@/core/toast/toast';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { RecoveryScreen } from '@/features/recovery/presentation/recovery-screen';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { AppStack } from './app-stack';

/** Loads the fonts and the stored data behind the splash screen. */
function useIsAppLoaded(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const loadHistory = useChallengeStore((state) => state.loadHistory);
  const areSettingsLoaded = useSettingsStore((state) => state.isLoaded);
  const isHistoryLoading = useChallengeStore(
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
  const loadState = useChallengeStore((state) => state.loadState);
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
      <TapBlocker />
    </GestureHandlerRootView>
  );
}
