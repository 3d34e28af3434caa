import { ok } from 'neverthrow';

import { toDayNumber } from '@/core/time/japan-time';

import type { Challenge } from '../challenge';
import { LONG_LEG_MS } from '../leg-timer';
import { mergeLegsIntoTimer, removeLegs } from '../remove-legs';
import type { SegmentRecord } from '../segment-record';
import { markChallengePausedAtZero, startLegTimer } from '../transitions';
import { type Command, createWalkCommand, rejectOutdated } from './command';

/** True on the date of the arrival, and for 6 hours if that crosses midnight. */
function isSameDayWalk({ arrivedAt }: SegmentRecord, now: number): boolean {
  return (
    toDayNumber(arrivedAt) === toDayNumber(now) ||
    Math.abs(now - Date.parse(arrivedAt)) < LONG_LEG_MS
  );
}

/** Sets the timer to 0:00. It runs only if it was running. */
function resetTimer(challenge: Challenge, now: number): Challenge {
  return challenge.status === 'walking'
    ? startLegTimer(challenge, now)
    : markChallengePausedAtZero(challenge, now);
}

/**
 * Removes `lastRecord` at any time. Its moving time returns to the timer only
 * during the same day's walk. A completed challenge reopens as paused.
 */
export function removeLastArrival(lastRecord: SegmentRecord): Command {
  return createWalkCommand(lastRecord.challengeId, (walk, { now }) => {
    const { challenge, records } = walk;
    if (records.at(-1)?.id !== lastRecord.id) {
      return rejectOutdated('removeLastArrival', challenge);
    }
    if (challenge.status === 'abandoned') return ok(removeLegs(walk, 1));

    return ok(
      isSameDayWalk(lastRecord, now)
        ? mergeLegsIntoTimer(walk, 1, now)
        : removeLegs({ challenge: resetTimer(challenge, now), records }, 1)
    );
  });
}
