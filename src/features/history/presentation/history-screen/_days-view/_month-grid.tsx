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
  getDayOfMonth,
  getWeekStart,
  listMonthDays,
  listWeekDays,
} from '@/core/time/calendar';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import {
  summarizeDays,
  type WalkingCalendar,
} from '@/features/challenges/domain/walking-calendar';

/** A seventh, rounded down so that seven columns never wrap. */
const COLUMN_WIDTH_PERCENT = 14.28;

interface MonthGridProps {
  readonly calendar: WalkingCalendar;
  readonly month: DayNumber;
  readonly today: DayNumber;
  readonly selectedDay: DayNumber | null;
  /** Receives `null` when the selected day is pressed again. */
  readonly onSelect: (day: DayNumber | null) => void;
}

/** Monday-first weeks. A walked day is filled, shows its km and is selectable. */
export function MonthGrid({
  calendar,
  month,
  today,
  selectedDay,
  onSelect,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const leadingDayCount = month - getWeekStart(month);

  function renderWalkedDay(day: DayNumber): ReactNode {
    const date = formatDate(getDayStartMs(day), language, 'weekdayDate');
    const km = formatKm(summarizeDays(calendar, [day]).km);
    const isSelected = day === selectedDay;
    const textColor = isSelected ? 'surface' : 'onPrimary';

    return (
      <AppPressable
        key={day}
        role="radio"
        aria-checked={isSelected}
        label={`${date}, ${t('units.distance', { km })}`}
        onPress={() => onSelect(isSelected ? null : day)}
        style={[
          styles.cell,
          styles.walkedCell,
          {
            backgroundColor: isSelected ? colors.text : colors.primary,
            borderColor: colors.surface,
          },
        ]}
      >
        <AppText
          variant="subhead"
          weight="bold"
          color={textColor}
          style={day === today && styles.today}
        >
          {String(getDayOfMonth(day))}
        </AppText>
        <AppText variant="smallUnit" weight="semibold" color={textColor}>
          {km}
        </AppText>
      </AppPressable>
    );
  }

  function renderEmptyDay(day: DayNumber): ReactNode {
    return (
      <View key={day} aria-hidden style={styles.cell}>
        <AppText
          variant="subhead"
          weight={day === today ? 'bold' : 'regular'}
          color={day > today ? 'textSecondary' : 'text'}
          style={day === today && styles.today}
        >
          {String(getDayOfMonth(day))}
        </AppText>
      </View>
    );
  }

  return (
    <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
      <Row aria-hidden>
        {listWeekDays(month).map((day) => (
          <AppText
            key={day}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(getDayStartMs(day), language, 'weekday')}
          </AppText>
        ))}
      </Row>
      <Row align="stretch" style={styles.days}>
        <View style={{ width: `${leadingDayCount * COLUMN_WIDTH_PERCENT}%` }} />
        {listMonthDays(month).map((day) =>
          calendar.has(day) ? renderWalkedDay(day) : renderEmptyDay(day)
        )}
      </Row>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  weekday: { width: `${COLUMN_WIDTH_PERCENT}%` },
  days: { flexWrap: 'wrap' },
  cell: {
    width: `${COLUMN_WIDTH_PERCENT}%`,
    minHeight: sizes.touchTarget + spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  walkedCell: {
    borderWidth: spacing.xxs,
    borderRadius: radii.control + spacing.xxs,
  },
  today: { textDecorationLine: 'underline' },
});
