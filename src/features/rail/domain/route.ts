import { getItem } from '@/core/collections/get-item';

import { sumKm } from './estimates';
import { getLine, getStop, type Line, type Stop } from './line';
import type { LineId } from './line-definition';
import { getStation, type Station } from './station';

export const DIRECTIONS = ['forward', 'reverse'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface RouteStart {
  readonly lineId: LineId;
  readonly direction: Direction;
  readonly startIndex: number;
}

/** A section of a line, at most to its end or once round a loop. */
export interface Route extends RouteStart {
  /** The number of legs to the end station. */
  readonly legsTotal: number;
}

export interface Leg {
  readonly from: Stop;
  readonly to: Stop;
  readonly distanceKm: number;
  /** The junction that the leg passes to reach a branch. */
  readonly via: Station | null;
}

/** Counts the legs to the end of the line, or once round a loop. */
export function countLegsToEnd({
  lineId,
  direction,
  startIndex,
}: RouteStart): number {
  const { isLoop, stationIds } = getLine(lineId);
  if (isLoop) return stationIds.length;
  return direction === 'forward'
    ? stationIds.length - 1 - startIndex
    : startIndex;
}

export function createRouteToEnd(start: RouteStart): Route {
  const { lineId, direction, startIndex } = start;
  return { lineId, direction, startIndex, legsTotal: countLegsToEnd(start) };
}

export function isValidRoute(route: Route): boolean {
  const { startIndex, legsTotal } = route;
  return (
    getLine(route.lineId).stationIds[startIndex] !== undefined &&
    Number.isInteger(legsTotal) &&
    legsTotal >= 1 &&
    legsTotal <= countLegsToEnd(route)
  );
}

/** Returns the index on the line of the stop reached after `legCount` legs. */
export function getStopIndexAfter(route: RouteStart, legCount: number): number {
  const stopCount = getLine(route.lineId).stationIds.length;
  const offset = route.direction === 'forward' ? legCount : -legCount;
  return (route.startIndex + offset + stopCount) % stopCount;
}

export function getStopAfter(route: RouteStart, legCount: number): Stop {
  return getStop(getLine(route.lineId), getStopIndexAfter(route, legCount));
}

/** Returns the index in `Line.segmentKm` of the track that a leg follows. */
export function getSegmentIndex(route: RouteStart, legIndex: number): number {
  const legCount = route.direction === 'forward' ? legIndex : legIndex + 1;
  return getStopIndexAfter(route, legCount);
}

export function getLeg(route: RouteStart, legIndex: number): Leg {
  const { segmentKm, branchSegment } = getLine(route.lineId);
  const segmentIndex = getSegmentIndex(route, legIndex);
  return {
    from: getStopAfter(route, legIndex),
    to: getStopAfter(route, legIndex + 1),
    distanceKm: getItem(segmentKm, segmentIndex),
    via:
      branchSegment?.segmentIndex === segmentIndex
        ? getStation(branchSegment.junctionId)
        : null,
  };
}

export function listLegs(route: Route): Leg[] {
  return Array.from({ length: route.legsTotal }, (_, legIndex) =>
    getLeg(route, legIndex)
  );
}

/** Lists the stops in walking order. A full loop has its start stop at both ends. */
export function listRouteStops(route: Route): Stop[] {
  return Array.from({ length: route.legsTotal + 1 }, (_, legCount) =>
    getStopAfter(route, legCount)
  );
}

export function sumLegKm(legs: readonly { distanceKm: number }[]): number {
  return sumKm(legs.map((leg) => leg.distanceKm));
}

/** Lists the valid start stops in walking order. The first is the default. */
export function listStartStops(line: Line, direction: Direction): Stop[] {
  return listLegs(getFullRoute(line, direction)).map((leg) => leg.from);
}

/** Returns the route that covers the whole line in `direction`. */
export function getFullRoute(line: Line, direction: Direction): Route {
  const startsAtFirstStop = line.isLoop || direction === 'forward';
  return createRouteToEnd({
    lineId: line.id,
    direction,
    startIndex: startsAtFirstStop ? 0 : line.stationIds.length - 1,
  });
}
