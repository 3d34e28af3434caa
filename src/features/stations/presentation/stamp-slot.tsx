import type { ReactNode } from 'react';

import { formatStampDate } from '@/core/format/dates';
import {
  StationStamp,
  UnearnedStamp,
} from '@/features/rail/presentation/stamp';

import type { StopStamp } from '../domain/stop-stamp';

interface StampSlotProps {
  readonly stamp: StopStamp;
  readonly size: number;
}

export function StampSlot({
  stamp: { stop, firstVisit },
  size,
}: StampSlotProps): ReactNode {
  if (!firstVisit) return <UnearnedStamp stop={stop} size={size} />;

  return (
    <StationStamp
      stop={stop}
      dateLabel={formatStampDate(firstVisit.visitedAt)}
      size={size}
    />
  );
}
