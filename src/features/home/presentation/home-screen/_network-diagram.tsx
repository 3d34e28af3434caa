import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { applyOpacity } from '@/core/theme/colors';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';
import {
  countWalkedStops,
  type LineTotals,
} from '@/features/challenges/domain/line-totals';
import {
  getLine,
  LINES,
  type Stop,
  TOTAL_STOP_COUNT,
} from '@/features/rail/domain/line';
import {
  BaseTrack,
  StopMarker,
  WalkedTrack,
} from '@/features/rail/presentation/diagram/line-track';
import { fitProjection } from '@/features/rail/presentation/diagram/projection';

/** How far the tracks extend beyond the view, behind the header and the totals. */
const TOP_OVERFLOW = 52;
const BOTTOM_OVERFLOW = 200;

const REGULAR_LAYOUT = { height: 210, strokeWidth: 2, walkedStrokeWidth: 6 };
const COMPACT_LAYOUT = {
  height: 150,
  strokeWidth: 1.5,
  walkedStrokeWidth: 4.5,
};

interface NetworkDiagramProps {
  readonly lineTotals: readonly LineTotals[];
  readonly markedStop: Stop | undefined;
}

export function NetworkDiagram({
  lineTotals,
  markedStop,
}: NetworkDiagramProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { isShort, isLargeText } = useScreenSize();
  const { height, strokeWidth, walkedStrokeWidth } =
    isShort || isLargeText ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const project = fitProjection(
    getLine('yamanote'),
    { width, height },
    spacing.xl
  );
  const walkedCount = countWalkedStops(lineTotals);

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.diagramLabel', {
        walked: walkedCount,
        total: TOTAL_STOP_COUNT,
      })}
      style={[styles.diagram, { height }]}
    >
      <View style={styles.canvas}>
        <Svg width={width} height={TOP_OVERFLOW + height + BOTTOM_OVERFLOW}>
          <G transform={`translate(0 ${TOP_OVERFLOW})`}>
            {LINES.map((line) => (
              <BaseTrack
                key={line.id}
                line={line}
                project={project}
                strokeWidth={strokeWidth}
                isFaint={false}
              />
            ))}
            {lineTotals.map(({ lineId, walkedSegmentIndices }) => (
              <WalkedTrack
                key={lineId}
                line={getLine(lineId)}
                project={project}
                strokeWidth={walkedStrokeWidth}
                segmentIndices={walkedSegmentIndices}
              />
            ))}
            {markedStop && <StopMarker stop={markedStop} project={project} />}
          </G>
        </Svg>
        <LinearGradient
          colors={[colors.background, applyOpacity(colors.background, 0)]}
          locations={[0.6, 1]}
          style={styles.fade}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { pointerEvents: 'none' },
  canvas: { position: 'absolute', top: -TOP_OVERFLOW },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TOP_OVERFLOW + spacing.md,
  },
});
