import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections/get-item';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { Column } from '@/core/components/flex';
import { StatRow } from '@/core/components/stat-row';
import { formatClockTime } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { spacing } from '@/core/theme/tokens';
import { toDayNumber } from '@/core/time/japan-time';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';
import { buildSummaryStats } from '@/features/challenges/presentation/stats';

import { EditTimesButton } from '../_edit-times-button';
import type { OverlayHandler } from '../_walk-overlay';

interface SummaryCardProps {
  /** Must not be empty. */
  readonly records: readonly SegmentRecord[];
  readonly onOpen: OverlayHandler;
}

/** The totals and the times. A walk that spans days shows its day count instead of clock times. */
export function SummaryCard({ records, onOpen }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { startMs, finishMs, breakSec } = summarizeTiming(records);
  const dayCount = new Set(
    records.map(({ arrivedAt }) => toDayNumber(arrivedAt))
  ).size;
  const timeText =
    dayCount > 1
      ? t('activeWalk.overDays', { days: dayCount })
      : `${formatClockTime(startMs)} – ${formatClockTime(finishMs)}`;
  const breakText =
    breakSec >= secondsInMinute
      ? t('activeWalk.breaks', { duration: formatDuration(breakSec, t) })
      : null;

  return (
    <Card style={styles.card}>
      <StatRow stats={buildSummaryStats(records, t)} />
      <Column>
        <Divider />
        <EditTimesButton
          record={getItem(records, records.length - 1)}
          timeText={timeText}
          detailText={breakText}
          isInline
          onOpen={onOpen}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 0 },
});
