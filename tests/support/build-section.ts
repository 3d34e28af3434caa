import { buildWalk } from './builders';
import { DAY_SEC, getTimestamp, HOUR_SEC } from './clock';

/** Builds a completed section, by default walked at 5 km/h two days ago. */
export function buildSection(route, { ageDays = 2, secPerKm = 720 } = {}) {
  return buildWalk({
    id: [...Object.values(route), ageDays].join('-'),
    ...route,
    legsDone: route.legsTotal,
    startedAt: getTimestamp(-ageDays * DAY_SEC - HOUR_SEC),
    getLegSec: (leg) => leg.distanceKm * secPerKm,
  });
}
