import { hoursToSeconds } from 'date-fns/hoursToSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { SegmentedControl } from '@/core/components/segmented-control';

const TIME_OPTIONS = [
  { name: 'halfHour', hours: 0.5 },
  { name: 'oneHour', hours: 1 },
  { name: 'twoHours', hours: 2 },
  { name: 'halfDay', hours: 4 },
] as const;

export const DEFAULT_AVAILABLE_SEC = hoursToSeconds(1);

interface TimeOptionsProps {
  readonly availableSec: number;
  readonly onChange: (availableSec: number) => void;
}

export function TimeOptions({
  availableSec,
  onChange,
}: TimeOptionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <AppText role="heading" variant="heading">
        {t('planner.timeTitle')}
      </AppText>
      <SegmentedControl
        label={t('planner.timeTitle')}
        options={TIME_OPTIONS.map(({ name, hours }) => ({
          value: hoursToSeconds(hours),
          label: t(`planner.time.${name}`),
        }))}
        value={availableSec}
        onChange={onChange}
      />
    </Column>
  );
}
