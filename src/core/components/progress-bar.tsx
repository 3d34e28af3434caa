import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

const BAR_HEIGHT = 5;

interface ProgressBarProps {
  readonly fraction: number;
  readonly color: string;
}

/** Decorative: the caller also shows the progress as text. */
export function ProgressBar({ fraction, color }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(fraction, 1) * 100;

  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: radii.pill, overflow: 'hidden' },
});
