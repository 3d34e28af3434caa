// The launch sequence, in order: `showSplashScreen`, `useLoadApp`, and then
// `useOpenApp` once the history is readable.
import { useFonts } from 'expo-font';
import { router, usePathname } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useEffectEvent } from 'react';

import { logError } from '@/core/errors/log-error';
import { useRequiredContext } from '@/core/state/use-required-context';
import { fontAssets } from '@/core/theme/font-assets';
import { usePendingPhoto } from '@/features/attachments/presentation/use-pending-photo';
import { useEntitlementSync } from '@/features/billing/presentation/use-entitlement-sync';
import { canUndoArrival } from '@/features/challenges/domain/undo-window';
import {
  ChallengeStoreContext,
  useChallengeStore,
} from '@/features/challenges/presentation/challenge-store';
import { useSnapshotSync } from '@/features/challenges/presentation/use-snapshot-sync';
import { useReminderSync } from '@/features/reminders/presentation/use-reminder-sync';
import { useReminderTaps } from '@/features/reminders/presentation/use-reminder-taps';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

export function showSplashScreen(): void {
  preventAutoHideAsync().catch(logError);
}

/** Loads the fonts and the stored data, and then hides the splash screen. */
export function useLoadApp(): { isLoaded: boolean } {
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
    if (isLoaded) hide();
  }, [isLoaded]);

  return { isLoaded };
}

/** Reopens a running timer, or a completion that can still be undone. */
function useReopenActiveWalk(): void {
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const pathname = usePathname();

  const handleLaunch = useEffectEvent(() => {
    const challenges = challengeStore
      .getState()
      .history.walks.map((walk) => walk.challenge);
    const challenge =
      challenges.find(({ status }) => status === 'walking') ??
      challenges.find(
        (item) =>
          item.status === 'completed' && canUndoArrival(item, Date.now())
      );
    if (challenge && pathname === '/') router.navigate(`/walk/${challenge.id}`);
  });

  useEffect(() => handleLaunch(), []);
}

/** Starts the work that follows each change, and opens the first screen. */
export function useOpenApp(): void {
  useSnapshotSync();
  useEntitlementSync();
  useReminderSync();
  usePendingPhoto();
  useReopenActiveWalk();
  useReminderTaps();
}
