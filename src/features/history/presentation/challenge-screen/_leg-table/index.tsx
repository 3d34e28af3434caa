import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/core/collections/group-by';
import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { getDayStartMs, toDayNumber } from '@/core/time/japan-time';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

import { EditableLeg } from './_editable-leg';
import { LegColumns } from './_leg-columns';

interface LegTableProps {
  readonly records: readonly SegmentRecord[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number) => void;
}

export function LegTable({
  records,
  selectedIndex,
  onSelect,
}: LegTableProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const entriesByDay = groupBy([...records.entries()], ([, record]) =>
    toDayNumber(record.arrivedAt)
  );

  return (
    <>
      {[...entriesByDay].map(([day, entries]) => (
        <Column key={day} gap="xxs">
          <LegColumns
            isHeader
            values={[
              t('stats.time'),
              t('units.km'),
              t('challengeDetail.kcalColumn'),
              t('challengeDetail.arrivalColumn'),
            ]}
          >
            <AppText
              role="heading"
              variant="subhead"
              weight="bold"
              color="accent"
            >
              {formatDate(getDayStartMs(day), language, 'weekdayDate')}
            </AppText>
          </LegColumns>
          {entries.map(([index, record]) => (
            <EditableLeg
              key={record.id}
              record={record}
              isSelected={index === selectedIndex}
              onSelect={() => onSelect(index)}
            />
          ))}
        </Column>
      ))}
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('challengeDetail.tableHint')}
      </AppText>
    </>
  );
}
