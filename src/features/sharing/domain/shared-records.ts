import { getItem } from '@/core/collections/get-item';
import { toDayNumber } from '@/core/time/japan-time';
import {
  findSealVisit,
  hasCompletedLine,
} from '@/features/challenges/domain/earned-stamps';
import { getLineTotals } from '@/features/challenges/domain/line-totals';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';

export function removeNotes(
  records: readonly SegmentRecord[]
): SegmentRecord[] {
  return records.map((record) => ({ ...record, note: null }));
}

export function hasEstimatedTime(record: SegmentRecord): boolean {
  return getTimeMark(record) === 'estimate';
}

/** True if the departure and the last arrival have the same date in Japan. */
export function isSingleDay(records: readonly SegmentRecord[]): boolean {
  const { startMs, finishMs } = summarizeTiming(records);
  return toDayNumber(startMs) === toDayNumber(finishMs);
}

/**
 * Returns the timestamp for the seal on the certificate of `walk`, or `null` if it
 * did not complete the line. A repeat walk is dated by its own last arrival.
 */
export function findCertificateTimestamp(
  walks: readonly Walk[],
  walk: Walk
): string | null {
  if (!hasCompletedLine(walks, walk)) return null;

  const { challenge, records } = walk;
  const sealVisit = findSealVisit([getLineTotals(walks, challenge.lineId)]);
  return sealVisit?.record.challengeId === challenge.id
    ? sealVisit.visitedAt
    : getItem(records, records.length - 1).arrivedAt;
}
