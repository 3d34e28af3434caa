import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';

const TONES = {
  neutral: { background: 'fill', foreground: 'text' },
  strong: { background: 'text', foreground: 'surface' },
  success: { background: 'primaryTint', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'surface' },
} as const;

interface PillLabelProps {
  readonly text: string;
  readonly tone?: keyof typeof TONES;
}

/** A short, static status in a pill. */
export function PillLabel({
  text,
  tone = 'neutral',
}: PillLabelProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <AppText
        variant="caption"
        weight="semibold"
        color={foreground}
        maxScale={FIXED_AREA_TEXT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
