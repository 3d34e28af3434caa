import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PressHandler } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { ChevronRow } from '@/core/components/chevron-row';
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
    <ChevronRow
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      leading={<Icon source={icon} />}
      style={[
        styles.row,
        isShort && styles.shortRow,
        { backgroundColor: colors.fill },
      ]}
    >
      <AppText variant={isShort ? 'subhead' : 'body'} weight="semibold">
        {label}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {hint}
      </AppText>
    </ChevronRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  shortRow: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
