import { getItem } from '@/core/collections/get-item';

import type { Line } from '../../domain/line';
import { clampValue } from './clamp-value';
import type { Point, Projection } from './projection';

/**
 * Returns the Bézier control point near `[x, y]` of the curve to the next point.
 * The tangent runs from the previous point to the next, so curves join smoothly.
 */
function calculateControlPoint(
  [previousX, previousY]: Point,
  [x, y]: Point,
  [nextX, nextY]: Point
): Point {
  const angle = Math.atan2(nextY - previousY, nextX - previousX);
  const length = Math.hypot(nextX - x, nextY - y) / 3;
  return [x + length * Math.cos(angle), y + length * Math.sin(angle)];
}

/** Returns one SVG path for each item of `line.segmentKm`. */
export function buildSegmentPaths(line: Line, project: Projection): string[] {
  const { stationIds, isLoop, branchSegment } = line;
  const stopCount = stationIds.length;

  function getPoint(index: number): Point {
    const stopIndex = isLoop
      ? (index + stopCount) % stopCount
      : clampValue(index, 0, stopCount - 1);
    return project(getItem(stationIds, stopIndex));
  }

  function drawTrack(fromIndex: number, toIndex: number): string {
    const from = getPoint(fromIndex);
    const to = getPoint(toIndex);
    const fromControl = calculateControlPoint(
      getPoint(fromIndex - 1),
      from,
      to
    );
    const toControl = calculateControlPoint(getPoint(toIndex + 1), to, from);
    return `M${from}C${fromControl},${toControl},${to}`;
  }

  const paths = line.segmentKm.map((_, index) => drawTrack(index, index + 1));
  if (branchSegment) {
    // This segment runs to the junction, and then along the whole branch.
    const { segmentIndex, junctionId } = branchSegment;
    const junctionIndex = stationIds.indexOf(junctionId);
    paths[segmentIndex] =
      drawTrack(segmentIndex, junctionIndex) +
      paths.slice(segmentIndex + 1, junctionIndex).join('');
  }
  return paths;
}

/** Returns a path that a round line cap draws as one dot per point. */
export function buildDotsPath(points: readonly Point[]): string {
  return points.map(([x, y]) => `M${x},${y}h0.01`).join('');
}
