import type { ReactNode } from 'react';

import { getItem } from '@/core/collections/get-item';
import { AppText } from '@/core/components/app-text';
import type { Size } from '@/core/components/measured-view';
import { estimateTextWidth } from '@/core/theme/text-width';
import { spacing } from '@/core/theme/tokens';
import { textVariants } from '@/core/theme/typography';

import type { Line } from '../../domain/line';
import type { StationId } from '../../domain/station';
import { useRailNames } from '../use-rail-names';
import { findLabelPosition } from './label-position';
import type { Point, Projection } from './projection';

interface StationLabelProps {
  readonly line: Line;
  readonly stationId: StationId;
  readonly project: Projection;
  readonly container: Size;
}

/** Lists each station and the midpoint of each segment. */
function listTrackPoints(line: Line, project: Projection): Point[] {
  const points = line.stationIds.map(project);
  const midpoints = line.segmentKm.map((_, index): Point => {
    const [x1, y1] = getItem(points, index);
    const [x2, y2] = getItem(points, (index + 1) % points.length);
    return [(x1 + x2) / 2, (y1 + y2) / 2];
  });
  return [...points, ...midpoints];
}

export function StationLabel({
  line,
  stationId,
  project,
  container,
}: StationLabelProps): ReactNode {
  const name = useRailNames().getStationName(stationId);
  const { fontSize, lineHeight } = textVariants.caption;
  const width = estimateTextWidth(name, fontSize) + spacing.xxs;
  const [left, top] = findLabelPosition({
    anchor: project(stationId),
    label: { width, height: lineHeight },
    container,
    obstacles: listTrackPoints(line, project),
  });

  return (
    <AppText
      aria-hidden
      variant="caption"
      weight="semibold"
      color="textSecondary"
      align="center"
      maxScale={1}
      style={{ position: 'absolute', left, top, width }}
    >
      {name}
    </AppText>
  );
}
