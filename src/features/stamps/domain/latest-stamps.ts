import { compareTimestamps } from '@/core/time/timestamp';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { getLine, getStopByStationId } from '@/features/rail/domain/line';
import type { StopStamp } from '@/features/stations/domain/stop-stamp';

/** Lists up to `maxCount` earned stamps, newest first. */
export function listLatestStamps(
  lineTotals: readonly LineTotals[],
  maxCount: number
): StopStamp[] {
  return lineTotals
    .flatMap((totals) => [...totals.firstVisits.values()])
    .sort((a, b) => compareTimestamps(b.visitedAt, a.visitedAt))
    .slice(0, maxCount)
    .map((firstVisit) => {
      const line = getLine(firstVisit.record.lineId);
      return {
        stop: getStopByStationId(line, firstVisit.stationId),
        firstVisit,
      };
    });
}
