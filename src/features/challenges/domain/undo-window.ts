import { MS_PER_SECOND } from '@/core/time/timestamp';

import type { Challenge } from './challenge';
import type { SegmentRecord } from './segment-record';
import type { Walk } from './walk';

const UNDO_WINDOW_MS = 60 * MS_PER_SECOND;

/** Returns the epoch milliseconds at which Undo expires, or 0 without Undo. */
export function getUndoExpiryMs(challenge: Challenge): number {
  const { arrivalRecordedAt, undoableLegCount } = challenge;
  if (arrivalRecordedAt === null || undoableLegCount === 0) return 0;
  return Date.parse(arrivalRecordedAt) + UNDO_WINDOW_MS;
}

export function canUndoArrival(challenge: Challenge, now: number): boolean {
  const remainingMs = getUndoExpiryMs(challenge) - now;
  return remainingMs > 0 && remainingMs <= UNDO_WINDOW_MS;
}

/** Lists the legs that the last arrival recorded: several after a split. */
export function listLastArrivalRecords({
  challenge,
  records,
}: Walk): SegmentRecord[] {
  return records.slice(-Math.max(1, challenge.undoableLegCount));
}
