import CalendarIcon from 'lucide-static/icons/calendar-days.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { StatusMessage } from '@/core/components/status-message';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getMonthStart, listMonthDays } from '@/core/time/calendar';
import type { DayNumber } from '@/core/time/japan-time';
import { useToday } from '@/core/time/use-today';
import type { Walk } from '@/features/challenges/domain/walk';
import { buildWalkingCalendar } from '@/features/challenges/domain/walking-calendar';

import { listDayWalks } from '../../../domain/day-walks';
import { calculateMonthRange } from '../../../domain/month-range';
import { DayWalkList } from './_day-walk-list';
import { MonthGrid } from './_month-grid';
import { MonthHeader } from './_month-header';
import { WeekSummary } from './_week-summary';

interface DaysViewProps {
  readonly walks: readonly Walk[];
}

/** A month's calendar and totals, above a card for each day's walk. */
export function DaysView({ walks }: DaysViewProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const paddingBottom = useBottomPadding();
  const today = useToday();
  const [pickedMonth, setPickedMonth] = useState<DayNumber | null>(null);
  const [pickedDay, setPickedDay] = useState<DayNumber | null>(null);
  const calendar = buildWalkingCalendar(walks);
  const currentMonth = getMonthStart(today);
  const month = pickedMonth ?? currentMonth;
  const walkedDays = listMonthDays(month).filter((day) => calendar.has(day));
  // An edit or a deletion can remove the picked day's legs.
  const selectedDay = walkedDays.find((day) => day === pickedDay) ?? null;
  const listedDays = selectedDay === null ? walkedDays : [selectedDay];

  function changeMonth(nextMonth: DayNumber): void {
    setPickedMonth(nextMonth);
    setPickedDay(null);
  }

  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <Card style={[styles.calendar, isNarrow && styles.narrowCalendar]}>
        <MonthHeader
          calendar={calendar}
          month={month}
          range={calculateMonthRange(calendar, today)}
          onChange={changeMonth}
        />
        <MonthGrid
          calendar={calendar}
          month={month}
          today={today}
          selectedDay={selectedDay}
          onSelect={setPickedDay}
        />
        {(selectedDay !== null || month === currentMonth) && (
          <WeekSummary
            calendar={calendar}
            day={selectedDay ?? today}
            today={today}
          />
        )}
      </Card>
      <DayWalkList
        key={month}
        dayWalks={listDayWalks(calendar, listedDays)}
        today={today}
      />
      {walkedDays.length === 0 && (
        <StatusMessage
          icon={CalendarIcon}
          message={t('calendar.emptyMonth')}
          action={{ label: t('history.pickLine'), onPress: navigateHome }}
        />
      )}
      {selectedDay !== null && (
        <Button
          label={t('calendar.showMonth')}
          variant="plain"
          size="small"
          onPress={() => setPickedDay(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  calendar: {
    gap: spacing.xs,
    marginVertical: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  // Keeps a day 44 pt wide on a 320 pt screen.
  narrowCalendar: { marginHorizontal: spacing.xs, paddingHorizontal: 0 },
});
