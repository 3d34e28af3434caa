import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ContentSheet } from '@/core/components/content-sheet';
import { radii, spacing } from '@/core/theme/tokens';
import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import { useTheme } from '@/core/theme/use-theme';
import { getLineTotals } from '@/features/challenges/domain/line-totals';
import type { Walk } from '@/features/challenges/domain/walk';
import { type Line, listStops, type Stop } from '@/features/rail/domain/line';
import { getStopStamp } from '@/features/stations/domain/stop-stamp';

import { useColumnCount, useColumnWidth } from '../grid-layout';
import { StampButton } from '../stamp-button';
import { SealSummary } from './_seal-summary';

/** The rows of the first frame. The list adds the others in batches. */
const INITIAL_ROW_COUNT = 4;

interface StampGridProps {
  readonly line: Line;
  readonly walks: readonly Walk[];
  readonly onSelect: (stop: Stop) => void;
}

export const StampGrid = memo(function StampGrid({
  line,
  walks,
  onSelect,
}: StampGridProps): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  const paddingBottom = useBottomPadding();
  const columnCount = useColumnCount();
  const size = useColumnWidth(columnCount, spacing.md);

  function renderStamp({ item }: { item: Stop }): ReactElement {
    return (
      <StampButton
        stamp={getStopStamp(walks, item)}
        size={size}
        hasCaption
        onSelect={onSelect}
      />
    );
  }

  return (
    <FlatList
      // A mounted FlatList cannot change `numColumns`.
      key={columnCount}
      numColumns={columnCount}
      data={listStops(line)}
      keyExtractor={(stop) => stop.code}
      renderItem={renderStamp}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      bounces={false}
      contentContainerStyle={styles.fill}
      columnWrapperStyle={[styles.row, { backgroundColor }]}
      ListHeaderComponent={
        <>
          <SealSummary totals={getLineTotals(walks, line.id)} />
          <ContentSheet style={styles.sheetTop} />
        </>
      }
      ListFooterComponent={<View />}
      ListFooterComponentStyle={[
        styles.fill,
        { backgroundColor, paddingBottom },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  sheetTop: { height: radii.sheet, padding: 0 },
  row: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
