import ExpandIcon from 'lucide-static/icons/chevron-down.svg';
import PreviousIcon from 'lucide-static/icons/chevron-left.svg';
import NextIcon from 'lucide-static/icons/chevron-right.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { formatDate } from '@/core/format/dates';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatInteger, formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { sizes } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { getMonthStart, listMonthDays } from '@/core/time/calendar';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import {
  summarizeDays,
  type WalkingCalendar,
} from '@/features/challenges/domain/walking-calendar';

import type { MonthRange } from '../../../domain/month-range';
import { MonthPicker } from './_month-picker';

interface MonthHeaderProps {
  readonly calendar: WalkingCalendar;
  readonly month: DayNumber;
  readonly range: MonthRange;
  readonly onChange: (month: DayNumber) => void;
}

/** The month's name and totals, which open the month picker, between two steppers. */
export function MonthHeader(props: MonthHeaderProps): ReactNode {
  const { calendar, month, range, onChange } = props;
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthName = formatDate(
    getDayStartMs(month),
    useLanguage(),
    'yearMonth'
  );
  const { walkedDayCount, km, kcal } = summarizeDays(
    calendar,
    listMonthDays(month)
  );
  const summary = joinPhrases([
    t('calendar.dayCount', { count: walkedDayCount }),
    t('units.distance', { km: formatKm(km) }),
    t('units.kcalEstimate', { kcal: formatInteger(kcal) }),
  ]);

  return (
    <Row>
      <IconButton
        icon={PreviousIcon}
        label={t('calendar.previousMonth')}
        variant="plain"
        isRepeatable
        isDisabled={month <= range.firstMonth}
        onPress={() => onChange(getMonthStart(month, -1))}
      />
      <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
        <AppPressable
          label={`${monthName}, ${summary}`}
          accessibilityHint={t('calendar.pickMonth')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <Row gap="xs">
            <AppText weight="semibold">{monthName}</AppText>
            <Icon source={ExpandIcon} size="sm" color="accent" />
          </Row>
          <AppText variant="caption" color="textSecondary" align="center">
            {summary}
          </AppText>
        </AppPressable>
      </TextScaleLimit>
      <IconButton
        icon={NextIcon}
        label={t('calendar.nextMonth')}
        variant="plain"
        isRepeatable
        isDisabled={month >= range.lastMonth}
        onPress={() => onChange(getMonthStart(month, 1))}
      />
      {isPickerOpen && (
        <MonthPicker {...props} onClose={() => setIsPickerOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
