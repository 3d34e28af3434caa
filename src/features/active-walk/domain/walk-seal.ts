import {
  findSealVisit,
  hasCompletedLine,
} from '@/features/challenges/domain/earned-stamps';
import {
  getLineTotals,
  listLineTotals,
} from '@/features/challenges/domain/line-totals';
import type { Walk } from '@/features/challenges/domain/walk';
import { getLine, type Line } from '@/features/rail/domain/line';

export interface WalkSeal {
  /** `allLines` if the walk completed the last of the 12 lines. */
  readonly kind: 'line' | 'allLines';
  readonly line: Line;
  readonly earnedAt: string;
}

/** Returns the seal of a walk that completed its line. A repeat walk has its own date. */
export function findWalkSeal(
  walks: readonly Walk[],
  walk: Walk
): WalkSeal | undefined {
  const lastRecord = walk.records.at(-1);
  if (!lastRecord || !hasCompletedLine(walks, walk)) return undefined;

  const { id, lineId } = walk.challenge;
  const lineVisit = findSealVisit([getLineTotals(walks, lineId)]);
  const finalVisit = findSealVisit(listLineTotals(walks));
  return {
    kind: finalVisit?.record.challengeId === id ? 'allLines' : 'line',
    line: getLine(lineId),
    earnedAt:
      lineVisit?.record.challengeId === id
        ? lineVisit.visitedAt
        : lastRecord.arrivedAt,
  };
}
