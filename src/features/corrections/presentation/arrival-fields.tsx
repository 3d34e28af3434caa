import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/core/components/field-row';
import { DateTimeField } from '@/core/date-time/date-time-field';

interface ArrivalFieldsProps {
  readonly arrivalMs: number;
  readonly timePlaceholder?: string;
  readonly onChange: (arrivalMs: number) => void;
}

export function ArrivalFields({
  arrivalMs,
  timePlaceholder,
  onChange,
}: ArrivalFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FieldRow label={t('corrections.arrived')}>
      <DateTimeField
        label={t('corrections.arrivalDate')}
        mode="date"
        valueMs={arrivalMs}
        onChange={onChange}
      />
      <DateTimeField
        label={t('corrections.arrivalTime')}
        mode="time"
        valueMs={arrivalMs}
        placeholder={timePlaceholder}
        onChange={onChange}
      />
    </FieldRow>
  );
}
