import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

/** The static surface with rounded top corners that holds a screen's content. */
export function ContentSheet({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      style={[styles.sheet, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
