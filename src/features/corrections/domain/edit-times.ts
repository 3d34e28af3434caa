import { ok } from 'neverthrow';

import { getItem } from '@/core/collections/get-item';
import type { AppResult } from '@/core/errors/app-error';
import { toDayNumber } from '@/core/time/japan-time';
import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import {
  type Command,
  createRecordCommand,
  createWalkCommand,
  rejectOutdated,
} from '@/features/challenges/domain/commands/command';
import { calculateOverdueSec } from '@/features/challenges/domain/pace';
import type {
  SegmentRecord,
  TimeSource,
} from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';

import { fitCreatedAt } from './fit-created-at';
import { fitEarlierRecords } from './fit-earlier-records';
import { fitChallenge, fitNextRecord } from './fit-next-leg';
import { validateArrival, validateDuration } from './validate-times';

export interface TimesEdit {
  readonly arrivalMs: number;
  readonly elapsedSec: number;
  readonly timeSource: TimeSource;
}

/**
 * Returns the moving time of `record` if it ends at `arrivalMs`, with the same
 * start and pauses. It is unchanged if that leaves no time or makes it overdue.
 */
export function suggestElapsedSec(
  record: SegmentRecord,
  arrivalMs: number
): number {
  const { startedAt, arrivedAt, elapsedSec, distanceKm } = record;
  if (arrivalMs === Date.parse(arrivedAt)) return elapsedSec;

  const getSpanSec = (endMs: number): number =>
    Math.round((endMs - Date.parse(startedAt)) / MS_PER_SECOND);
  const pausedSec = Math.max(0, getSpanSec(Date.parse(arrivedAt)) - elapsedSec);
  const movedSec = getSpanSec(arrivalMs) - pausedSec;
  const maxSec = Math.max(elapsedSec, calculateOverdueSec(distanceKm));
  return movedSec >= 1 && movedSec <= maxSec ? movedSec : elapsedSec;
}

/** Returns the latest start that leaves room for the moving time. */
function getDepartureMs({ arrivalMs, elapsedSec }: TimesEdit): number {
  return arrivalMs - elapsedSec * MS_PER_SECOND;
}

/** Keeps `startedAt` if it precedes the departure on the same date. */
function editRecord(record: SegmentRecord, edit: TimesEdit): SegmentRecord {
  const departureMs = getDepartureMs(edit);
  const keepsStart =
    Date.parse(record.startedAt) < departureMs + MS_PER_SECOND &&
    toDayNumber(record.startedAt) === toDayNumber(departureMs);

  return {
    ...record,
    startedAt: keepsStart ? record.startedAt : toTimestamp(departureMs),
    arrivedAt: toTimestamp(edit.arrivalMs),
    elapsedSec: edit.elapsedSec,
    // A restore replaces a `recovery` record with the backup's, which would discard the edit.
    timeSource: edit.timeSource === 'recovery' ? 'estimate' : edit.timeSource,
  };
}

/** Skips a next record whose arrival, by a wrong clock, leaves no valid time for `index`. */
function findNextRecord(
  records: readonly SegmentRecord[],
  index: number
): SegmentRecord | undefined {
  const previous = records[index - 1];
  const next = records[index + 1];
  return previous && next && next.arrivedAt < previous.arrivedAt
    ? undefined
    : next;
}

/** Returns `walk` with the edited leg, and with the legs on each side fitted to it. */
export function applyTimesEdit(
  { challenge, records }: Walk,
  recordId: string,
  edit: TimesEdit,
  now: number
): AppResult<Walk> {
  const index = records.findIndex(({ id }) => id === recordId);
  const record = records[index];
  if (!record)
    return rejectOutdated(`an edit of record "${recordId}"`, challenge);

  const earlierRecords = records.slice(0, index);
  const previous = records[index - 1];
  const next = findNextRecord(records, index);
  const isLast = index === records.length - 1;
  const move = { fromMs: Date.parse(record.arrivedAt), toMs: edit.arrivalMs };
  const isMoved = move.toMs !== move.fromMs;
  // An arrival that a wrong clock put out of order says nothing about the previous leg.
  const isOutOfOrder = previous && Date.parse(previous.arrivedAt) > move.toMs;

  return validateDuration(edit.elapsedSec)
    .andThen(() =>
      isMoved ? validateArrival(move.toMs, { previous, next }, now) : ok()
    )
    .andThen(() =>
      isOutOfOrder
        ? ok(earlierRecords)
        : fitEarlierRecords(earlierRecords, getDepartureMs(edit))
    )
    .map((fittedRecords) => ({
      challenge:
        isMoved && isLast ? fitChallenge(challenge, move, now) : challenge,
      records: [
        ...fittedRecords,
        editRecord(record, edit),
        ...records
          .slice(index + 1)
          .map((later) =>
            isMoved && later === next ? fitNextRecord(later, move) : later
          ),
      ],
    }))
    .map((walk) => fitCreatedAt(walk, getItem(records, 0).startedAt));
}

export function editLegTimes(record: SegmentRecord, edit: TimesEdit): Command {
  return createWalkCommand(record.challengeId, (walk, { now }) =>
    applyTimesEdit(walk, record.id, edit, now)
  );
}

/** Clears "Check this time", and changes no time. */
export function confirmLegTimes(record: SegmentRecord): Command {
  return createRecordCommand(record, { timeSource: 'walker' });
}
