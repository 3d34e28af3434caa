import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { type Line, LINES } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface LineFilterProps {
  /** `null` selects all lines. */
  readonly selectedLine: Line | null;
  readonly onSelect: (line: Line | null) => void;
}

export function LineFilter({
  selectedLine,
  onSelect,
}: LineFilterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getShortLineName } = useRailNames();

  function renderChip(line: Line | null): ReactNode {
    const isSelected = line === selectedLine;
    const label = line ? getShortLineName(line) : t('history.allLines');
    return (
      <AppPressable
        key={label}
        role="radio"
        aria-checked={isSelected}
        label={label}
        onPress={() => onSelect(line)}
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.text : colors.surface },
        ]}
      >
        {line && (
          <View style={[styles.dot, { backgroundColor: line.colorHex }]} />
        )}
        <AppText
          variant="subhead"
          weight="semibold"
          color={isSelected ? 'background' : 'text'}
        >
          {label}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('history.filter')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {[null, ...LINES].map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
