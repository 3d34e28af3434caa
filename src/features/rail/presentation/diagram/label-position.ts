import type { Size } from '@/core/components/measured-view';

import { clampValue } from './clamp-value';
import type { Point } from './projection';

const LABEL_GAP = 12;

/** Directions from the station, in order of preference. */
const LABEL_OFFSETS: readonly Point[] = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
];

interface LabelLayout {
  readonly anchor: Point;
  readonly label: Size;
  readonly container: Size;
  /** The points that the label must not cover. */
  readonly obstacles: readonly Point[];
}

/** Returns the top left corner beside `anchor` that is clearest of the track. */
export function findLabelPosition({
  anchor,
  label: { width, height },
  container,
  obstacles,
}: LabelLayout): Point {
  function getCorner([dx, dy]: Point): Point {
    const left = anchor[0] + dx * (width / 2 + LABEL_GAP) - width / 2;
    const top = anchor[1] + dy * (height / 2 + LABEL_GAP) - height / 2;
    return [
      clampValue(left, 0, container.width - width),
      clampValue(top, 0, container.height - height),
    ];
  }

  function measureClearance([left, top]: Point): number {
    const distances = obstacles.map(([x, y]) =>
      Math.hypot(
        x - clampValue(x, left, left + width),
        y - clampValue(y, top, top + height)
      )
    );
    return Math.round(Math.min(LABEL_GAP - 2, ...distances));
  }

  return LABEL_OFFSETS.map(getCorner).reduce((best, corner) =>
    measureClearance(corner) > measureClearance(best) ? corner : best
  );
}
