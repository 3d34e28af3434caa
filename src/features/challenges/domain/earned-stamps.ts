import { compareTimestamps } from '@/core/time/timestamp';

import { getLineTotals, isLineComplete, type LineTotals } from './line-totals';
import { listLastArrivalRecords } from './undo-window';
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

/** True if `walk` reached the line's last unwalked station, or completed the whole line. */
export function hasCompletedLine(walks: readonly Walk[], walk: Walk): boolean {
  const { id, lineId, status } = walk.challenge;
  const totals = getLineTotals(walks, lineId);
  const sealVisit = findSealVisit([totals]);
  if (!sealVisit) return false;

  const coversEveryStation =
    walk.records.length + 1 >= totals.walkedStationIds.length;
  return (
    sealVisit.record.challengeId === id ||
    (status === 'completed' && coversEveryStation)
  );
}

/** True if the last arrival of `walk` earned the line's seal. */
export function hasJustCompletedLine(
  walks: readonly Walk[],
  walk: Walk
): boolean {
  const sealVisit = findSealVisit([
    getLineTotals(walks, walk.challenge.lineId),
  ]);
  return listLastArrivalRecords(walk).some(
    ({ id }) => id === sealVisit?.record.id
  );
}
