import type { ReactNode } from 'react';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';

import type { Size } from '@/core/components/measured-view';
import { fontFamilies } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLine, getStopByStationId } from '@/features/rail/domain/line';

import { calculateAxisMaxMinutes } from '../../../domain/chart-axis';

export const AXIS_WIDTH = 30;
const TOP_MARGIN = 16;
const BOTTOM_MARGIN = 18;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const MIN_LABEL_SPACING = 44;
const LABEL_FONT_SIZE = 11;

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
  const { colors } = useTheme();
  const axisMax = calculateAxisMaxMinutes(records);
  const baseline = height - BOTTOM_MARGIN;
  const slotWidth = (width - AXIS_WIDTH) / records.length;
  const barWidth = Math.min(slotWidth * 0.72, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / slotWidth);
  const labelProps = {
    fontFamily: fontFamilies.latin.regular,
    fontSize: LABEL_FONT_SIZE,
    fill: colors.textSecondary,
  };

  function toY(minutes: number): number {
    return baseline - Math.min(minutes / axisMax, 1) * (baseline - TOP_MARGIN);
  }

  function renderTick(minutes: number): ReactNode {
    const y = toY(minutes);
    return (
      <G key={minutes}>
        <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.fill} />
        <Text {...labelProps} x={AXIS_WIDTH - 4} y={y + 4} textAnchor="end">
          {String(minutes)}
        </Text>
      </G>
    );
  }

  function renderBar(record: SegmentRecord, index: number): ReactNode {
    const line = getLine(record.lineId);
    const minutes = record.elapsedSec / 60;
    const centerX = AXIS_WIDTH + (index + 0.5) * slotWidth;
    const labelX = Math.min(centerX, width - MIN_LABEL_SPACING / 3);
    const left = centerX - barWidth / 2;
    const top = Math.min(toY(minutes), baseline - MIN_BAR_HEIGHT);
    const isDimmed = selectedIndex !== null && index !== selectedIndex;

    return (
      <G key={record.id}>
        <Rect
          x={left}
          y={top}
          width={barWidth}
          height={baseline - top}
          rx={Math.min(barWidth / 3, 4)}
          fill={line.colorHex}
          opacity={isDimmed ? 0.45 : 1}
        />
        <Path
          d={`M${left},${toY(estimateMinutes(record.distanceKm))}h${barWidth}`}
          stroke={colors.text}
          strokeWidth={2}
        />
        {minutes > axisMax && (
          <G>
            <Path
              d={`M${left - 1},${top + 14}l${barWidth + 2},-4`}
              stroke={colors.surface}
              strokeWidth={4}
            />
            <Text
              {...labelProps}
              x={labelX}
              y={top - 4}
              textAnchor="middle"
              fill={colors.text}
            >
              {String(Math.round(minutes))}
            </Text>
          </G>
        )}
        {index % labelInterval === 0 && (
          <Text {...labelProps} x={labelX} y={height - 2} textAnchor="middle">
            {getStopByStationId(line, record.toStationId).code}
          </Text>
        )}
      </G>
    );
  }

  return (
    <Svg width={width} height={height}>
      {[0, axisMax / 2, axisMax].map(renderTick)}
      {records.map(renderBar)}
    </Svg>
  );
}
