import { err, ok } from 'neverthrow';

import { AppError } from '@/core/errors/app-error';
import { MS_PER_SECOND } from '@/core/time/timestamp';

import { removeLegs } from '../remove-legs';
import type { SegmentRecord } from '../segment-record';
import { markChallengePaused } from '../transitions';
import { type Command, createWalkCommand, rejectOutdated } from './command';

/** Returns the time between the leg's start and its arrival, at least 1 s. */
export function calculateMaxElapsedSec(record: SegmentRecord): number {
  const spanMs = Date.parse(record.arrivedAt) - Date.parse(record.startedAt);
  return Math.max(1, Math.round(spanMs / MS_PER_SECOND));
}

export function isValidElapsedSec(
  record: SegmentRecord,
  elapsedSec: number
): boolean {
  return (
    Number.isInteger(elapsedSec) &&
    elapsedSec >= 1 &&
    elapsedSec <= calculateMaxElapsedSec(record)
  );
}

export function editLegTime(
  record: SegmentRecord,
  elapsedSec: number
): Command {
  return createWalkCommand(record.challengeId, ({ challenge, records }) => {
    if (!isValidElapsedSec(record, elapsedSec)) {
      const message = `elapsedSec ${elapsedSec} is out of range (1 to ${calculateMaxElapsedSec(record)})`;
      return err(new AppError('invalid_input', message));
    }
    return ok({
      challenge,
      records: records.map((current) =>
        current.id === record.id ? { ...current, elapsedSec } : current
      ),
    });
  });
}

/** Removes `lastRecord` at any time. A completed challenge reopens as paused. */
export function removeLastArrival(lastRecord: SegmentRecord): Command {
  return createWalkCommand(lastRecord.challengeId, (walk) => {
    if (walk.records.at(-1)?.id !== lastRecord.id) {
      return rejectOutdated('removeLastArrival', walk.challenge);
    }

    const { challenge, records } = removeLegs(walk, 1);
    if (walk.challenge.status !== 'completed')
      return ok({ challenge, records });

    const arrivalMs = Date.parse(lastRecord.arrivedAt);
    return ok({
      challenge: markChallengePaused(challenge, arrivalMs),
      records,
    });
  });
}
