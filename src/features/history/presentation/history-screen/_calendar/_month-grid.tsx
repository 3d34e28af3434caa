import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { formatDate } from '@/core/format/dates';
import { formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekStart,
  listDays,
  listMonthDays,
} from '@/core/time/calendar';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import {
  summarizeDays,
  type WalkingCalendar,
} from '@/features/challenges/domain/walking-calendar';

interface MonthGridProps {
  readonly calendar: WalkingCalendar;
  /** The grid shows this day's month. */
  readonly selectedDay: DayNumber;
  readonly onSelect: (day: DayNumber) => void;
}

interface DayCellProps extends MonthGridProps {
  readonly day: DayNumber;
}

function DayCell({
  day,
  calendar,
  selectedDay,
  onSelect,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = formatDate(getDayStartMs(day), useLanguage(), 'weekdayDate');
  const { km } = summarizeDays(calendar, [day]);

  return (
    <AppPressable
      role="radio"
      aria-checked={day === selectedDay}
      label={`${date}, ${t('units.distance', { km: formatKm(km) })}`}
      onPress={() => onSelect(day)}
      style={[
        styles.day,
        km > 0 && { backgroundColor: colors.primaryTint },
        { borderColor: day === selectedDay ? colors.accent : colors.surface },
      ]}
    >
      <AppText variant="subhead" weight={km > 0 ? 'bold' : 'regular'}>
        {String(getDayOfMonth(day))}
      </AppText>
      {km > 0 && (
        <AppText variant="caption" weight="semibold" color="accent">
          {formatKm(km)}
        </AppText>
      )}
    </AppPressable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const language = useLanguage();
  const monthDays = listMonthDays(props.selectedDay);
  const weekStarts = [...new Set(monthDays.map(getWeekStart))];

  return (
    <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
      <View style={styles.grid}>
        <Row aria-hidden style={styles.weekdays}>
          {listDays(getWeekStart(props.selectedDay), DAYS_PER_WEEK).map(
            (day) => (
              <AppText
                key={day}
                variant="caption"
                color="textSecondary"
                align="center"
                style={styles.column}
              >
                {formatDate(getDayStartMs(day), language, 'weekday')}
              </AppText>
            )
          )}
        </Row>
        {weekStarts.map((weekStart) => (
          <Row key={weekStart}>
            {listDays(weekStart, DAYS_PER_WEEK).map((day) => (
              <View key={day} style={styles.column}>
                {monthDays.includes(day) && <DayCell {...props} day={day} />}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a day 44 pt wide on a 320 pt screen.
  grid: { marginHorizontal: -spacing.md },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
  day: {
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
  },
});
