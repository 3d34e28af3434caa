import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { formatClockTime, formatDate } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { useLanguage } from '@/core/i18n/use-language';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';
import { isSingleDay } from '@/features/sharing/domain/shared-records';

interface TimingRowsProps {
  readonly records: readonly SegmentRecord[];
  /** If false, the end is labelled as the last arrival instead of the finish. */
  readonly includesFinish: boolean;
}

export function TimingRows({
  records,
  includesFinish,
}: TimingRowsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { startMs, finishMs, totalSec, breakSec } = summarizeTiming(records);
  const formatInstant = (epochMs: number): string =>
    isSingleDay(records)
      ? formatClockTime(epochMs)
      : `${formatDate(epochMs, language, 'weekdayDate')} ${formatClockTime(epochMs)}`;
  const rows = [
    { label: t('challengeDetail.start'), value: formatInstant(startMs) },
    {
      label: t(
        includesFinish
          ? 'challengeDetail.finish'
          : 'challengeDetail.lastArrival'
      ),
      value: formatInstant(finishMs),
    },
    {
      label: t('challengeDetail.totalTime'),
      value: formatDuration(totalSec, t),
    },
    {
      label: t('challengeDetail.breaks'),
      value:
        breakSec > 0
          ? formatDuration(breakSec, t)
          : t('challengeDetail.noBreaks'),
    },
  ];

  return (
    <Column gap="sm" style={[styles.rows, { borderColor: colors.outline }]}>
      {rows.map(({ label, value }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          justify="space-between"
          style={styles.row}
        >
          <AppText variant="subhead" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="subhead" weight="semibold">
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  row: { flexWrap: 'wrap', columnGap: spacing.md },
});
