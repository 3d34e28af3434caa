import { getItem } from '@/core/collections/get-item';
import { MS_PER_SECOND } from '@/core/time/timestamp';

import { calculateMovingMs } from './leg-timer';
import { sumRecords } from './totals';
import { setLegsDone, setLegTimer } from './transitions';
import type { Walk } from './walk';

/** Removes the last `legCount` legs, and leaves the status and the timer unchanged. */
export function removeLegs(walk: Walk, legCount: number): Walk {
  const records = walk.records.slice(0, -legCount);
  const challenge = setLegsDone(walk.challenge, records.length);
  return { challenge: { ...challenge, undoableLegCount: 0 }, records };
}

/** Removes the last `legCount` legs, and adds their moving time to the leg timer. */
export function mergeLegsIntoTimer(
  walk: Walk,
  legCount: number,
  now: number
): Walk {
  const { challenge, records } = removeLegs(walk, legCount);
  const removedRecords = walk.records.slice(-legCount);
  const timer = {
    startMs: Date.parse(getItem(removedRecords, 0).startedAt),
    movingMs:
      sumRecords(removedRecords).sec * MS_PER_SECOND +
      calculateMovingMs(challenge, now),
  };
  return { challenge: setLegTimer(challenge, timer, now), records };
}
