import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import type { StationId } from '@/features/rail/domain/station';

import type { SegmentRecord } from './segment-record';

/** A visit marks a station as walked and earns its stamp. */
export interface Visit {
  readonly kind: 'start' | 'arrival';
  readonly stationId: StationId;
  readonly visitedAt: string;
  readonly record: SegmentRecord;
}

/** Lists a walk's visits. The start station counts once the first leg is done. */
export const listVisits = memoizeByReference(
  (records: readonly SegmentRecord[]): readonly Visit[] => {
    const [firstRecord] = records;
    if (!firstRecord) return [];

    const start: Visit = {
      kind: 'start',
      stationId: firstRecord.fromStationId,
      visitedAt: firstRecord.startedAt,
      record: firstRecord,
    };
    const arrivals = records.map((record): Visit => ({
      kind: 'arrival',
      stationId: record.toStationId,
      visitedAt: record.arrivedAt,
      record,
    }));
    return [start, ...arrivals];
  }
);

export function countVisitedStations(
  records: readonly SegmentRecord[]
): number {
  return new Set(listVisits(records).map((visit) => visit.stationId)).size;
}
