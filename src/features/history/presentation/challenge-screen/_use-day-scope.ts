import { useLocalSearchParams } from 'expo-router';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentedControl } from '@/core/components/segmented-control';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { getDayStartMs, toDayNumber } from '@/core/time/japan-time';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';

type ScopeName = 'day' | 'challenge';

interface DayScope {
  readonly records: readonly SegmentRecord[];
  /** Defined if the day and the whole challenge differ. */
  readonly scopeControl?: ComponentProps<typeof SegmentedControl<ScopeName>>;
}

/** Limits `walk` to the route's `day` parameter, if that day has only some of its legs. */
export function useDayScope({ records }: Walk): DayScope {
  const { t } = useTranslation();
  const language = useLanguage();
  const day = Number(useLocalSearchParams<{ day?: string }>().day);
  const [scopeName, setScopeName] = useState<ScopeName>('day');
  const dayRecords = records.filter(
    (record) => toDayNumber(record.arrivedAt) === day
  );
  if (dayRecords.length === 0 || dayRecords.length === records.length)
    return { records };

  const scopeControl: DayScope['scopeControl'] = {
    label: t('challengeDetail.scope'),
    options: [
      {
        value: 'day',
        label: formatDate(getDayStartMs(day), language, 'weekdayDate'),
      },
      { value: 'challenge', label: t('challengeDetail.allDays') },
    ],
    value: scopeName,
    onChange: setScopeName,
  };
  return { records: scopeName === 'day' ? dayRecords : records, scopeControl };
}
