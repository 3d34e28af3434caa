import { router } from 'expo-router';
import PreviousIcon from 'lucide-static/icons/chevron-left.svg';
import NextIcon from 'lucide-static/icons/chevron-right.svg';
import RestIcon from 'lucide-static/icons/coffee.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { IconButton } from '@/core/components/icon-button';
import { Notice } from '@/core/components/notice';
import { formatDate } from '@/core/format/dates';
import { formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { ListSheet } from '@/core/overlays/list-sheet';
import { spacing } from '@/core/theme/tokens';
import { getMonthStart, listMonthDays } from '@/core/time/calendar';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import { compareTimestamps } from '@/core/time/timestamp';
import {
  summarizeDays,
  type WalkingCalendar,
} from '@/features/challenges/domain/walking-calendar';

import { CalendarLeg } from './_calendar-leg';
import { MonthGrid } from './_month-grid';

interface MonthSheetProps {
  readonly calendar: WalkingCalendar;
  readonly today: DayNumber;
  readonly onClose: () => void;
}

export function MonthSheet({
  calendar,
  today,
  onClose,
}: MonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedDay, setSelectedDay] = useState(today);
  const selectedMs = getDayStartMs(selectedDay);
  const month = summarizeDays(calendar, listMonthDays(selectedDay));
  const records = [...(calendar.get(selectedDay) ?? [])].sort((a, b) =>
    compareTimestamps(a.arrivedAt, b.arrivedAt)
  );

  /** Selects the month's first walked day, or else its first day. */
  function changeMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDay, monthOffset);
    const walkedDay = listMonthDays(monthStart).find((day) =>
      calendar.has(day)
    );
    setSelectedDay(walkedDay ?? monthStart);
  }

  function openChallenge(challengeId: string): void {
    onClose();
    router.navigate(`/challenges/${challengeId}`);
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <Row>
        <IconButton
          icon={PreviousIcon}
          label={t('calendar.previousMonth')}
          variant="plain"
          onPress={() => changeMonth(-1)}
        />
        <Column flex={1} align="center">
          <AppText role="heading" weight="semibold">
            {formatDate(selectedMs, language, 'yearMonth')}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('calendar.monthSummary', {
              km: formatKm(month.km),
              count: month.walkedDayCount,
            })}
          </AppText>
        </Column>
        <IconButton
          icon={NextIcon}
          label={t('calendar.nextMonth')}
          variant="plain"
          isDisabled={getMonthStart(selectedDay, 1) > today}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <MonthGrid
        calendar={calendar}
        selectedDay={selectedDay}
        onSelect={setSelectedDay}
      />
      <AppText role="heading" weight="semibold">
        {formatDate(selectedMs, language, 'weekdayDate')}
      </AppText>
    </Column>
  );

  return (
    <ListSheet
      title={t('calendar.title')}
      onClose={onClose}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Notice icon={RestIcon} message={t('calendar.restDay')} />
      }
      data={records}
      renderItem={({ item }) => (
        <CalendarLeg
          record={item}
          onPress={() => openChallenge(item.challengeId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
