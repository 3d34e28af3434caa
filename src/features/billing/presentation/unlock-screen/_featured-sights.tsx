import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { formatStampDate } from '@/core/format/dates';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { toTimestamp } from '@/core/time/timestamp';
import { useClockValue } from '@/core/time/use-clock-value';
import type { Line, Stop } from '@/features/rail/domain/line';
import { StationStamp } from '@/features/rail/presentation/stamp';
import { useSight } from '@/features/rail/presentation/use-sight';

import { listFeaturedStops } from '../../domain/featured-stops';

const STAMP_SIZE = 100;
const SMALL_STAMP_SIZE = 68;

interface FeaturedSightsProps {
  readonly line: Line | undefined;
}

function FeaturedSight({ stop }: { readonly stop: Stop }): ReactNode {
  const { isShort, isNarrow, isLargeText } = useScreenSize();
  const sight = useSight(stop.station.id);
  const dateLabel = useClockValue(
    (now) => formatStampDate(toTimestamp(now)),
    0
  );

  return (
    <View style={isLargeText ? styles.listItem : styles.rowItem}>
      <StationStamp
        stop={stop}
        dateLabel={dateLabel}
        size={isShort || isNarrow ? SMALL_STAMP_SIZE : STAMP_SIZE}
      />
      <AppText
        variant="caption"
        weight="semibold"
        align={isLargeText ? undefined : 'center'}
        style={styles.name}
      >
        {sight.name}
      </AppText>
    </View>
  );
}

/** Three stamps with their sights: a row, or a list at large text. */
export function FeaturedSights({ line }: FeaturedSightsProps): ReactNode {
  const { isLargeText } = useScreenSize();

  return (
    <View style={isLargeText ? styles.list : styles.row}>
      {listFeaturedStops(line).map((stop) => (
        <FeaturedSight key={stop.code} stop={stop} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  rowItem: { flex: 1, alignItems: 'center', gap: spacing.xs },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
