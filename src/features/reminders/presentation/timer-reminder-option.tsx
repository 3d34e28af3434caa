import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { PermissionNotice } from './permission-notice';
import { TimerReminderRow } from './timer-reminder-row';

/** Offers the timer reminder below another dialog's buttons, independently of them. */
export function TimerReminderOption(): ReactNode {
  const { colors } = useTheme();
  const isEnabled = useSettingsStore(
    (state) => state.settings.isTimerReminderEnabled
  );

  return (
    <View style={[styles.option, { borderColor: colors.outline }]}>
      <TimerReminderRow />
      {isEnabled && <PermissionNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
