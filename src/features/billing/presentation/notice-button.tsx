import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PressHandler } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { ChevronRow } from '@/core/components/chevron-row';
import { Icon, type IconSource } from '@/core/components/icon';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

interface NoticeButtonProps {
  readonly icon: IconSource;
  readonly title: string;
  readonly message: string;
  readonly onPress: PressHandler;
}

/** A notice that opens the screen on which it is resolved. */
export function NoticeButton({
  icon,
  title,
  message,
  onPress,
}: NoticeButtonProps): ReactNode {
  const { colors } = useTheme();

  return (
    <ChevronRow
      label={`${title}, ${message}`}
      leading={<Icon source={icon} color="textSecondary" />}
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors.fill }]}
    >
      <AppText variant="footnote" weight="semibold">
        {title}
      </AppText>
      <AppText variant="footnote">{message}</AppText>
    </ChevronRow>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
