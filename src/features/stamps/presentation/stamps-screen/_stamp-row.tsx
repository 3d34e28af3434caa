import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import { findSealVisit } from '@/features/challenges/domain/earned-stamps';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { getLine, listStops, type Stop } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import type { StopStamp } from '@/features/stations/domain/stop-stamp';
import { StampSlot } from '@/features/stations/presentation/stamp-slot';
import { useEarnedLabel } from '@/features/stations/presentation/use-earned-label';

import { SealSlot } from './_seal-slot';

const COLUMN_COUNT = 3;

interface StampButtonProps extends StopStamp {
  readonly size: number;
  readonly onSelect: (stop: Stop) => void;
}

interface StampRowProps {
  readonly totals: LineTotals;
  readonly rowIndex: number;
  readonly onSelect: (stop: Stop) => void;
}

/** The line's seal takes the cell after its last station. */
export function countStampRows(totals: LineTotals): number {
  return Math.ceil(
    (getLine(totals.lineId).stationIds.length + 1) / COLUMN_COUNT
  );
}

function StampButton({ onSelect, ...slotProps }: StampButtonProps): ReactNode {
  const { stop, firstVisit } = slotProps;
  const name = `${stop.code} ${useRailNames().getStationName(stop.station.id)}`;

  return (
    <AppPressable
      label={useEarnedLabel(name, firstVisit)}
      onPress={() => onSelect(stop)}
    >
      <StampSlot stamp={slotProps} size={slotProps.size} />
    </AppPressable>
  );
}

export function StampRow({
  totals,
  rowIndex,
  onSelect,
}: StampRowProps): ReactNode {
  const { width } = useWindowDimensions();
  const size =
    (width - 2 * spacing.lg - (COLUMN_COUNT - 1) * spacing.md) / COLUMN_COUNT;
  const line = getLine(totals.lineId);
  const stops = listStops(line).slice(
    rowIndex * COLUMN_COUNT,
    (rowIndex + 1) * COLUMN_COUNT
  );

  return (
    <Row gap="md" style={styles.row}>
      {stops.map((stop, columnIndex) => (
        <StampButton
          key={columnIndex}
          stop={stop}
          firstVisit={totals.firstVisits.get(stop.station.id)}
          size={size}
          onSelect={onSelect}
        />
      ))}
      {stops.length < COLUMN_COUNT && (
        <SealSlot line={line} sealVisit={findSealVisit([totals])} size={size} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
