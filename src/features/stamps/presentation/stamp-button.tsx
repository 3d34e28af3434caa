import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';
import type { Stop } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import type { StopStamp } from '@/features/stations/domain/stop-stamp';
import { StampSlot } from '@/features/stations/presentation/stamp-slot';
import { useEarnedLabel } from '@/features/stations/presentation/use-earned-label';

import { GRID_TEXT_SCALE } from './grid-layout';

interface StampButtonProps {
  readonly stamp: StopStamp;
  readonly size: number;
  /** Shows the station's name below the stamp. */
  readonly hasCaption?: boolean;
  readonly onSelect: (stop: Stop) => void;
}

export function StampButton({
  stamp,
  size,
  hasCaption = false,
  onSelect,
}: StampButtonProps): ReactNode {
  const { stop, firstVisit } = stamp;
  const name = useRailNames().getStationName(stop.station.id);

  return (
    <AppPressable
      label={useEarnedLabel(`${stop.code} ${name}`, firstVisit)}
      onPress={() => onSelect(stop)}
      style={{ width: size, gap: spacing.xs }}
    >
      <StampSlot stamp={stamp} size={size} />
      {hasCaption && (
        <AppText
          variant="caption"
          weight={firstVisit ? 'semibold' : 'regular'}
          color={firstVisit ? 'text' : 'textSecondary'}
          align="center"
          maxScale={GRID_TEXT_SCALE}
          style={styles.caption}
        >
          {name}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // Extends into the column gap, so that 高輪ゲートウェイ fits a 320 pt screen.
  caption: { marginHorizontal: -spacing.md / 2 },
});
