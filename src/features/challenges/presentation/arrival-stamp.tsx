import type { ReactNode } from 'react';

import { formatStampDate } from '@/core/format/dates';
import { getLine, getStopByStationId } from '@/features/rail/domain/line';
import { StationStamp } from '@/features/rail/presentation/stamp';

import { getLineTotals } from '../domain/line-totals';
import type { SegmentRecord } from '../domain/segment-record';
import { useChallengeStore } from './challenge-store';
import { StampAnimation } from './stamp-animation';

interface ArrivalStampProps {
  readonly record: SegmentRecord;
  readonly size: number;
  /** Animates the stamp, if this arrival earned it. */
  readonly isAnimated?: boolean;
}

/** The stamp of the station at which `record` arrived. */
export function ArrivalStamp({
  record,
  size,
  isAnimated = false,
}: ArrivalStampProps): ReactNode {
  const { lineId, toStationId, arrivedAt } = record;
  const walks = useChallengeStore((state) => state.history.walks);
  const firstVisit = getLineTotals(walks, lineId).firstVisits.get(toStationId);
  const earnedAt = firstVisit?.visitedAt ?? arrivedAt;

  return (
    <StampAnimation
      key={record.id}
      isEnabled={isAnimated && earnedAt === arrivedAt}
    >
      <StationStamp
        stop={getStopByStationId(getLine(lineId), toStationId)}
        dateLabel={formatStampDate(earnedAt)}
        size={size}
      />
    </StampAnimation>
  );
}
