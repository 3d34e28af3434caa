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
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';

interface AnswerRowProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly hint: string;
  readonly onPress: PressHandler;
}

export function AnswerRow({
  icon,
  label,
  hint,
  onPress,
}: AnswerRowProps): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();

  return (
    <AppPressable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.row,
        isShort && styles.shortRow,
        { backgroundColor: colors.fill },
      ]}
    >
      <Icon source={icon} />
      <Column flex={1}>
        <AppText variant={isShort ? 'subhead' : 'body'} weight="semibold">
          {label}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      </Column>
      <Icon source={ChevronIcon} size="sm" color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  shortRow: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
