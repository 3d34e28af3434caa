import { getItem } from '@/core/collections/get-item';
import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import type { Walk } from '@/features/challenges/domain/walk';

import { buildSampleWalk } from './sample-walk';

const LEG_SEC = 600;

/** Builds a paused Yamanote Line walk with one 600 s leg from each of `departures`. */
export function buildScheduledWalk(departures: readonly string[]): Walk {
  const getDepartureMs = (index: number): number =>
    Date.parse(getItem(departures, index));
  const { challenge, records } = buildSampleWalk({
    legsDone: departures.length,
    startedAt: getItem(departures, 0),
    getLegSec: (_leg, index) =>
      index === 0
        ? LEG_SEC
        : (getDepartureMs(index) - getDepartureMs(index - 1)) / MS_PER_SECOND,
  });

  return {
    challenge,
    records: records.map((record, index) => ({
      ...record,
      startedAt: toTimestamp(getDepartureMs(index)),
      elapsedSec: LEG_SEC,
    })),
  };
}
