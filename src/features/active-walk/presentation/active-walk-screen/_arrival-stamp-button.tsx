import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/core/components/app-pressable';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { ArrivalStamp } from '@/features/challenges/presentation/arrival-stamp';
import { getLine, getStopByStationId } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { Glow } from './_glow';
import type { OverlayHandler } from './_walk-overlay';

interface ArrivalStampButtonProps {
  readonly record: SegmentRecord;
  readonly size: number;
  readonly onOpen: OverlayHandler;
}

/** The large stamp of an arrival. It opens the station sheet. */
export function ArrivalStampButton({
  record,
  size,
  onOpen,
}: ArrivalStampButtonProps): ReactNode {
  const { t } = useTranslation();
  const station = useRailNames().getStationName(record.toStationId);
  const stop = getStopByStationId(getLine(record.lineId), record.toStationId);

  return (
    <AppPressable
      label={t('activeWalk.stampLabel', { station })}
      onPress={() => onOpen({ name: 'station', stop })}
    >
      <Glow color={stop.line.colorHex} blurRadius={size / 8}>
        <ArrivalStamp record={record} size={size} isAnimated />
      </Glow>
    </AppPressable>
  );
}
