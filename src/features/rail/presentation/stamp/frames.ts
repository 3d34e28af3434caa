import { buildPolygonPath, buildScallopPath } from './geometry';

export interface Frame {
  /** Stays between radius 89, which clears the text, and the canvas edge. */
  readonly outlinePath: string;
  /** The shape behind the Japanese name, from y = 4 to y = 40. */
  readonly bannerPath: string;
}

const CIRCLE_PATH = 'M0 -93A93 93 0 0 1 0 93A93 93 0 0 1 0 -93Z';

const PILL_PATH = 'M-60 4H60A18 18 0 0 1 60 40H-60A18 18 0 0 1 -60 4Z';
const POINTED_PATH = 'M-68 4H68L79 22L68 40H-68L-79 22Z';
const NOTCHED_PATH =
  'M-68 4H68A7 7 0 0 0 75 11V33A7 7 0 0 0 68 40H-68A7 7 0 0 0 -75 33V11A7 7 0 0 0 -68 4Z';

export const FRAMES: readonly Frame[] = [
  { outlinePath: CIRCLE_PATH, bannerPath: NOTCHED_PATH },
  { outlinePath: buildPolygonPath(8, 97), bannerPath: POINTED_PATH },
  { outlinePath: buildScallopPath(24, 90, 101), bannerPath: PILL_PATH },
  { outlinePath: buildScallopPath(12, 96, 86), bannerPath: POINTED_PATH },
  { outlinePath: buildScallopPath(10, 89, 108), bannerPath: PILL_PATH },
];
