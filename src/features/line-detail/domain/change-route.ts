import { getLine, type Line } from '@/features/rail/domain/line';
import {
  countLegsToEnd,
  createRouteToEnd,
  type Direction,
  DIRECTIONS,
  getFullRoute,
  getStopAfter,
  isValidRoute,
  listRouteStops,
  type Route,
} from '@/features/rail/domain/route';

/** Keeps the start station, unless it is the last one in the new direction. */
export function changeDirection(route: Route, direction: Direction): Route {
  const changedRoute = createRouteToEnd({ ...route, direction });
  return changedRoute.legsTotal > 0
    ? changedRoute
    : getFullRoute(getLine(route.lineId), direction);
}

/** Keeps an end station that the walker chose, if it is still ahead. */
export function changeStart(route: Route, startIndex: number): Route {
  const routeToEnd = createRouteToEnd({ ...route, startIndex });
  if (route.legsTotal === countLegsToEnd(route)) return routeToEnd;

  const legsTotal = listRouteStops(routeToEnd).indexOf(
    getStopAfter(route, route.legsTotal)
  );
  return legsTotal > 0 ? { ...routeToEnd, legsTotal } : routeToEnd;
}

/** Returns the route from an unvalidated `startIndex`, forward where that is possible. */
export function findRouteFrom(
  line: Line,
  startIndex: number
): Route | undefined {
  return DIRECTIONS.map((direction) =>
    createRouteToEnd({ lineId: line.id, direction, startIndex })
  ).find(isValidRoute);
}
