import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/core/components/card';
import { SheetPage } from '@/core/components/sheet-page';
import { StatRow } from '@/core/components/stat-row';
import { StatusMessage } from '@/core/components/status-message';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { isChallengeOpen } from '@/features/challenges/domain/challenge';
import type { Walk } from '@/features/challenges/domain/walk';
import { OpenChallengeCard } from '@/features/challenges/presentation/open-challenge-card';
import { buildSummaryStats } from '@/features/challenges/presentation/stats';

import { LegChart } from './_leg-chart';
import { LegTable } from './_leg-table';

interface ChallengeBodyProps {
  readonly walk: Walk;
}

export function ChallengeBody({
  walk: { challenge, records },
}: ChallengeBodyProps): ReactNode {
  const { t } = useTranslation();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const isOpen = isChallengeOpen(challenge);
  const hasLegs = records.length > 0;
  // Removing the last arrival can remove the selected leg.
  const selectedIndex =
    tappedIndex !== null && tappedIndex < records.length ? tappedIndex : null;
  const selectionProps = { records, selectedIndex, onSelect: setTappedIndex };

  return (
    <SheetPage
      hero={
        <Card style={styles.summary}>
          <StatRow stats={buildSummaryStats(records, t)} />
          {hasLegs && <LegChart {...selectionProps} />}
        </Card>
      }
    >
      {isOpen && <OpenChallengeCard challenge={challenge} />}
      {hasLegs ? (
        <LegTable {...selectionProps} />
      ) : (
        <StatusMessage
          icon={FootprintsIcon}
          message={t(
            isOpen ? 'challengeDetail.empty' : 'challengeDetail.emptyAbandoned'
          )}
          action={
            isOpen
              ? undefined
              : { label: t('home.pickTitle'), onPress: navigateHome }
          }
        />
      )}
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    marginHorizontal: spacing.lg,
  },
});
