import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode } from 'react';

import { useTheme } from '@/core/theme/use-theme';

import { useOpenApp } from './launch';

const SCREEN_OPTIONS = {
  headerShown: false,
  // Since iOS 26 the default lets a thumb sliding on Arrived swipe back.
  fullScreenGestureEnabled: false,
};

export function AppStack(): ReactNode {
  const { colors, isDark } = useTheme();
  useOpenApp();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="index" />
        <Stack.Screen
          name="tutorial"
          options={{ animation: 'fade', gestureEnabled: false }}
        />
      </Stack>
    </ThemeProvider>
  );
}
