import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { formatDate } from '@/core/format/dates';
import { formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { Sheet } from '@/core/overlays/sheet';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { opacities, radii, sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import { getYear, listMonthDays, listMonthStarts } from '@/core/time/calendar';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import {
  summarizeDays,
  type WalkingCalendar,
} from '@/features/challenges/domain/walking-calendar';

import { listYears, type MonthRange } from '../../../domain/month-range';
import { ChipGroup } from '../_chip-group';

interface MonthPickerProps {
  readonly calendar: WalkingCalendar;
  readonly month: DayNumber;
  readonly range: MonthRange;
  readonly onChange: (month: DayNumber) => void;
  readonly onClose: () => void;
}

/** The years with records, and the distance of each month of the selected year. */
export function MonthPicker({
  calendar,
  month: selectedMonth,
  range,
  onChange,
  onClose,
}: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const [year, setYear] = useState(getYear(selectedMonth));

  function renderMonth(month: DayNumber): ReactNode {
    const startMs = getDayStartMs(month);
    const { km } = summarizeDays(calendar, listMonthDays(month));
    const distance = t('units.distance', { km: formatKm(km) });
    const isWalked = km > 0;
    const isSelected = month === selectedMonth;
    const isDisabled = month < range.firstMonth || month > range.lastMonth;

    return (
      <AppPressable
        key={month}
        label={`${formatDate(startMs, language, 'yearMonth')}, ${distance}`}
        accessibilityState={{ selected: isSelected }}
        disabled={isDisabled}
        onPress={() => {
          onClose();
          onChange(month);
        }}
        style={[
          styles.month,
          { backgroundColor: isWalked ? colors.primaryTint : colors.fill },
          isSelected && [styles.selected, { borderColor: colors.accent }],
          isDisabled && { opacity: opacities.disabled },
        ]}
      >
        <AppText weight="semibold">
          {formatDate(startMs, language, 'month')}
        </AppText>
        {isWalked && (
          <AppText variant="caption" weight="semibold" color="accent">
            {distance}
          </AppText>
        )}
      </AppPressable>
    );
  }

  return (
    <Sheet title={t('calendar.pickMonth')} onClose={onClose}>
      <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
        <View style={styles.years}>
          <ChipGroup
            label={t('calendar.year')}
            options={listYears(range).map((value) => ({
              value,
              label: t('calendar.yearName', { year: value }),
            }))}
            value={year}
            onChange={setYear}
          />
        </View>
        <Row gap="sm" align="stretch" style={styles.months}>
          {listMonthStarts(year).map(renderMonth)}
        </Row>
      </TextScaleLimit>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { marginHorizontal: -spacing.lg },
  months: { flexWrap: 'wrap' },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: sizes.primaryButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: { borderWidth: spacing.xxs },
});
