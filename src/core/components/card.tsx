import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
