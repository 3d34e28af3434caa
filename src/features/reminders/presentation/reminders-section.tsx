import BellIcon from 'lucide-static/icons/bell.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { formatClockTime } from '@/core/format/dates';
import { useToday } from '@/core/time/use-today';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { getTriggerMs } from '../domain/plan-notifications';
import { PermissionNotice } from './permission-notice';
import { TimerReminderRow } from './timer-reminder-row';
import { WalkReminderSheet } from './walk-reminder-sheet';
import { formatWeekdays } from './weekdays';

/** The section of Settings with both reminders. */
export function RemindersSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const {
    isTimerReminderEnabled,
    isWalkReminderEnabled,
    walkReminderWeekdays,
    walkReminderMinuteOfDay,
  } = useSettingsStore((state) => state.settings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const walkHint = isWalkReminderEnabled
    ? t('reminders.walk.summary', {
        days: formatWeekdays(walkReminderWeekdays, t),
        time: formatClockTime(getTriggerMs(today, walkReminderMinuteOfDay)),
      })
    : t('reminders.walk.off');

  return (
    <ListSection title={t('reminders.title')}>
      <TimerReminderRow />
      <ListRow
        icon={BellIcon}
        label={t('reminders.walk.label')}
        hint={walkHint}
        onPress={() => setIsSheetOpen(true)}
      />
      {(isTimerReminderEnabled || isWalkReminderEnabled) && (
        <PermissionNotice />
      )}
      {isSheetOpen && (
        <WalkReminderSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </ListSection>
  );
}
