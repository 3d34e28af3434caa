import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useRequiredContext } from '@/core/state/use-required-context';
import { ChallengeStoreContext } from '@/features/challenges/presentation/challenge-store';
import { SettingsStoreContext } from '@/features/stored-settings/presentation/settings-store';

import { planNotifications } from '../domain/plan-notifications';
import { buildNotification } from './build-notification';
import { useReminderStore } from './reminder-store';

/** Keeps the work out of the first frames of a launch or an arrival. */
const RECONCILE_DELAY_MS = 500;

/**
 * Reconciles the system schedule after the launch, each change of the history or
 * the settings, each permission request, and each return to the foreground.
 */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const settingsStore = useRequiredContext(SettingsStoreContext);
  const replaceSchedule = useReminderStore((state) => state.replaceSchedule);
  const requestCount = useReminderStore((state) => state.requestCount);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function reconcileSchedule(): void {
      clearTimeout(timeoutId);
      timeoutId = undefined;
      const notifications = planNotifications(
        challengeStore.getState().history,
        settingsStore.getState().settings,
        Date.now()
      ).map((reminder) => buildNotification(reminder, t));
      void replaceSchedule(notifications, t('reminders.title'));
    }

    function handleChange(): void {
      // Android stops timers in the background.
      if (AppState.currentState === 'background') reconcileSchedule();
      else timeoutId ??= setTimeout(reconcileSchedule, RECONCILE_DELAY_MS);
    }

    handleChange();
    const unsubscribeHistory = challengeStore.subscribe((state, previous) => {
      if (state.history !== previous.history) handleChange();
    });
    const unsubscribeSettings = settingsStore.subscribe(handleChange);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' || timeoutId !== undefined) reconcileSchedule();
    });

    return () => {
      clearTimeout(timeoutId);
      unsubscribeHistory();
      unsubscribeSettings();
      subscription.remove();
    };
  }, [challengeStore, settingsStore, replaceSchedule, requestCount, t]);
}
