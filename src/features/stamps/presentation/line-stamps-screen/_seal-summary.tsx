import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { findSealVisit } from '@/features/challenges/domain/earned-stamps';
import {
  countUnwalkedStations,
  type LineTotals,
} from '@/features/challenges/domain/line-totals';
import { getLine } from '@/features/rail/domain/line';
import { ArtworkRow } from '@/features/stations/presentation/artwork-row';

import { SealSlot } from '../seal-slot';

const EARNED_SIZE = 128;
const UNEARNED_SIZE = 92;

interface SealSummaryProps {
  readonly totals: LineTotals;
}

export function SealSummary({ totals }: SealSummaryProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isNarrow } = useScreenSize();
  const sealVisit = findSealVisit([totals]);
  const size = sealVisit ? EARNED_SIZE : UNEARNED_SIZE;

  return (
    <ArtworkRow
      accessible
      artwork={<SealSlot totals={totals} size={size} />}
      style={styles.summary}
    >
      <AppText variant={isNarrow ? 'body' : 'heading'} weight="bold">
        {t('stamps.progress', {
          earned: totals.walkedStationIds.length,
          total: getLine(totals.lineId).stationIds.length,
        })}
      </AppText>
      <AppText variant="subhead">
        {sealVisit
          ? t('stamps.sealEarned', {
              date: formatDate(sealVisit.visitedAt, language),
            })
          : t('stamps.sealRemaining', {
              remaining: countUnwalkedStations(totals),
            })}
      </AppText>
    </ArtworkRow>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingTop: spacing.sm },
});
