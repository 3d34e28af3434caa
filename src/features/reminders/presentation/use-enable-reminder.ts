import { useTranslation } from 'react-i18next';

import { useToastStore } from '@/core/toast/toast-store';
import type { Settings } from '@/features/stored-settings/domain/settings';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { useReminderStore } from './reminder-store';

/**
 * The returned function asks for the permission, saves `changes`, and resolves to
 * whether it saved. A denial does not stop the save, so that the reminder starts
 * as soon as the permission is granted.
 */
export function useEnableReminder(): (
  changes: Partial<Settings>
) => Promise<boolean> {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const showError = useToastStore((state) => state.showError);
  const requestPermission = useReminderStore(
    (state) => state.requestPermission
  );

  return async (changes) => {
    const [permissionResult, isSaved] = await Promise.all([
      requestPermission(t('reminders.title')),
      updateSettings(changes),
    ]);
    permissionResult.orTee(showError);
    return isSaved;
  };
}
