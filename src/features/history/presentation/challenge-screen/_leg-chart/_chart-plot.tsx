import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { getItem } from '@/core/collections/get-item';
import { opacities, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLine } from '@/features/rail/domain/line';
import { deriveInkColor } from '@/features/rail/presentation/stamp/ink-color';

import { getElapsedMinutes, listTickMinutes } from '../../../domain/chart-axis';
import { ESTIMATE_MARK_HEIGHT, PLOT_HEIGHT, PLOT_INSET } from './_chart-sizes';

const BASELINE_Y = PLOT_HEIGHT - PLOT_INSET;
const TRUNCATION_GAP_HEIGHT = 3;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.64;

interface ChartPlotProps {
  readonly records: readonly SegmentRecord[];
  readonly selectedIndex: number | null;
  readonly labelledIndices: readonly number[];
  readonly axisMaxMinutes: number;
  readonly width: number;
}

/** The bars, grid lines and ticks. A bar over `axisMaxMinutes` is truncated. */
export function ChartPlot({
  records,
  selectedIndex,
  labelledIndices,
  axisMaxMinutes,
  width,
}: ChartPlotProps): ReactNode {
  const theme = useTheme();
  const { colors } = theme;
  const { colorHex } = getLine(getItem(records, 0).lineId);
  // Several line colours are below 3:1 on the card, so the outline supplies the contrast.
  const outlineColor = deriveInkColor(colorHex, theme);
  const columnWidth = width / records.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  function calculateBarLeft(index: number): number {
    return (index + 0.5) * columnWidth - barWidth / 2;
  }

  function calculateY(minutes: number): number {
    return (
      BASELINE_Y -
      Math.min(minutes / axisMaxMinutes, 1) * (BASELINE_Y - PLOT_INSET)
    );
  }

  function renderBar(record: SegmentRecord, index: number): ReactNode {
    const top = Math.min(
      calculateY(getElapsedMinutes(record)),
      BASELINE_Y - MIN_BAR_HEIGHT
    );
    const isDimmed = selectedIndex !== null && index !== selectedIndex;
    return (
      <Rect
        key={record.id}
        x={calculateBarLeft(index)}
        y={top}
        width={barWidth}
        height={BASELINE_Y - top}
        rx={Math.min(barWidth / 3, spacing.xs)}
        fill={colorHex}
        fillOpacity={isDimmed ? opacities.tint : 1}
        stroke={outlineColor}
      />
    );
  }

  const gridPath = listTickMinutes(axisMaxMinutes)
    .map((minutes) => `M0,${calculateY(minutes)}H${width}`)
    .join('');
  const estimatePath = records
    .map(
      (record, index) =>
        `M${calculateBarLeft(index)},${calculateY(estimateMinutes(record.distanceKm))}h${barWidth}`
    )
    .join('');
  const truncationPath = records
    .flatMap((record, index) =>
      getElapsedMinutes(record) > axisMaxMinutes
        ? `M${index * columnWidth},${PLOT_INSET + spacing.md}h${columnWidth}`
        : []
    )
    .join('');
  const stationTickPath = labelledIndices
    .map(
      (index) =>
        `M${calculateBarLeft(index) + barWidth / 2},${BASELINE_Y + 1}v${spacing.xs}`
    )
    .join('');

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={gridPath} stroke={colors.fill} />
      {records.map(renderBar)}
      <Path
        d={truncationPath}
        stroke={colors.surface}
        strokeWidth={TRUNCATION_GAP_HEIGHT}
      />
      <Path
        d={estimatePath}
        stroke={colors.text}
        strokeWidth={ESTIMATE_MARK_HEIGHT}
      />
      <Path d={stationTickPath} stroke={colors.textSecondary} />
    </Svg>
  );
}
