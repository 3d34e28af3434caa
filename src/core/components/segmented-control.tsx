import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/use-theme';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Row } from './flex';

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
  }[];
  readonly value: Value;
  readonly onChange: (value: Value) => unknown;
}

/** A row of two to four choices, of which one is selected. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.card,
  };

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="footnote"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxScale={FIXED_AREA_TEXT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control + spacing.xs,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
