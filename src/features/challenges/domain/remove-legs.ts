import { getItem } from '@/core/collections/get-item';
import { sumBy } from '@/core/collections/sum-by';
import { MS_PER_SECOND } from '@/core/time/timestamp';

import { setLegsDone } from './transitions';
import type { Walk } from './walk';

/**
 * Removes the last `legCount` legs and restores the timer as if their arrival
 * had not been recorded. A completed challenge becomes `walking`.
 */
export function removeLegs(walk: Walk, legCount: number): Walk {
  const records = walk.records.slice(0, -legCount);
  const challenge = {
    ...setLegsDone(walk.challenge, records.length),
    undoableLegCount: 0,
  };
  if (challenge.status === 'abandoned') return { challenge, records };

  const removedRecords = walk.records.slice(-legCount);
  const { startedAt } = getItem(removedRecords, 0);
  const { arrivedAt } = getItem(removedRecords, legCount - 1);
  const movingSec = sumBy(removedRecords, (record) => record.elapsedSec);
  const pausedMs =
    Date.parse(arrivedAt) - Date.parse(startedAt) - movingSec * MS_PER_SECOND;

  return {
    challenge: {
      ...challenge,
      status: challenge.status === 'paused' ? 'paused' : 'walking',
      completedAt: null,
      segmentStartedAt: startedAt,
      pausedMsInSegment: challenge.pausedMsInSegment + Math.max(0, pausedMs),
      confirmedMovingMs: 0,
    },
    records,
  };
}
