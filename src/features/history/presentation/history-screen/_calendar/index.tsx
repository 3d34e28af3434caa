import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/core/components/app-pressable';
import { Card } from '@/core/components/card';
import { StatRow } from '@/core/components/stat-row';
import { formatKm } from '@/core/format/numbers';
import { DAYS_PER_WEEK, getWeekStart, listDays } from '@/core/time/calendar';
import { useToday } from '@/core/time/use-today';
import {
  buildWalkingCalendar,
  countStreakWeeks,
  summarizeDays,
} from '@/features/challenges/domain/walking-calendar';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import {
  buildCountStat,
  buildDistanceStat,
} from '@/features/challenges/presentation/stats';

import { CalendarHeatmap } from './_calendar-heatmap';
import { MonthSheet } from './_month-sheet';

export function CalendarCard(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const walks = useChallengeStore((state) => state.history.walks);
  const [isMonthOpen, setIsMonthOpen] = useState(false);

  const calendar = buildWalkingCalendar(walks);
  const weekDays = listDays(getWeekStart(today), DAYS_PER_WEEK);
  const { km, walkedDayCount: days } = summarizeDays(calendar, weekDays);
  const weeks = countStreakWeeks(calendar, today);
  const stats = [
    buildDistanceStat(t('calendar.thisWeek'), km, t),
    buildCountStat(
      t('calendar.walked'),
      days,
      t('calendar.dayUnit', { count: days })
    ),
    buildCountStat(
      t('calendar.streak'),
      weeks,
      t('calendar.weekUnit', { count: weeks })
    ),
  ];

  return (
    <>
      <AppPressable
        label={t('calendar.openLabel', { km: formatKm(km), days, weeks })}
        onPress={() => setIsMonthOpen(true)}
      >
        <Card>
          <StatRow stats={stats} />
          <CalendarHeatmap calendar={calendar} today={today} />
        </Card>
      </AppPressable>
      {isMonthOpen && (
        <MonthSheet
          calendar={calendar}
          today={today}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </>
  );
}
