import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from '@/core/state/use-required-context';
import { SettingsStoreContext } from '@/features/stored-settings/presentation/settings-store';

import { ChallengeStoreContext } from './challenge-store';

/** Longer than any animation, so that the snapshot never delays a frame of one. */
const SNAPSHOT_DELAY_MS = 500;

/** Saves the snapshot after the launch, and after each change of either store. */
export function useSnapshotSync(): void {
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const settingsStore = useRequiredContext(SettingsStoreContext);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function flushSnapshot(): void {
      if (timeoutId === undefined) return;
      clearTimeout(timeoutId);
      timeoutId = undefined;
      void challengeStore
        .getState()
        .saveSnapshot(settingsStore.getState().settings);
    }

    function scheduleSnapshot(): void {
      timeoutId ??= setTimeout(flushSnapshot, SNAPSHOT_DELAY_MS);
    }

    scheduleSnapshot();
    const unsubscribeChallenges = challengeStore.subscribe(scheduleSnapshot);
    const unsubscribeSettings = settingsStore.subscribe(scheduleSnapshot);
    // Android stops timers in the background.
    const subscription = AppState.addEventListener('change', flushSnapshot);

    return () => {
      clearTimeout(timeoutId);
      unsubscribeChallenges();
      unsubscribeSettings();
      subscription.remove();
    };
  }, [challengeStore, settingsStore]);
}
