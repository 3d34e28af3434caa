import { getLineTotals } from '@/features/challenges/domain/line-totals';
import type { Visit } from '@/features/challenges/domain/visits';
import type { Walk } from '@/features/challenges/domain/walk';
import type { Stop } from '@/features/rail/domain/line';

/** The stamp of one station on one line. */
export interface StopStamp {
  readonly stop: Stop;
  /** The visit that earned the stamp, or `undefined` if it is unearned. */
  readonly firstVisit: Visit | undefined;
}

export function getStopStamp(walks: readonly Walk[], stop: Stop): StopStamp {
  const { firstVisits } = getLineTotals(walks, stop.line.id);
  return { stop, firstVisit: firstVisits.get(stop.station.id) };
}
