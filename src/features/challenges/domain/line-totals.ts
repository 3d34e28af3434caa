import { getItem } from '@/core/collections/get-item';
import { groupBy } from '@/core/collections/group-by';
import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import { sumBy } from '@/core/collections/sum-by';
import { getLine } from '@/features/rail/domain/line';
import { LINE_IDS, type LineId } from '@/features/rail/domain/line-definition';
import { getSegmentIndex } from '@/features/rail/domain/route';
import type { StationId } from '@/features/rail/domain/station';

import { sumRecords, sumTotals, type Totals } from './totals';
import { listVisits, type Visit } from './visits';
import type { Walk } from './walk';

/** Derived from the legs of every challenge on the line, and never stored. */
export interface LineTotals extends Totals {
  readonly lineId: LineId;
  readonly walkedStationIds: readonly StationId[];
  readonly completedRuns: number;
  readonly walkedSegmentIndices: ReadonlySet<number>;
  /** The visit that earned each station's stamp. */
  readonly firstVisits: ReadonlyMap<StationId, Visit>;
}

export function collectWalkedSegments(walks: readonly Walk[]): Set<number> {
  const segmentIndices = new Set<number>();
  for (const { challenge } of walks) {
    for (let legIndex = 0; legIndex < challenge.legsDone; legIndex += 1) {
      segmentIndices.add(getSegmentIndex(challenge, legIndex));
    }
  }
  return segmentIndices;
}

function collectFirstVisits(walks: readonly Walk[]): Map<StationId, Visit> {
  const firstVisits = new Map<StationId, Visit>();
  for (const { records } of walks) {
    for (const visit of listVisits(records)) {
      const earliest = firstVisits.get(visit.stationId);
      if (!earliest || visit.visitedAt < earliest.visitedAt) {
        firstVisits.set(visit.stationId, visit);
      }
    }
  }
  return firstVisits;
}

function calculateLineTotals(
  lineId: LineId,
  walks: readonly Walk[]
): LineTotals {
  const completedWalks = walks.filter(
    (walk) => walk.challenge.status === 'completed'
  );
  const firstVisits = collectFirstVisits(walks);

  return {
    lineId,
    ...sumTotals(walks.map((walk) => sumRecords(walk.records))),
    walkedStationIds: [...firstVisits.keys()],
    completedRuns: completedWalks.length,
    walkedSegmentIndices: collectWalkedSegments(walks),
    firstVisits,
  };
}

/** Returns the totals of every line, in the order of `LINE_IDS`. */
export const listLineTotals = memoizeByReference(
  (walks: readonly Walk[]): readonly LineTotals[] => {
    const walksByLineId = groupBy(walks, (walk) => walk.challenge.lineId);
    return LINE_IDS.map((lineId) =>
      calculateLineTotals(lineId, walksByLineId.get(lineId) ?? [])
    );
  }
);

export function getLineTotals(
  walks: readonly Walk[],
  lineId: LineId
): LineTotals {
  return getItem(listLineTotals(walks), LINE_IDS.indexOf(lineId));
}

/** Counts a shared station once for each line on which it is walked. */
export function countWalkedStops(lines: readonly LineTotals[]): number {
  return sumBy(lines, (totals) => totals.walkedStationIds.length);
}

export function countUnwalkedStations(totals: LineTotals): number {
  const { stationIds } = getLine(totals.lineId);
  return stationIds.length - totals.walkedStationIds.length;
}

export function isLineComplete(totals: LineTotals): boolean {
  return countUnwalkedStations(totals) === 0;
}

/** Rounds down, so that 100 means that every station is walked. */
export function calculateCompletionPercent(totals: LineTotals): number {
  const { stationIds } = getLine(totals.lineId);
  return Math.floor((totals.walkedStationIds.length * 100) / stationIds.length);
}
