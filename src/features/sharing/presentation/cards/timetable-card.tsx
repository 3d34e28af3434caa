import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/flex';

import { buildTimetable, splitIntoColumns } from '../../domain/timetable';
import { CardFrame, type CardProps } from './_card-frame';
import { TimetableEntry } from './_timetable-entry';

/** The departures, arrivals and breaks, in one large column or two small ones. */
export function TimetableCard({ line, records }: CardProps): ReactNode {
  const columns = splitIntoColumns(buildTimetable(records));

  return (
    <CardFrame line={line} records={records}>
      <Row gap="xs" align="flex-start">
        {columns.map((rows, columnIndex) => (
          <Column key={columnIndex} flex={1}>
            {rows.map((row, rowIndex) => (
              <TimetableEntry
                key={rowIndex}
                row={row}
                trackColor={line.colorHex}
                size={columns.length === 1 ? 'large' : 'small'}
              />
            ))}
          </Column>
        ))}
      </Row>
    </CardFrame>
  );
}
