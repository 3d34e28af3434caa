import {
  DarkTheme,
  DefaultTheme,
  router,
  Stack,
  ThemeProvider,
  usePathname,
} from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useRequiredContext } from '@/core/state/use-required-context';
import { useTheme } from '@/core/theme/use-theme';
import { useToastStore } from '@/core/toast/toast-store';
import { useEntitlementSync } from '@/features/billing/presentation/use-entitlement-sync';
import { findActiveWalk } from '@/features/challenges/domain/walk-history';
import { ChallengeStoreContext } from '@/features/challenges/presentation/challenge-store';

const SCREEN_OPTIONS = {
  headerShown: false,
  // Since iOS 26 the default lets a thumb sliding on Arrived swipe back.
  fullScreenGestureEnabled: false,
};

/** Runs once: reports unreadable notes, and reopens a walk that is under way. */
function useLaunchEffects(): void {
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const showToast = useToastStore((state) => state.showToast);
  const pathname = usePathname();

  const handleLaunch = useEffectEvent(() => {
    const { history } = challengeStore.getState();
    if (history.areNotesUnreadable)
      showToast('error', 'errors.notes_unreadable');

    const challenge = findActiveWalk(history)?.challenge;
    if (challenge?.status === 'walking' && pathname === '/')
      router.navigate(`/walk/${challenge.id}`);
  });

  useEffect(() => handleLaunch(), []);
}

export function AppStack(): ReactNode {
  const { colors, isDark } = useTheme();
  useEntitlementSync();
  useLaunchEffects();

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
