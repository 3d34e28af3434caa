import { compareTimestamps } from '@/core/time/timestamp';
import { listVisits, type Visit } from '@/features/challenges/domain/visits';
import type { Walk } from '@/features/challenges/domain/walk';
import type { StationId } from '@/features/rail/domain/station';

/** Lists the visits to a station on any line, newest first. */
export function listStationVisits(
  walks: readonly Walk[],
  stationId: StationId
): Visit[] {
  return walks
    .flatMap((walk) =>
      listVisits(walk.records).filter((visit) => visit.stationId === stationId)
    )
    .sort((a, b) => compareTimestamps(b.visitedAt, a.visitedAt));
}
