import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import InfoIcon from 'lucide-static/icons/info.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { ContentSheet } from '@/core/components/content-sheet';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { Notice } from '@/core/components/notice';
import { StatRow } from '@/core/components/stat-row';
import { formatKm } from '@/core/format/numbers';
import { useTheme } from '@/core/theme/use-theme';
import { type Challenge } from '@/features/challenges/domain/challenge';
import {
  countUnwalkedStations,
  isLineComplete,
  type LineTotals,
} from '@/features/challenges/domain/line-totals';
import { OpenChallengeCard } from '@/features/challenges/presentation/open-challenge-card';
import {
  buildCountStat,
  buildTotalsStats,
} from '@/features/challenges/presentation/stats';

import { sumUnwalkedKm } from '../../domain/line-status';

interface LineSummaryProps {
  readonly totals: LineTotals;
  readonly openChallenges: readonly Challenge[];
}

export function LineSummary({
  totals,
  openChallenges,
}: LineSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stats = [
    ...buildTotalsStats(totals, t),
    buildCountStat(
      t('lineDetail.runs', { count: totals.completedRuns }),
      totals.completedRuns
    ),
  ];

  function describeProgress(): string {
    if (totals.walkedStationIds.length === 0) return t('lineDetail.notStarted');
    if (isLineComplete(totals)) return t('lineDetail.allWalked');
    return t('lineDetail.left', {
      stations: t('units.stations', { count: countUnwalkedStations(totals) }),
      km: formatKm(sumUnwalkedKm(totals)),
    });
  }

  return (
    <ContentSheet>
      <Card style={{ backgroundColor: colors.fill, boxShadow: 'none' }}>
        <StatRow stats={stats} />
        <Row gap="sm">
          <Icon source={FootprintsIcon} size="sm" color="textSecondary" />
          <AppText
            variant="footnote"
            weight="semibold"
            color="textSecondary"
            style={styles.progress}
          >
            {describeProgress()}
          </AppText>
        </Row>
      </Card>
      {openChallenges.map((challenge) => (
        <OpenChallengeCard
          key={challenge.id}
          challenge={challenge}
          hasResumeButton={false}
        />
      ))}
      {totals.lineId === 'fukutoshin' && (
        <Notice icon={InfoIcon} message={t('lineDetail.sharedTrack')} />
      )}
    </ContentSheet>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
