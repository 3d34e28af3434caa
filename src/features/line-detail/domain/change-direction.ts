import { getLine } from '@/features/rail/domain/line';
import {
  createRouteToEnd,
  type Direction,
  getFullRoute,
  type Route,
} from '@/features/rail/domain/route';

/** Keeps the start station, unless it is the last one in the new direction. */
export function changeDirection(route: Route, direction: Direction): Route {
  const changedRoute = createRouteToEnd({ ...route, direction });
  return changedRoute.legsTotal > 0
    ? changedRoute
    : getFullRoute(getLine(route.lineId), direction);
}
