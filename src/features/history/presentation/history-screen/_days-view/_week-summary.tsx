import StreakIcon from 'lucide-static/icons/flame.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { StatRow } from '@/core/components/stat-row';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { getWeekStart, listWeekDays } from '@/core/time/calendar';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import {
  countStreakWeeks,
  summarizeDays,
  type WalkingCalendar,
} from '@/features/challenges/domain/walking-calendar';
import {
  buildCountStat,
  buildDistanceStat,
} from '@/features/challenges/presentation/stats';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

interface WeekSummaryProps {
  readonly calendar: WalkingCalendar;
  /** Any day of the week to summarize. */
  readonly day: DayNumber;
  readonly today: DayNumber;
}

/** A week's totals. The current week also has the goal and the streak. */
export function WeekSummary({
  calendar,
  day,
  today,
}: WeekSummaryProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const goalDays = useSettingsStore((state) => state.settings.weeklyGoalDays);
  const weekStart = getWeekStart(day);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const { walkedDayCount, km, kcal } = summarizeDays(
    calendar,
    listWeekDays(day)
  );
  const streakWeekCount = isCurrentWeek ? countStreakWeeks(calendar, today) : 0;
  const title = isCurrentWeek
    ? t('calendar.thisWeek')
    : t('calendar.weekOf', {
        date: formatDate(getDayStartMs(weekStart), language, 'monthDay'),
      });
  const dayUnit =
    isCurrentWeek && goalDays !== null
      ? t('calendar.goalUnit', { count: goalDays })
      : t('calendar.dayUnit', { count: walkedDayCount });

  return (
    <Column gap="xs" style={[styles.summary, { borderColor: colors.outline }]}>
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" variant="footnote" weight="semibold">
          {title}
        </AppText>
        {streakWeekCount > 0 && (
          <Row gap="xs">
            <Icon source={StreakIcon} size="sm" color="accent" />
            <AppText variant="footnote" weight="semibold" color="accent">
              {t('calendar.streak', { weeks: streakWeekCount })}
            </AppText>
          </Row>
        )}
      </Row>
      <StatRow
        stats={[
          buildCountStat(t('calendar.walked'), walkedDayCount, dayUnit),
          buildDistanceStat(t('stats.distance'), km, t),
          buildCountStat(t('stats.estimate'), kcal, t('units.kcal')),
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  header: { flexWrap: 'wrap' },
});
