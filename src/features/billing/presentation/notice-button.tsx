import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppPressable,
  type PressHandler,
} from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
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
    <AppPressable
      label={`${title}, ${message}`}
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors.fill }]}
    >
      <Icon source={icon} color="textSecondary" />
      <Column flex={1}>
        <AppText variant="footnote" weight="semibold">
          {title}
        </AppText>
        <AppText variant="footnote">{message}</AppText>
      </Column>
      <Icon source={ChevronIcon} size="sm" color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
