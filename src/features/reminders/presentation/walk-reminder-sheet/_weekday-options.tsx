import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CircleOption,
  CircleOptionRow,
} from '@/core/components/circle-options';

import { WEEKDAYS } from '../weekdays';

interface WeekdayOptionsProps {
  /** ISO weekdays. */
  readonly value: readonly number[];
  readonly onChange: (isoDays: number[]) => void;
}

export function WeekdayOptions({
  value,
  onChange,
}: WeekdayOptionsProps): ReactNode {
  const { t } = useTranslation();

  function toggleWeekday(isoDay: number): void {
    onChange(
      value.includes(isoDay)
        ? value.filter((selectedDay) => selectedDay !== isoDay)
        : [...value, isoDay]
    );
  }

  return (
    <CircleOptionRow role="group" label={t('reminders.walk.days')}>
      {WEEKDAYS.map(({ isoDay, key }) => (
        <CircleOption
          key={key}
          role="checkbox"
          label={t(`reminders.weekdays.${key}.full`)}
          text={t(`reminders.weekdays.${key}.short`).charAt(0)}
          isChecked={value.includes(isoDay)}
          onPress={() => toggleWeekday(isoDay)}
        />
      ))}
    </CircleOptionRow>
  );
}
