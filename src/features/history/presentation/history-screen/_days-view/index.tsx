import CalendarIcon from 'lucide-static/icons/calendar-days.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { StatusMessage } from '@/core/components/status-message';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getMonthStart, listMonthDays } from '@/core/time/calendar';
import type { DayNumber } from '@/core/time/japan-time';
import { useToday } from '@/core/time/use-today';
import type { Walk } from '@/features/challenges/domain/walk';
import { buildWalkingCalendar } from '@/features/challenges/domain/walking-calendar';

import { listDayWalks } from '../../../domain/day-walks';
import { calculateMonthRange } from '../../../domain/month-range';
import { CardList } from '../_card-list';
import { DayWalkCard } from './_day-walk-card';
import { MonthGrid } from './_month-grid';
import { MonthHeader } from './_month-header';
import { WeekSummary } from './_week-summary';

const FIRST_FRAME_CARD_COUNT = 1;

interface DaysViewProps {
  readonly walks: readonly Walk[];
}

/** A month's calendar and totals, above a card for each day's walk. */
export function DaysView({ walks }: DaysViewProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const today = useToday();
  const [pickedMonth, setPickedMonth] = useState<DayNumber | null>(null);
  const [pickedDay, setPickedDay] = useState<DayNumber | null>(null);
  const calendar = buildWalkingCalendar(walks);
  const month = pickedMonth ?? getMonthStart(today);
  const walkedDays = listMonthDays(month).filter((day) => calendar.has(day));
  // An edit or a deletion can remove the picked day's legs.
  const selectedDay = walkedDays.find((day) => day === pickedDay) ?? null;

  function changeMonth(nextMonth: DayNumber): void {
    setPickedMonth(nextMonth);
    setPickedDay(null);
  }

  return (
    <CardList
      items={listDayWalks(
        calendar,
        selectedDay === null ? walkedDays : [selectedDay]
      )}
      firstFrameItemCount={FIRST_FRAME_CARD_COUNT}
      keyExtractor={({ day, challengeId }) => `${day}/${challengeId}`}
      renderItem={({ item }) => (
        <DayWalkCard dayWalk={item} isToday={item.day === today} />
      )}
      ListHeaderComponent={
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
          <WeekSummary
            calendar={calendar}
            day={selectedDay ?? today}
            today={today}
          />
        </Card>
      }
      ListEmptyComponent={
        <StatusMessage
          icon={CalendarIcon}
          message={t('calendar.emptyMonth')}
          action={{ label: t('history.pickLine'), onPress: navigateHome }}
        />
      }
      ListFooterComponent={
        selectedDay === null ? null : (
          <Button
            label={t('calendar.showMonth')}
            variant="plain"
            size="small"
            onPress={() => setPickedDay(null)}
          />
        )
      }
    />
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
