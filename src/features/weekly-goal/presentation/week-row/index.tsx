import type { TFunction } from 'i18next';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { formatDate } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { sizes, spacing } from '@/core/theme/tokens';
import { getDayStartMs } from '@/core/time/japan-time';
import { sumRecords } from '@/features/challenges/domain/totals';
import type { Walk } from '@/features/challenges/domain/walk';

import { isDayWalked, type WeekProgress } from '../../domain/week-progress';
import { GoalSheet } from '../goal-sheet';
import { useWeekProgress } from '../use-week-progress';
import { DayDot } from './_day-dot';

interface WeekRowProps {
  readonly walks: readonly Walk[];
}

function formatWeekSummary(progress: WeekProgress, t: TFunction): string {
  const { walkedDayCount, goalDays, isGoalMet } = progress;
  if (isGoalMet) return t('weeklyGoal.daysMet', { count: walkedDayCount });
  if (goalDays !== null) {
    return t('weeklyGoal.daysOfGoal', {
      walked: walkedDayCount,
      count: goalDays,
    });
  }
  return walkedDayCount === 0
    ? t('weeklyGoal.thisWeek')
    : t('weeklyGoal.daysThisWeek', { count: walkedDayCount });
}

function formatTodaySummary(progress: WeekProgress, t: TFunction): string {
  const today = progress.days.filter(isDayWalked).find((day) => day.isToday);
  if (!today) {
    return t(
      progress.goalDays === null ? 'weeklyGoal.setHint' : 'weeklyGoal.walkHint'
    );
  }
  const { km, sec } = sumRecords(today.records);
  return t('weeklyGoal.today', {
    km: formatKm(km),
    duration: formatDuration(sec, t),
  });
}

/** Today's walk and the week's seven days. A press opens the goal's sheet. */
export function WeekRow({ walks }: WeekRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const progress = useWeekProgress(walks);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const weekSummary = formatWeekSummary(progress, t);
  const todaySummary = formatTodaySummary(progress, t);
  const walkedDates = progress.days
    .filter(isDayWalked)
    .map(({ day }) => formatDate(getDayStartMs(day), language, 'weekdayDate'));

  return (
    <>
      <AppPressable
        label={[weekSummary, ...walkedDates, todaySummary].join(', ')}
        accessibilityHint={t('weeklyGoal.openHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <View style={styles.summary}>
          <Row gap="xxs">
            <AppText
              variant="subhead"
              weight="semibold"
              color={progress.isGoalMet ? 'accent' : 'text'}
            >
              {weekSummary}
            </AppText>
            <Icon source={ChevronIcon} size="sm" color="textSecondary" />
          </Row>
          <AppText variant="footnote" color="textSecondary">
            {todaySummary}
          </AppText>
        </View>
        <Row aria-hidden gap="xxs" justify="space-between" style={styles.days}>
          {progress.days.map((weekDay) => (
            <DayDot key={weekDay.day} weekDay={weekDay} />
          ))}
        </Row>
      </AppPressable>
      {isSheetOpen && <GoalSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

// Beside a long summary, the days wrap to a row of their own and fill it.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  summary: { flexGrow: 2, flexShrink: 1 },
  days: { flexGrow: 1 },
});
