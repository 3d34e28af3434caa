import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatStampDate } from '@/core/format/dates';
import { getLine } from '@/features/rail/domain/line';
import { isWideLine } from '@/features/rail/presentation/diagram/projection';
import { RouteDiagram } from '@/features/rail/presentation/diagram/route-diagram';
import { LineSeal } from '@/features/rail/presentation/stamp';

import { findSealVisit, hasCompletedLine } from '../domain/earned-stamps';
import { collectWalkedSegments, getLineTotals } from '../domain/line-totals';
import type { Walk } from '../domain/walk';
import { ArrivalStamp } from './arrival-stamp';
import { useChallengeStore } from './challenge-store';

interface WalkArtworkProps {
  readonly walk: Walk;
  readonly stampSize: number;
  readonly isAnimated?: boolean;
  /** Must give the artwork its height. */
  readonly style: StyleProp<ViewStyle>;
}

/** The walk's track, its last stamp, and the line's seal if the walk earned it. */
export function WalkArtwork({
  walk,
  stampSize,
  isAnimated,
  style,
}: WalkArtworkProps): ReactNode {
  const walks = useChallengeStore((state) => state.history.walks);
  const line = getLine(walk.challenge.lineId);
  const lastRecord = walk.records.at(-1);
  const sealVisit =
    hasCompletedLine(walks, walk) &&
    findSealVisit([getLineTotals(walks, line.id)]);
  const isWide = isWideLine(line);

  return (
    <View style={[{ flexDirection: isWide ? 'column' : 'row' }, style]}>
      <View
        style={[styles.stamps, { flexDirection: isWide ? 'row' : 'column' }]}
      >
        {sealVisit && (
          <LineSeal
            line={line}
            dateLabel={formatStampDate(sealVisit.visitedAt)}
            size={stampSize}
          />
        )}
        {lastRecord && (
          <ArrivalStamp
            record={lastRecord}
            size={stampSize}
            isAnimated={isAnimated}
          />
        )}
      </View>
      <RouteDiagram
        line={line}
        walkedSegmentIndices={collectWalkedSegments([walk])}
        style={styles.diagram}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stamps: { justifyContent: 'space-evenly' },
  diagram: { flex: 1 },
});
