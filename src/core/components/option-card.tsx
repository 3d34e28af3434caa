import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppPressable } from './app-pressable';

const BORDER_WIDTH = 2;

interface OptionCardProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** One outlined choice of a radio group. */
export function OptionCard({
  label,
  isSelected,
  onSelect,
  style,
  children,
}: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const stateColors = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.fill, backgroundColor: colors.surface };

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onSelect}
      style={[styles.card, stateColors, style]}
    >
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
  },
});
