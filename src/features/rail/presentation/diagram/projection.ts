import type { Size } from '@/core/components/measured-view';

import type { Line } from '../../domain/line';
import { getStation, type StationId } from '../../domain/station';

/** The length of a degree of longitude in Tokyo, in degrees of latitude. */
const LONGITUDE_SCALE = Math.cos((35.68 * Math.PI) / 180);

export type Point = [x: number, y: number];
export type Projection = (stationId: StationId) => Point;

interface Bounds extends Size {
  readonly center: Point;
}

function getPlanePoint(stationId: StationId): Point {
  const { lat, lon } = getStation(stationId);
  return [lon * LONGITUDE_SCALE, -lat];
}

function calculateBounds(stationIds: readonly StationId[]): Bounds {
  const points = stationIds.map(getPlanePoint);
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  return {
    width: maxX - minX,
    height: maxY - minY,
    center: [(minX + maxX) / 2, (minY + maxY) / 2],
  };
}

/** True for a line that runs east to west, and needs a full-width diagram. */
export function isWideLine(line: Line): boolean {
  const { width, height } = calculateBounds(line.stationIds);
  return width > 1.5 * height;
}

/** Centres `stationIds` in `size`, as large as `padding` allows, with north up. */
export function fitProjection(
  { stationIds }: Pick<Line, 'stationIds'>,
  size: Size,
  padding: number
): Projection {
  const { width, height, center } = calculateBounds(stationIds);
  const scale = Math.min(
    (size.width - 2 * padding) / width,
    (size.height - 2 * padding) / height
  );

  return (stationId) => {
    const [x, y] = getPlanePoint(stationId);
    return [
      size.width / 2 + (x - center[0]) * scale,
      size.height / 2 + (y - center[1]) * scale,
    ];
  };
}
