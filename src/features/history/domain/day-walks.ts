import { getItem } from '@/core/collections/get-item';
import { groupBy } from '@/core/collections/group-by';
import type { DayNumber } from '@/core/time/japan-time';
import { compareTimestamps } from '@/core/time/timestamp';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { WalkingCalendar } from '@/features/challenges/domain/walking-calendar';

/** The legs of one challenge that arrived on one day. */
export interface DayWalk {
  readonly day: DayNumber;
  readonly challengeId: string;
  /** In walking order, and never empty. */
  readonly records: readonly SegmentRecord[];
  readonly lastRecord: SegmentRecord;
}

/** Lists the walks on `days`, newest first. */
export function listDayWalks(
  calendar: WalkingCalendar,
  days: readonly DayNumber[]
): DayWalk[] {
  const dayWalks = days.flatMap((day) => {
    const recordsByChallenge = groupBy(
      calendar.get(day) ?? [],
      (record) => record.challengeId
    );
    return [...recordsByChallenge].map(([challengeId, records]) => ({
      day,
      challengeId,
      records,
      lastRecord: getItem(records, records.length - 1),
    }));
  });
  return dayWalks.sort((a, b) =>
    compareTimestamps(b.lastRecord.arrivedAt, a.lastRecord.arrivedAt)
  );
}
