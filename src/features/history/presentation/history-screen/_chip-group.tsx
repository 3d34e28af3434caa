import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
// On Android, React Native's ScrollView does not scroll inside a bottom sheet.
import { ScrollView } from 'react-native-gesture-handler';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

const DOT_SIZE = 10;

interface ChipOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly dotColor?: string;
}

interface ChipGroupProps<Value> {
  readonly label: string;
  readonly options: readonly ChipOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A horizontally scrolling row of choices, of which one is selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const { colors } = useTheme();

  function renderChip(option: ChipOption<Value>): ReactNode {
    const isSelected = option.value === value;
    return (
      <AppPressable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        label={option.label}
        onPress={() => onChange(option.value)}
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.text : colors.surface,
            borderColor: colors.outline,
          },
        ]}
      >
        {option.dotColor !== undefined && (
          <View style={[styles.dot, { backgroundColor: option.dotColor }]} />
        )}
        <AppText
          variant="subhead"
          weight="semibold"
          color={isSelected ? 'background' : 'text'}
        >
          {option.label}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {options.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
