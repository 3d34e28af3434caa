import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import type { Walk } from '@/features/challenges/domain/walk';

/** Delays the legs of `walk` by a pause of `getPauseSec(legIndex)` before each. */
export function addPauses(
  walk: Walk,
  getPauseSec: (legIndex: number) => number
): Walk {
  let delayMs = 0;
  const records = walk.records.map((record, legIndex) => {
    delayMs += getPauseSec(legIndex) * MS_PER_SECOND;
    return {
      ...record,
      startedAt: toTimestamp(Date.parse(record.startedAt) + delayMs),
      arrivedAt: toTimestamp(Date.parse(record.arrivedAt) + delayMs),
    };
  });
  return { ...walk, records };
}
