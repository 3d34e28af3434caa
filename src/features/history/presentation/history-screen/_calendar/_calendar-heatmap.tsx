import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekStart,
  listDays,
} from '@/core/time/calendar';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import {
  summarizeDays,
  type WalkingCalendar,
} from '@/features/challenges/domain/walking-calendar';

import { getDayColor } from './_day-color';

const WEEK_COUNT = 18;
const CELL_GAP = 3;

interface CalendarHeatmapProps {
  readonly calendar: WalkingCalendar;
  readonly today: DayNumber;
}

/** One column per week, Monday at the top, shaded by each day's distance. */
export function CalendarHeatmap({
  calendar,
  today,
}: CalendarHeatmapProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const weekStarts = Array.from(
    { length: WEEK_COUNT },
    (_, weeksAgo) => getWeekStart(today) - weeksAgo * DAYS_PER_WEEK
  ).reverse();

  function renderDay(day: DayNumber): ReactNode {
    const { km } = summarizeDays(calendar, [day]);
    return (
      <View
        key={day}
        style={[
          styles.day,
          day <= today && { backgroundColor: getDayColor(km, colors) },
          day === today && { borderWidth: 1.5, borderColor: colors.text },
        ]}
      />
    );
  }

  return (
    <Row style={styles.heatmap}>
      {weekStarts.map((weekStart) => (
        <View key={weekStart} style={styles.week}>
          {listDays(weekStart, DAYS_PER_WEEK).map(renderDay)}
          {getDayOfMonth(weekStart) <= DAYS_PER_WEEK && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxScale={1}
              style={styles.month}
            >
              {formatDate(getDayStartMs(weekStart), language, 'month')}
            </AppText>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: CELL_GAP },
  week: { flex: 1, gap: CELL_GAP, paddingBottom: spacing.xl },
  day: { aspectRatio: 1, borderRadius: spacing.xs },
  month: {
    position: 'absolute',
    bottom: 0,
    left: -spacing.md,
    right: -spacing.md,
  },
});
