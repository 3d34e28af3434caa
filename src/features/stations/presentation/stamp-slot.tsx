import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { formatStampDate } from '@/core/format/dates';
import { TextScaleLimit } from '@/core/theme/text-scale';
import type { Visit } from '@/features/challenges/domain/visits';
import type { Stop } from '@/features/rail/domain/line';
import { EmptyStamp, StationStamp } from '@/features/rail/presentation/stamp';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

export interface StampSlotProps {
  readonly stop: Stop;
  readonly firstVisit: Visit | undefined;
  readonly size: number;
}

export function StampSlot({
  stop,
  firstVisit,
  size,
}: StampSlotProps): ReactNode {
  const { getStationName } = useRailNames();

  if (firstVisit) {
    return (
      <StationStamp
        stop={stop}
        dateLabel={formatStampDate(firstVisit.visitedAt)}
        size={size}
      />
    );
  }
  return (
    <EmptyStamp size={size}>
      <TextScaleLimit max={1}>
        <AppText variant="footnote" weight="semibold" color="textSecondary">
          {stop.code}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {getStationName(stop.station.id)}
        </AppText>
      </TextScaleLimit>
    </EmptyStamp>
  );
}
