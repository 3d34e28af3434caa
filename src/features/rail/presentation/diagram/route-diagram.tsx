import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MeasuredView, type Size } from '@/core/components/measured-view';
import { spacing } from '@/core/theme/tokens';

import type { Line, Stop } from '../../domain/line';
import { useRailNames } from '../use-rail-names';
import { clampValue } from './clamp-value';
import { BaseTrack, StopMarker, WalkedTrack } from './line-track';
import { fitProjection } from './projection';
import { StationLabel } from './station-label';
import { buildDotsPath } from './track-paths';

const MIN_STROKE_WIDTH = 4;
const MAX_STROKE_WIDTH = 8;

interface RouteDiagramProps {
  readonly line: Line;
  readonly walkedSegmentIndices: ReadonlySet<number>;
  readonly markedStop?: Stop;
  /** Omits the station labels and their margin, for a small diagram. */
  readonly isCompact?: boolean;
  /** Must give the diagram its size. */
  readonly style: StyleProp<ViewStyle>;
}

/** Thins the track of a crowded diagram, so that its dots stay apart. */
function calculateStrokeWidth(line: Line, size: Size): number {
  const lengthPerStop =
    Math.min(size.width, size.height) / line.stationIds.length;
  return clampValue(lengthPerStop, MIN_STROKE_WIDTH, MAX_STROKE_WIDTH);
}

export function RouteDiagram({
  line,
  walkedSegmentIndices,
  markedStop,
  isCompact = false,
  style,
}: RouteDiagramProps): ReactNode {
  const { t } = useTranslation();
  const label = t('rail.diagramLabel', {
    line: useRailNames().getLineName(line),
    walked: walkedSegmentIndices.size,
    total: line.segmentKm.length,
  });

  const padding = isCompact ? spacing.md : spacing.xl;
  const labelStationIds = isCompact ? [] : line.labelStationIds;

  function renderDiagram(size: Size): ReactNode {
    const project = fitProjection(line, size, padding);
    const strokeWidth = calculateStrokeWidth(line, size);
    const trackProps = { line, project, strokeWidth };

    return (
      <>
        <Svg width={size.width} height={size.height}>
          <BaseTrack {...trackProps} isFaint />
          <Path
            d={buildDotsPath(line.stationIds.map(project))}
            stroke={line.colorHex}
            strokeWidth={strokeWidth / 2}
            strokeLinecap="round"
          />
          <WalkedTrack {...trackProps} segmentIndices={walkedSegmentIndices} />
          {markedStop && <StopMarker stop={markedStop} project={project} />}
        </Svg>
        {labelStationIds.map((stationId) => (
          <StationLabel
            key={stationId}
            line={line}
            stationId={stationId}
            project={project}
            container={size}
          />
        ))}
      </>
    );
  }

  return (
    <MeasuredView accessible role="img" aria-label={label} style={style}>
      {renderDiagram}
    </MeasuredView>
  );
}
