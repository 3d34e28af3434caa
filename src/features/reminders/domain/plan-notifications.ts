import { getISODay } from 'date-fns/getISODay';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { listDays } from '@/core/time/calendar';
import {
  type DayNumber,
  getDayStartMs,
  toDayNumber,
  toJapanDate,
} from '@/core/time/japan-time';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import type { Challenge } from '@/features/challenges/domain/challenge';
import {
  getLegStartMs,
  isLegOverdue,
} from '@/features/challenges/domain/leg-timer';
import { calculateOverdueSec } from '@/features/challenges/domain/pace';
import {
  findActiveWalk,
  type WalkHistory,
} from '@/features/challenges/domain/walk-history';
import { buildCalendarSince } from '@/features/challenges/domain/walking-calendar';
import { getLeg, type Leg } from '@/features/rail/domain/route';
import type { Settings } from '@/features/stored-settings/domain/settings';

import type { ReminderKind } from './notification-service';

/** With one reminder a day, this stays under the 64 requests that iOS keeps. */
const PLANNED_DAY_COUNT = 28;

export interface Reminder {
  readonly kind: ReminderKind;
  readonly triggerAtMs: number;
  /** The leg that the reminder names, or `null` if no challenge is open. */
  readonly leg: Leg | null;
}

/** Returns the epoch milliseconds of `minuteOfDay` on `day` in Japan. */
export function getTriggerMs(day: DayNumber, minuteOfDay: number): number {
  return getDayStartMs(day) + minutesToMilliseconds(minuteOfDay);
}

function planTimerReminders(challenge: Challenge | undefined): Reminder[] {
  if (challenge?.status !== 'walking') return [];

  const leg = getLeg(challenge, challenge.legsDone);
  const firstOverdueSec = calculateOverdueSec(leg.distanceKm) + 1;
  const triggerAtMs =
    getLegStartMs(challenge) +
    challenge.pausedMsInSegment +
    firstOverdueSec * MS_PER_SECOND;
  // After Keep, the leg no longer becomes overdue.
  if (!isLegOverdue(challenge, triggerAtMs)) return [];
  return [{ kind: 'timer', triggerAtMs, leg }];
}

function planWalkReminders(
  history: WalkHistory,
  { walkReminderWeekdays, walkReminderMinuteOfDay }: Settings,
  today: DayNumber
): Reminder[] {
  const challenge = findActiveWalk(history)?.challenge;
  const leg = challenge ? getLeg(challenge, challenge.legsDone) : null;
  const calendar = buildCalendarSince(history.walks, today);
  const firstDay = challenge?.status === 'walking' ? today + 1 : today;

  return listDays(firstDay, PLANNED_DAY_COUNT)
    .filter((day) => !calendar.has(day))
    .map((day) => getTriggerMs(day, walkReminderMinuteOfDay))
    .filter((triggerAtMs) =>
      walkReminderWeekdays.includes(getISODay(toJapanDate(triggerAtMs)))
    )
    .map((triggerAtMs) => ({ kind: 'walk', triggerAtMs, leg }));
}

/** Lists every reminder that must be pending at `now`. */
export function planNotifications(
  history: WalkHistory,
  settings: Settings,
  now: number
): Reminder[] {
  const timerReminders = settings.isTimerReminderEnabled
    ? planTimerReminders(findActiveWalk(history)?.challenge)
    : [];
  const walkReminders = settings.isWalkReminderEnabled
    ? planWalkReminders(history, settings, toDayNumber(now))
    : [];
  return [...timerReminders, ...walkReminders].filter(
    ({ triggerAtMs }) => triggerAtMs > now
  );
}
