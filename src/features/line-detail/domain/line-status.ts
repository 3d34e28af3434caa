import { compareTimestamps } from '@/core/time/timestamp';
import {
  type Challenge,
  isChallengeOpen,
} from '@/features/challenges/domain/challenge';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';
import { sumKm } from '@/features/rail/domain/estimates';
import { getLine } from '@/features/rail/domain/line';
import type { LineId } from '@/features/rail/domain/line-definition';

/** Lists the line's open challenges: the active one, then the most recently changed. */
export function listOpenChallenges(
  history: WalkHistory,
  lineId: LineId
): Challenge[] {
  const isActive = ({ id }: Challenge): boolean =>
    id === history.activeChallengeId;
  return history.walks
    .map((walk) => walk.challenge)
    .filter(
      (challenge) => challenge.lineId === lineId && isChallengeOpen(challenge)
    )
    .sort(
      (a, b) =>
        Number(isActive(b)) - Number(isActive(a)) ||
        compareTimestamps(b.updatedAt, a.updatedAt)
    );
}

export function sumUnwalkedKm({
  lineId,
  walkedSegmentIndices,
}: LineTotals): number {
  return sumKm(
    getLine(lineId).segmentKm.filter(
      (_, index) => !walkedSegmentIndices.has(index)
    )
  );
}
