import type { ReactNode } from 'react';

import { formatStampDate } from '@/core/format/dates';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { getLine, getStopByStationId } from '@/features/rail/domain/line';
import { StationStamp } from '@/features/rail/presentation/stamp';

interface RecordStampProps {
  readonly record: SegmentRecord;
  readonly size: number;
}

/** The stamp of the station reached, dated by `record` and not by the first visit. */
export function RecordStamp({ record, size }: RecordStampProps): ReactNode {
  return (
    <StationStamp
      stop={getStopByStationId(getLine(record.lineId), record.toStationId)}
      dateLabel={formatStampDate(record.arrivedAt)}
      size={size}
    />
  );
}
