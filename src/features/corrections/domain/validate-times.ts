import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { formatClockTime, formatStampDate } from '@/core/format/dates';
import { toDayNumber } from '@/core/time/japan-time';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

import type { CorrectionErrorCode } from './error-codes';

const MAX_DURATION_SEC = 24 * 3600;

interface Neighbors {
  readonly previous?: SegmentRecord;
  readonly next?: SegmentRecord;
}

/** The error's `detail` is the neighbor's arrival, with its date if that differs. */
function rejectOrder(
  code: CorrectionErrorCode,
  arrivalMs: number,
  { id, arrivedAt }: SegmentRecord
): AppResult<never> {
  const time = formatClockTime(arrivedAt);
  const isSameDay = toDayNumber(arrivedAt) === toDayNumber(arrivalMs);
  const detail = isSameDay ? time : `${formatStampDate(arrivedAt)} ${time}`;
  const message = `arrivalMs ${arrivalMs} is out of order with record "${id}" (arrivedAt ${arrivedAt})`;
  return err(new AppError(code, message, { detail }));
}

/** An entered arrival keeps the order of arrivals, and is not in the future. */
export function validateArrival(
  arrivalMs: number,
  { previous, next }: Neighbors,
  now: number
): AppResult<void> {
  if (previous && arrivalMs <= Date.parse(previous.arrivedAt)) {
    return rejectOrder('arrival_before_previous', arrivalMs, previous);
  }
  if (next && arrivalMs >= Date.parse(next.arrivedAt)) {
    return rejectOrder('arrival_after_next', arrivalMs, next);
  }
  if (arrivalMs > now) {
    const message = `arrivalMs ${arrivalMs} is after now (${now})`;
    return err(new AppError('arrival_in_future', message));
  }
  return ok();
}

export function validateDuration(durationSec: number): AppResult<void> {
  if (
    Number.isInteger(durationSec) &&
    durationSec >= 1 &&
    durationSec <= MAX_DURATION_SEC
  ) {
    return ok();
  }
  const message = `durationSec ${durationSec} is out of range (1 to ${MAX_DURATION_SEC})`;
  return err(new AppError('duration_invalid', message));
}
