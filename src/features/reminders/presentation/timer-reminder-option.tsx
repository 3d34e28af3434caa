import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/core/components/divider';
import { Column } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { PermissionNotice } from './permission-notice';
import { TimerReminderRow } from './timer-reminder-row';

/** Offers the timer reminder below another dialog's buttons, independently of them. */
export function TimerReminderOption(): ReactNode {
  const isEnabled = useSettingsStore(
    (state) => state.settings.isTimerReminderEnabled
  );

  return (
    <Column gap="xs" style={styles.option}>
      <Divider />
      <TimerReminderRow />
      {isEnabled && <PermissionNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { marginTop: spacing.sm, marginBottom: -spacing.sm },
});
