import { type ReactNode, useState } from 'react';

import { getItem } from '@/core/collections/get-item';
import { AppText } from '@/core/components/app-text';
import type { Size } from '@/core/components/measured-view';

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

/** A station's name beside the track. It is transparent until it is measured. */
export function StationLabel({
  line,
  stationId,
  project,
  container,
}: StationLabelProps): ReactNode {
  const name = useRailNames().getStationName(stationId);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [left, top] = findLabelPosition({
    anchor: project(stationId),
    label: size,
    container,
    obstacles: listTrackPoints(line, project),
  });

  return (
    <AppText
      aria-hidden
      variant="caption"
      weight="semibold"
      color="textSecondary"
      maxScale={1}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={{
        position: 'absolute',
        opacity: size.width > 0 ? 1 : 0,
        // Unlike `left` and `top`, a transform does not change the measured size.
        transform: [{ translateX: left }, { translateY: top }],
      }}
    >
      {name}
    </AppText>
  );
}
