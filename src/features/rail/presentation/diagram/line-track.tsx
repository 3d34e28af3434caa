import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { opacities } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import type { Line, Stop } from '../../domain/line';
import type { Projection } from './projection';
import { buildDotsPath, buildSegmentPaths } from './track-paths';

const MARKER_RADIUS = 6;
const MARKER_HALO_RADIUS = 12;
const MARKER_STROKE_WIDTH = 3.5;

interface LineTrackProps {
  readonly line: Line;
  readonly project: Projection;
  readonly strokeWidth: number;
}

interface BaseTrackProps extends LineTrackProps {
  readonly isFaint: boolean;
}

interface WalkedTrackProps extends LineTrackProps {
  readonly segmentIndices: ReadonlySet<number>;
}

interface StopMarkerProps {
  readonly stop: Stop;
  readonly project: Projection;
}

export function BaseTrack({
  line,
  project,
  strokeWidth,
  isFaint,
}: BaseTrackProps): ReactNode {
  return (
    <Path
      d={buildSegmentPaths(line, project).join('')}
      fill="none"
      stroke={line.colorHex}
      strokeOpacity={isFaint ? opacities.faint : 1}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );
}

/** The walked segments in full colour, with a white dot at each of their ends. */
export function WalkedTrack({
  line,
  project,
  strokeWidth,
  segmentIndices,
}: WalkedTrackProps): ReactNode {
  const { colors } = useTheme();
  if (segmentIndices.size === 0) return null;

  const stopCount = line.stationIds.length;
  const paths = buildSegmentPaths(line, project).filter((_, index) =>
    segmentIndices.has(index)
  );
  const stationIds = line.stationIds.filter(
    (_, index) =>
      segmentIndices.has(index) ||
      segmentIndices.has((index + stopCount - 1) % stopCount)
  );

  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d={paths.join('')}
        stroke={line.colorHex}
        strokeWidth={strokeWidth}
      />
      <Path
        d={buildDotsPath(stationIds.map(project))}
        stroke={colors.badge}
        strokeWidth={strokeWidth / 2}
      />
    </G>
  );
}

export function StopMarker({ stop, project }: StopMarkerProps): ReactNode {
  const { colors } = useTheme();
  const [x, y] = project(stop.station.id);
  const { colorHex } = stop.line;

  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={MARKER_HALO_RADIUS}
        fill={colorHex}
        opacity={opacities.faint}
      />
      <Circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={colors.badge}
        stroke={colorHex}
        strokeWidth={MARKER_STROKE_WIDTH}
      />
    </G>
  );
}
