import { toDayNumber } from '@/core/time/japan-time';
import type { Walk } from '@/features/challenges/domain/walk';
import { getLine, type Line, LINES } from '@/features/rail/domain/line';
import { getFullRoute, type Route } from '@/features/rail/domain/route';

export function listLinesWithChallenges(walks: readonly Walk[]): Line[] {
  const lineIds = new Set(walks.map((walk) => walk.challenge.lineId));
  return LINES.filter((line) => lineIds.has(line.id));
}

/** True if `route` covers only part of its line. */
export function isSectionRoute(route: Route): boolean {
  const fullRoute = getFullRoute(getLine(route.lineId), route.direction);
  return route.legsTotal < fullRoute.legsTotal;
}

export function spansMultipleDays({ records }: Walk): boolean {
  return (
    new Set(records.map(({ arrivedAt }) => toDayNumber(arrivedAt))).size > 1
  );
}
