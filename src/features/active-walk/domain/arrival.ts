import { toDayNumber } from '@/core/time/japan-time';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import { hasJustCompletedLine } from '@/features/challenges/domain/earned-stamps';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import { getLineTotals } from '@/features/challenges/domain/line-totals';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { listVisits } from '@/features/challenges/domain/visits';
import type { Walk } from '@/features/challenges/domain/walk';

/** With less moving time than this, the walker has not left the station. */
const MAX_AT_STATION_MS = 60 * MS_PER_SECOND;

type ArrivalOutcome =
  | { readonly kind: 'newStamp' | 'lastStamp'; readonly stampCount: number }
  | { readonly kind: 'repeatVisit'; readonly visitCount: number };

/** True while the walk is paused at the station that it reached today. */
export function isPausedAtArrival(
  { challenge, records }: Walk,
  now: number
): boolean {
  const lastRecord = records.at(-1);
  return (
    lastRecord !== undefined &&
    challenge.status === 'paused' &&
    challenge.undoableLegCount > 0 &&
    calculateMovingMs(challenge, now) < MAX_AT_STATION_MS &&
    toDayNumber(lastRecord.arrivedAt) === toDayNumber(now)
  );
}

/** Classifies the arrival of `record`, the last leg of `walk`. Counts are per line. */
export function classifyArrival(
  walks: readonly Walk[],
  walk: Walk,
  record: SegmentRecord
): ArrivalOutcome {
  const { firstVisits } = getLineTotals(walks, record.lineId);
  const stampCount = firstVisits.size;
  if (hasJustCompletedLine(walks, walk))
    return { kind: 'lastStamp', stampCount };

  const firstVisit = firstVisits.get(record.toStationId);
  if (firstVisit?.record.id === record.id)
    return { kind: 'newStamp', stampCount };

  const visits = walks
    .filter(({ challenge }) => challenge.lineId === record.lineId)
    .flatMap(({ records }) => listVisits(records))
    .filter(({ stationId }) => stationId === record.toStationId);
  return { kind: 'repeatVisit', visitCount: visits.length };
}
