import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { StatRow } from '@/core/components/stat-row';
import { formatClockTime } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';

import { hasEstimatedTime, isSingleDay } from '../../domain/shared-records';
import { MIN_LISTED_BREAK_SEC } from '../../domain/timetable';
import { buildCardStats, markEstimate } from '../format-times';
import { RULE_WIDTH } from './card-layout';

interface SummaryTotalsProps {
  readonly records: readonly SegmentRecord[];
}

/** The totals, above the leg count, a single day's clock times and the breaks. */
export function SummaryTotals({ records }: SummaryTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { startMs, finishMs, breakSec } = summarizeTiming(records);
  const clockRange = `${formatClockTime(startMs)} – ${formatClockTime(finishMs)}`;
  const breakTotal = t('sharing.breakTotal', {
    duration: formatDuration(breakSec, t),
  });
  const isEstimated = records.some(hasEstimatedTime);
  const hasBreaks = breakSec >= MIN_LISTED_BREAK_SEC;
  const stats = buildCardStats(records, t);
  // Without breaks, the total time would repeat the moving time.
  const lastStat = hasBreaks ? stats.totalTime : stats.calories;

  return (
    <Column gap="sm">
      <Column style={[styles.stats, { borderColor: colors.fill }]}>
        <StatRow
          figureSize="wide"
          stats={[stats.distance, stats.movingTime, lastStat]}
        />
      </Column>
      <AppText variant="caption" color="textSecondary" align="center">
        {joinPhrases([
          t('units.legs', { count: records.length }),
          isSingleDay(records) && markEstimate(clockRange, isEstimated),
          hasBreaks && markEstimate(breakTotal, isEstimated),
        ])}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  stats: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopWidth: RULE_WIDTH,
    borderBottomWidth: RULE_WIDTH,
  },
});
