import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { getLine, listStops, type Stop } from '@/features/rail/domain/line';
import { getFullRoute, listLegs } from '@/features/rail/domain/route';

import { TimelineLeg } from './_timeline-leg';
import { TimelineStop } from './_timeline-stop';

/** FlashList ignores its header at first, and would draw a whole screen of rows below it. */
const FIRST_FRAME_STOP_COUNT = 4;

interface StationTimelineProps {
  readonly totals: LineTotals;
  readonly header: ReactElement;
  readonly onSelectStop: (stop: Stop) => void;
  readonly onScroll: (offset: number) => void;
}

export function StationTimeline({
  totals,
  header,
  onSelectStop,
  onScroll,
}: StationTimelineProps): ReactNode {
  const { colors } = useTheme();
  const line = getLine(totals.lineId);
  const stops = listStops(line);
  // Not useDeferredValue: FlashList throws if a render with longer `data` is interrupted.
  const [isLoaded, setIsLoaded] = useState(false);
  const legs = listLegs(getFullRoute(line, 'forward'));

  function renderStop(stop: Stop): ReactElement {
    const leg = legs[stop.index];
    return (
      <View style={[styles.row, { backgroundColor: colors.surface }]}>
        <TimelineStop
          stop={stop}
          onPress={() => onSelectStop(stop)}
          isWalked={totals.firstVisits.has(stop.station.id)}
        />
        {leg && (
          <TimelineLeg
            leg={leg}
            isWalked={totals.walkedSegmentIndices.has(stop.index)}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      bounces={false}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      data={isLoaded ? stops : stops.slice(0, FIRST_FRAME_STOP_COUNT)}
      onLoad={() => requestAnimationFrame(() => setIsLoaded(true))}
      renderItem={({ item }) => renderStop(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
