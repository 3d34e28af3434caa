import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

const BLUR_INTENSITY = 24;

interface BlurPanelProps {
  readonly children: ReactNode;
}

/** A translucent card. Its fill keeps text legible on Android, without blur. */
export function BlurPanel({ children }: BlurPanelProps): ReactNode {
  const { colors, isDark } = useTheme();

  return (
    <View style={styles.shadow}>
      <BlurView
        intensity={BLUR_INTENSITY}
        tint={isDark ? 'dark' : 'light'}
        style={styles.blur}
      >
        <View style={[styles.content, { backgroundColor: colors.panel }]}>
          {children}
        </View>
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: shadows.card },
  blur: { borderRadius: radii.card, overflow: 'hidden' },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
