import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import InfoIcon from 'lucide-static/icons/info.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { ContentSheet } from '@/core/components/content-sheet';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { Notice } from '@/core/components/notice';
import { StatRow } from '@/core/components/stat-row';
import { useTheme } from '@/core/theme/use-theme';
import { isChallengeOpen } from '@/features/challenges/domain/challenge';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { OpenChallengeCard } from '@/features/challenges/presentation/open-challenge-card';
import {
  buildCountStat,
  buildTotalsStats,
} from '@/features/challenges/presentation/stats';

interface LineSummaryProps {
  readonly totals: LineTotals;
}

export function LineSummary({ totals }: LineSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openChallenges = useChallengeStore((state) => state.history.walks)
    .map((walk) => walk.challenge)
    .filter((challenge) => challenge.lineId === totals.lineId)
    .filter(isChallengeOpen)
    .reverse();
  const stats = [
    ...buildTotalsStats(totals, t),
    buildCountStat(t('lineDetail.runs'), totals.completedRuns),
  ];

  return (
    <ContentSheet>
      <Card style={{ backgroundColor: colors.fill, boxShadow: 'none' }}>
        <StatRow stats={stats} />
        {totals.walkedStationIds.length === 0 && (
          <Row gap="sm">
            <Icon source={FootprintsIcon} size="sm" color="textSecondary" />
            <AppText variant="footnote" weight="semibold" color="textSecondary">
              {t('lineDetail.notStarted')}
            </AppText>
          </Row>
        )}
      </Card>
      {openChallenges.map((challenge) => (
        <OpenChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      {totals.lineId === 'fukutoshin' && (
        <Notice icon={InfoIcon} message={t('lineDetail.sharedTrack')} />
      )}
    </ContentSheet>
  );
}
