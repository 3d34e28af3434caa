import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { getItem } from '@/core/collections/get-item';
import type { Size } from '@/core/components/measured-view';
import { opacities, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLine } from '@/features/rail/domain/line';
import { deriveInkColor } from '@/features/rail/presentation/stamp/ink-color';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { calculateChartLayout, type ChartBar } from './_chart-layout';
import { ChartText } from './_chart-text';

const LABEL_ROW_HEIGHT = 13;
const BOTTOM_MARGIN = 20;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.64;

interface ChartPlotProps extends Size {
  readonly records: readonly SegmentRecord[];
  readonly selectedIndex: number | null;
}

export function ChartPlot({
  records,
  selectedIndex,
  width,
  height,
}: ChartPlotProps): ReactNode {
  const theme = useTheme();
  const { colors } = theme;
  const { getStationName } = useRailNames();
  const {
    axisMaxMinutes,
    axisWidth,
    slotWidth,
    bars,
    outlierLabels,
    stationLabels,
  } = calculateChartLayout(records, width, getStationName);
  const { colorHex } = getLine(getItem(records, 0).lineId);
  // Several line colours are below 3:1 on the card, so the outline supplies the contrast.
  const outlineColor = deriveInkColor(colorHex, theme);
  const labelRowCount = new Set(outlierLabels.map((label) => label.rowIndex))
    .size;
  const plotTop = spacing.sm + labelRowCount * LABEL_ROW_HEIGHT;
  const baseline = height - BOTTOM_MARGIN;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  function calculateY(minutes: number): number {
    return (
      baseline - Math.min(minutes / axisMaxMinutes, 1) * (baseline - plotTop)
    );
  }

  function renderBar(
    { record, minutes, barX }: ChartBar,
    index: number
  ): ReactNode {
    const top = Math.min(calculateY(minutes), baseline - MIN_BAR_HEIGHT);
    const isDimmed = selectedIndex !== null && index !== selectedIndex;
    return (
      <Rect
        key={record.id}
        x={barX - barWidth / 2}
        y={top}
        width={barWidth}
        height={baseline - top}
        rx={Math.min(barWidth / 3, spacing.xs)}
        fill={colorHex}
        fillOpacity={isDimmed ? opacities.tint : 1}
        stroke={outlineColor}
      />
    );
  }

  const tickMinutes = [0, axisMaxMinutes / 2, axisMaxMinutes];
  const gridPath = tickMinutes
    .map((minutes) => `M${axisWidth},${calculateY(minutes)}H${width}`)
    .join('');
  const estimatePath = bars
    .map(
      ({ record, barX }) =>
        `M${barX - barWidth / 2},${calculateY(estimateMinutes(record.distanceKm))}h${barWidth}`
    )
    .join('');
  const truncationPath = bars
    .filter(({ minutes }) => minutes > axisMaxMinutes)
    .map(
      ({ barX }) =>
        `M${barX - barWidth / 2 - 1},${plotTop + spacing.md}h${barWidth + 2}`
    )
    .join('');
  const stationTickPath = stationLabels
    .map(({ barX }) => `M${barX},${baseline + 1}v${spacing.xs}`)
    .join('');

  return (
    <Svg width={width} height={height}>
      <Path d={gridPath} stroke={colors.fill} />
      {bars.map(renderBar)}
      <Path d={truncationPath} stroke={colors.surface} strokeWidth={3} />
      <Path d={estimatePath} stroke={colors.text} strokeWidth={2} />
      <Path d={stationTickPath} stroke={colors.textSecondary} />
      {tickMinutes.map((minutes) => (
        <ChartText
          key={minutes}
          text={String(minutes)}
          x={axisWidth - spacing.xs}
          y={calculateY(minutes) + spacing.xs}
          anchor="end"
        />
      ))}
      {outlierLabels.map(({ text, barX, left, right, rowIndex }) => (
        <ChartText
          key={barX}
          text={text}
          x={(left + right) / 2}
          y={plotTop - spacing.xs - rowIndex * LABEL_ROW_HEIGHT}
          color="text"
        />
      ))}
      {stationLabels.map(({ text, barX, left, right }) => (
        <ChartText
          key={barX}
          text={text}
          x={(left + right) / 2}
          y={height - spacing.xs}
        />
      ))}
    </Svg>
  );
}
