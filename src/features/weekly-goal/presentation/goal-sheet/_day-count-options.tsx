import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CircleOption,
  CircleOptionRow,
} from '@/core/components/circle-options';

const DAY_COUNTS = [1, 2, 3, 4, 5, 6, 7];

interface DayCountOptionsProps {
  readonly value: number;
  readonly onChange: (dayCount: number) => void;
}

export function DayCountOptions({
  value,
  onChange,
}: DayCountOptionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CircleOptionRow role="radiogroup" label={t('weeklyGoal.title')}>
      {DAY_COUNTS.map((dayCount) => (
        <CircleOption
          key={dayCount}
          role="radio"
          label={t('weeklyGoal.daysPerWeek', { count: dayCount })}
          text={String(dayCount)}
          isChecked={dayCount === value}
          uncheckedColor={dayCount < value ? 'primaryTint' : 'fill'}
          onPress={() => onChange(dayCount)}
        />
      ))}
    </CircleOptionRow>
  );
}
