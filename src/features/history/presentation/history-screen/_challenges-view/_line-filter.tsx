import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeferredItems } from '@/core/state/use-deferred-items';
import { spacing } from '@/core/theme/tokens';
import type { Line } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { ChipGroup } from '../_chip-group';

/** With All lines, these chips fill the widest screen. */
const FIRST_FRAME_LINE_COUNT = 4;

interface LineFilterProps {
  readonly lines: readonly Line[];
  /** `null` selects all lines. */
  readonly selectedLine: Line | null;
  readonly onSelect: (line: Line | null) => void;
}

export function LineFilter({
  lines,
  selectedLine,
  onSelect,
}: LineFilterProps): ReactNode {
  const { t } = useTranslation();
  const { getShortLineName } = useRailNames();
  const visibleLines = useDeferredItems(lines, FIRST_FRAME_LINE_COUNT);
  const lineOptions = visibleLines.map((line) => ({
    value: line,
    label: getShortLineName(line),
    dotColor: line.colorHex,
  }));

  return (
    <View style={styles.filter}>
      <ChipGroup
        label={t('history.filter')}
        options={[
          { value: null, label: t('history.allLines') },
          ...lineOptions,
        ]}
        value={selectedLine}
        onChange={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
