import { curveCatmullRomOpen, line as createLineGenerator } from 'd3-shape';

import { getItem } from '@/core/collections/get-item';

import type { Line } from '../../domain/line';
import { clampValue } from './clamp-value';
import type { Point, Projection } from './projection';

/** Draws between the middle two of four points; the outer two set the tangents. */
const drawCurve = createLineGenerator().curve(curveCatmullRomOpen);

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
    const indices = [fromIndex - 1, fromIndex, toIndex, toIndex + 1];
    return drawCurve(indices.map(getPoint)) ?? '';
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
