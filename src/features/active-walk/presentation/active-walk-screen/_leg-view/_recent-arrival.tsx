import EditTimesIcon from 'lucide-static/icons/clock.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections/get-item';
import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { listLastArrivalRecords } from '@/features/challenges/domain/undo-window';
import type { Walk } from '@/features/challenges/domain/walk';
import { ArrivalStamp } from '@/features/challenges/presentation/arrival-stamp';
import { formatRecordsSummary } from '@/features/challenges/presentation/stats';
import { TimeMark } from '@/features/corrections/presentation/time-mark';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { UndoButton } from '../_undo-button';

interface RecentArrivalProps {
  readonly walk: Walk;
  readonly onEditNote: (record: SegmentRecord) => void;
  readonly onEditTimes: (record: SegmentRecord) => void;
}

/** The arrival that can still be undone. Tapping it opens its note. */
export function RecentArrival({
  walk,
  onEditNote,
  onEditTimes,
}: RecentArrivalProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const records = listLastArrivalRecords(walk);
  const lastRecord = getItem(records, records.length - 1);
  const station = useRailNames().getStationName(lastRecord.toStationId);
  const summary = formatRecordsSummary(records, t);

  return (
    <Row gap="xs">
      <AppPressable
        label={`${t('notes.addFor', { station })}, ${summary}`}
        onPress={() => onEditNote(lastRecord)}
        style={styles.arrival}
      >
        <ArrivalStamp record={lastRecord} size={sizes.touchTarget} isAnimated />
        <Column flex={1}>
          <Row gap="xs">
            <AppText
              variant={isNarrow ? 'footnote' : 'subhead'}
              weight="semibold"
              style={styles.station}
            >
              {station}
            </AppText>
            <Icon source={NoteIcon} size="sm" color="textSecondary" />
          </Row>
          {getTimeMark(lastRecord) ? (
            <TimeMark record={lastRecord} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          )}
        </Column>
      </AppPressable>
      <IconButton
        icon={EditTimesIcon}
        label={t('corrections.editTimes')}
        variant="plain"
        onPress={() => onEditTimes(lastRecord)}
      />
      <UndoButton walk={walk} size="small" style={styles.undo} />
    </Row>
  );
}

const styles = StyleSheet.create({
  arrival: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  station: { flexShrink: 1 },
  undo: { paddingHorizontal: spacing.md },
});
