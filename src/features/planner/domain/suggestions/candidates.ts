import { getItem } from '@/core/collections/get-item';
import type { DayNumber } from '@/core/time/japan-time';
import { sumKm } from '@/features/rail/domain/estimates';
import { listStops } from '@/features/rail/domain/line';
import {
  countLegsToEnd,
  DIRECTIONS,
  getLeg,
  type Leg,
  type Route,
  type RouteStart,
  sumLegKm,
} from '@/features/rail/domain/route';
import type { StationId } from '@/features/rail/domain/station';

import type { LineProfile, WalkerProfile } from './walker-profile';

export interface RouteQuery {
  readonly availableSec: number;
  /** `null` allows any start. */
  readonly startStationId: StationId | null;
}

/** A route, with the facts by which it is ranked. */
export interface Candidate {
  readonly route: Route;
  /** The distinct stations in walking order. */
  readonly stationIds: readonly StationId[];
  readonly newStationIds: readonly StationId[];
  readonly distanceKm: number;
  readonly durationSec: number;
  /** The duration divided by the available time. */
  readonly timeRatio: number;
  /** The open challenge that the route resumes. */
  readonly challengeId: string | null;
  /** The latest visit to one of the stations on this line. */
  readonly lastVisitDay: DayNumber | null;
  readonly isLineStarted: boolean;
  readonly finishesLine: boolean;
  readonly closesGap: boolean;
  readonly startsAtLastArrival: boolean;
}

interface CandidateContext {
  readonly walker: WalkerProfile;
  readonly profile: LineProfile;
  readonly availableSec: number;
}

/** Lists the legs within `maxKm`, or else the first leg alone. */
function listLegsWithin(
  start: RouteStart,
  maxLegCount: number,
  maxKm: number
): Leg[] {
  const legs: Leg[] = [];
  let distanceKm = 0;
  while (legs.length < maxLegCount) {
    const leg = getLeg(start, legs.length);
    distanceKm = sumKm([distanceKm, leg.distanceKm]);
    if (distanceKm > maxKm && legs.length > 0) break;
    legs.push(leg);
  }
  return legs;
}

function describeRoute(
  start: RouteStart,
  legs: readonly Leg[],
  { walker, profile, availableSec }: CandidateContext
): Omit<Candidate, 'challengeId'> {
  const { line, lastVisitDays, gaps } = profile;
  const startId = getItem(line.stationIds, start.startIndex);
  const stationIds = [
    ...new Set([startId, ...legs.map((leg) => leg.to.station.id)]),
  ];
  const newStationIds = stationIds.filter((id) => !lastVisitDays.has(id));
  const visitDays = stationIds.flatMap((id) => lastVisitDays.get(id) ?? []);
  const unwalkedCount = line.stationIds.length - lastVisitDays.size;
  const distanceKm = sumLegKm(legs);
  const durationSec = Math.round(distanceKm * walker.pace.secPerKm);

  return {
    route: { ...start, legsTotal: legs.length },
    stationIds,
    newStationIds,
    distanceKm,
    durationSec,
    timeRatio: durationSec / availableSec,
    lastVisitDay: visitDays.length > 0 ? Math.max(...visitDays) : null,
    isLineStarted: lastVisitDays.size > 0,
    finishesLine: unwalkedCount > 0 && newStationIds.length === unwalkedCount,
    closesGap: gaps.some((gap) => gap.every((id) => stationIds.includes(id))),
    startsAtLastArrival:
      walker.lastRecord?.lineId === line.id &&
      walker.lastRecord.toStationId === startId,
  };
}

/** Builds the longest route that fits, without the walked legs at its end. */
function buildCandidate(
  start: RouteStart,
  context: CandidateContext
): Candidate {
  const { walker, profile, availableSec } = context;
  const challenge = profile.openChallenges.find(
    ({ direction, currentIndex }) =>
      direction === start.direction && currentIndex === start.startIndex
  );
  const maxLegCount = challenge
    ? challenge.legsTotal - challenge.legsDone
    : countLegsToEnd(start);
  const legs = listLegsWithin(
    start,
    maxLegCount,
    availableSec / walker.pace.secPerKm
  );
  const lastNewIndex = legs.findLastIndex(({ from, to }) =>
    [from, to].some((stop) => !profile.lastVisitDays.has(stop.station.id))
  );
  const trimmedLegs = lastNewIndex < 0 ? legs : legs.slice(0, lastNewIndex + 1);

  return {
    ...describeRoute(start, trimmedLegs, context),
    challengeId: challenge?.id ?? null,
  };
}

/** Lists one candidate for each allowed start and direction. */
export function listCandidates(
  walker: WalkerProfile,
  { availableSec, startStationId }: RouteQuery
): Candidate[] {
  return walker.lines.flatMap((profile) =>
    listStops(profile.line)
      .filter(
        ({ station }) =>
          startStationId === null || station.id === startStationId
      )
      .flatMap(({ line, index }) =>
        DIRECTIONS.map((direction) => ({
          lineId: line.id,
          direction,
          startIndex: index,
        }))
      )
      .filter((start) => countLegsToEnd(start) > 0)
      .map((start) => buildCandidate(start, { walker, profile, availableSec }))
  );
}
