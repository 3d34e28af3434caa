import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/core/collections/group-by';
import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { useDeferredItems } from '@/core/state/use-deferred-items';
import { getDayStartMs, toDayNumber } from '@/core/time/japan-time';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { calculateBreakSec } from '@/features/challenges/domain/walk-timing';

import { BreakRow } from './_break-row';
import { EditableLeg } from './_editable-leg';
import { LegColumns } from './_leg-columns';

const FIRST_FRAME_ROW_COUNT = 3;

interface LegTableProps {
  readonly records: readonly SegmentRecord[];
  /** The id of the record to highlight. */
  readonly selectedId: string | null;
}

/** One row of column heads, then each day's legs and breaks. */
export function LegTable({ records, selectedId }: LegTableProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const visibleRecords = useDeferredItems(records, FIRST_FRAME_ROW_COUNT);
  const entriesByDay = groupBy([...visibleRecords.entries()], ([, record]) =>
    toDayNumber(record.arrivedAt)
  );

  return (
    <>
      <LegColumns
        isHeader
        values={[
          t('stats.time'),
          t('units.km'),
          t('challengeDetail.kcalColumn'),
          t('challengeDetail.arrivalColumn'),
        ]}
      >
        <AppText role="heading" weight="bold">
          {t('stats.legs')}
        </AppText>
      </LegColumns>
      {[...entriesByDay].map(([day, entries]) => (
        <Column key={day} gap="xxs">
          <AppText
            role="heading"
            variant="footnote"
            weight="bold"
            color="accent"
          >
            {formatDate(getDayStartMs(day), language, 'weekdayDate')}
          </AppText>
          {entries.map(([index, record]) => (
            <Fragment key={record.id}>
              <BreakRow
                breakSec={calculateBreakSec(record, records[index - 1])}
              />
              <EditableLeg
                record={record}
                isSelected={record.id === selectedId}
              />
            </Fragment>
          ))}
        </Column>
      ))}
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('challengeDetail.tableHint')}
      </AppText>
    </>
  );
}
