import { getItem } from '@/core/collections/get-item';

import type { Station } from './station';

/** Clockwise from north. */
const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];
type Position = Pick<Station, 'lat' | 'lon'>;

/** Returns the compass point nearest to the straight line between `from` and `to`. */
export function calculateCompassPoint(
  from: Position,
  to: Position
): CompassPoint {
  const northOffset = to.lat - from.lat;
  const eastOffset = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  const turnFraction = Math.atan2(eastOffset, northOffset) / (2 * Math.PI);
  const pointCount = COMPASS_POINTS.length;
  const index =
    (Math.round(turnFraction * pointCount) + pointCount) % pointCount;
  return getItem(COMPASS_POINTS, index);
}
