import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getLine } from '../../domain/line';
import { getSegmentIndex, listLegs, type Route } from '../../domain/route';
import { clampValue } from './clamp-value';
import { WalkedTrack } from './line-track';
import { fitProjection } from './projection';

const MIN_STROKE_WIDTH = 3;
const MAX_STROKE_WIDTH = 6;

interface SectionDiagramProps {
  readonly route: Route;
  /** The width and the height. */
  readonly size: number;
}

/** A decorative thumbnail of the track that `route` follows. */
export function SectionDiagram({
  route,
  size,
}: SectionDiagramProps): ReactNode {
  const legs = listLegs(route);
  const stationIds = legs
    .flatMap(({ from, to, via }) => [
      from.station,
      to.station,
      via ?? to.station,
    ])
    .map((station) => station.id);
  const segmentIndices = new Set(
    legs.map((_, legIndex) => getSegmentIndex(route, legIndex))
  );
  const project = fitProjection(
    { stationIds },
    { width: size, height: size },
    MAX_STROKE_WIDTH
  );
  // A long route has a thinner track, so that its dots stay apart.
  const strokeWidth = clampValue(
    size / legs.length,
    MIN_STROKE_WIDTH,
    MAX_STROKE_WIDTH
  );

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <WalkedTrack
          line={getLine(route.lineId)}
          project={project}
          strokeWidth={strokeWidth}
          segmentIndices={segmentIndices}
        />
      </Svg>
    </View>
  );
}
