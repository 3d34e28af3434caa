import { compareTimestamps } from '@/core/time/timestamp';

import { getLineTotals, isLineComplete, type LineTotals } from './line-totals';
import type { Visit } from './visits';
import type { Walk } from './walk';

/** Returns the visit that completed the last of `lines`, if all are complete. */
export function findSealVisit(lines: readonly LineTotals[]): Visit | undefined {
  if (!lines.every(isLineComplete)) return undefined;
  return lines
    .flatMap((totals) => [...totals.firstVisits.values()])
    .sort((a, b) => compareTimestamps(a.visitedAt, b.visitedAt))
    .at(-1);
}

/** True if `walk` covered the whole line, or reached its last unwalked station. */
export function hasCompletedLine(walks: readonly Walk[], walk: Walk): boolean {
  const totals = getLineTotals(walks, walk.challenge.lineId);
  const sealVisit = findSealVisit([totals]);
  if (!sealVisit || walk.challenge.status !== 'completed') return false;

  const coversEveryStation =
    walk.records.length + 1 >= totals.walkedStationIds.length;
  return (
    coversEveryStation || sealVisit.record.challengeId === walk.challenge.id
  );
}
