import { getWeekStart, listWeekDays } from '@/core/time/calendar';
import type { DayNumber } from '@/core/time/japan-time';
import { compareTimestamps } from '@/core/time/timestamp';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { buildCalendarSince } from '@/features/challenges/domain/walking-calendar';

export interface WeekDay {
  readonly day: DayNumber;
  readonly isToday: boolean;
  readonly records: readonly SegmentRecord[];
}

export interface WeekProgress {
  /** Monday to Sunday. */
  readonly days: readonly WeekDay[];
  readonly walkedDayCount: number;
  /** `null` if no goal is set. */
  readonly goalDays: number | null;
  readonly isGoalMet: boolean;
}

export function isDayWalked({ records }: WeekDay): boolean {
  return records.length > 0;
}

export function calculateWeekProgress(
  walks: readonly Walk[],
  today: DayNumber,
  goalDays: number | null
): WeekProgress {
  const calendar = buildCalendarSince(walks, getWeekStart(today));
  const days = listWeekDays(today).map((day) => ({
    day,
    isToday: day === today,
    records: calendar.get(day) ?? [],
  }));
  const walkedDayCount = days.filter(isDayWalked).length;
  const isGoalMet = goalDays !== null && walkedDayCount >= goalDays;
  return { days, walkedDayCount, goalDays, isGoalMet };
}

/** Returns the first leg of the day that met the goal. */
function findGoalRecord({
  days,
  goalDays,
}: WeekProgress): SegmentRecord | undefined {
  if (goalDays === null) return undefined;
  const records = days.filter(isDayWalked)[goalDays - 1]?.records ?? [];
  return [...records].sort((a, b) =>
    compareTimestamps(a.arrivedAt, b.arrivedAt)
  )[0];
}

/** Lists the legs saved with `record`: an arrival further along saves several. */
function listArrivalRecords(
  walks: readonly Walk[],
  record: SegmentRecord
): readonly SegmentRecord[] {
  const walk = walks.find(({ records }) => records.at(-1)?.id === record.id);
  if (!walk) return [record];
  return walk.records.slice(-Math.max(walk.challenge.undoableLegCount, 1));
}

/** True if the arrival that saved `record` met the goal of `progress`. */
export function isGoalArrival(
  walks: readonly Walk[],
  progress: WeekProgress,
  record: SegmentRecord
): boolean {
  const goalRecord = findGoalRecord(progress);
  return listArrivalRecords(walks, record).some(
    ({ id }) => id === goalRecord?.id
  );
}
