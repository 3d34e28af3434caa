import { router } from 'expo-router';
import { useEffect } from 'react';

import { navigateHome } from '@/core/navigation/navigate';
import { useRequiredContext } from '@/core/state/use-required-context';
import { ChallengeStoreContext } from '@/features/challenges/presentation/challenge-store';

import { getReminderPath } from '../domain/reminder-path';
import { useReminderStore } from './reminder-store';

/** Opens the screen of each tapped reminder. The history must be loaded. */
export function useReminderTaps(): void {
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const subscribeToTaps = useReminderStore((state) => state.subscribeToTaps);

  useEffect(
    () =>
      subscribeToTaps((kind) => {
        const { history } = challengeStore.getState();
        const path = getReminderPath(kind, history, Date.now());
        if (path === '/') navigateHome();
        else router.navigate(path);
      }),
    [challengeStore, subscribeToTaps]
  );
}
