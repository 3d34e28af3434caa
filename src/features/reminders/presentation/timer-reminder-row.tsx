import TimerIcon from 'lucide-static/icons/timer.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppSwitch } from '@/core/components/app-switch';
import { ListRow } from '@/core/components/list-row';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { useEnableReminder } from './use-enable-reminder';

export function TimerReminderRow(): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useSettingsStore(
    (state) => state.settings.isTimerReminderEnabled
  );
  const updateSettings = useUpdateSettings();
  const enableReminder = useEnableReminder();

  function handleChange(shouldEnable: boolean): Promise<boolean> {
    return shouldEnable
      ? enableReminder({
          isTimerReminderEnabled: true,
          hasOfferedTimerReminder: true,
        })
      : updateSettings({ isTimerReminderEnabled: false });
  }

  return (
    <ListRow
      icon={TimerIcon}
      label={t('reminders.timer.label')}
      hint={t('reminders.timer.hint')}
      accessory={
        <AppSwitch
          label={t('reminders.timer.label')}
          value={isEnabled}
          onChange={handleChange}
        />
      }
    />
  );
}
