import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FittedText } from '@/core/components/fitted-text';
import { Column } from '@/core/components/flex';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatInteger, formatKm } from '@/core/format/numbers';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { sumRecords } from '@/features/challenges/domain/totals';
import { listLastArrivalRecords } from '@/features/challenges/domain/undo-window';
import type { Walk } from '@/features/challenges/domain/walk';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { GoalAcknowledgement } from '@/features/weekly-goal/presentation/goal-acknowledgement';

import { EditTimesButton } from '../../_edit-times-button';
import type { OverlayHandler } from '../../_walk-overlay';
import { OutcomeLabel } from './_outcome-label';

interface ArrivalSummaryProps {
  readonly walk: Walk;
  readonly record: SegmentRecord;
  readonly onOpen: OverlayHandler;
}

/** The count, the station, the figures of the legs just recorded, and the weekly goal. */
export function ArrivalSummary({
  walk,
  record,
  onOpen,
}: ArrivalSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { isShort, isNarrow, isLargeText } = useScreenSize();
  const isCompact = isShort && isNarrow && !isLargeText;
  const station = useRailNames().getStationName(record.toStationId);
  const { km, kcal, sec } = sumRecords(listLastArrivalRecords(walk));

  return (
    <Column
      gap={isCompact ? undefined : 'sm'}
      style={isLargeText ? styles.fullWidth : styles.besideStamp}
    >
      <OutcomeLabel walk={walk} record={record} />
      <FittedText maxVariant={isCompact ? 'body' : 'title'}>
        {station}
      </FittedText>
      <EditTimesButton
        record={record}
        timeText={formatDuration(sec, t)}
        detailText={joinPhrases([
          t('units.distance', { km: formatKm(km) }),
          t('units.kcalEstimate', { kcal: formatInteger(kcal) }),
        ])}
        onOpen={onOpen}
      />
      <GoalAcknowledgement record={record} />
    </Column>
  );
}

const styles = StyleSheet.create({
  besideStamp: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
});
