/**
 * Home: the network diagram and the totals, above a sheet with the active
 * challenge, this week's days and the 12 lines.
 */
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlurPanel } from '@/core/components/blur-panel';
import { Screen } from '@/core/components/screen';
import { SheetPage } from '@/core/components/sheet-page';
import { StatRow } from '@/core/components/stat-row';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { EntitlementNotice } from '@/features/billing/presentation/entitlement-notice';
import { getTargetStop } from '@/features/challenges/domain/challenge';
import {
  countWalkedStops,
  isLineComplete,
  listLineTotals,
} from '@/features/challenges/domain/line-totals';
import { sumTotals } from '@/features/challenges/domain/totals';
import {
  findActiveWalk,
  type WalkHistory,
} from '@/features/challenges/domain/walk-history';
import { OpenChallengeCard } from '@/features/challenges/presentation/open-challenge-card';
import {
  buildCountStat,
  buildTotalsStats,
} from '@/features/challenges/presentation/stats';
import { useDeferredHistory } from '@/features/challenges/presentation/use-deferred-history';
import { WeekRow } from '@/features/weekly-goal/presentation/week-row';

import { HomeHeader } from './_home-header';
import { LineRow } from './_line-row';
import { LinesHeading } from './_lines-heading';
import { NetworkDiagram } from './_network-diagram';

/** Beyond this distance, the totals are too long for the largest figures. */
const MAX_WIDE_FIGURE_KM = 100;

interface HomeContentProps {
  readonly history: WalkHistory;
}

const HomeContent = memo(function HomeContent({
  history,
}: HomeContentProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenSize();
  const activeChallenge = findActiveWalk(history)?.challenge;
  const lineTotals = listLineTotals(history.walks);
  const completeLineCount = lineTotals.filter(isLineComplete).length;
  const hasWalked = countWalkedStops(lineTotals) > 0;
  const overallTotals = sumTotals(lineTotals);
  const isCrowded = isWide && overallTotals.km > MAX_WIDE_FIGURE_KM;
  const stats = [
    ...buildTotalsStats(overallTotals, t),
    buildCountStat(
      t('home.completeLines'),
      completeLineCount,
      `/${lineTotals.length}`
    ),
  ];

  const hero = (
    <>
      <HomeHeader />
      <NetworkDiagram
        lineTotals={lineTotals}
        markedStop={activeChallenge && getTargetStop(activeChallenge)}
      />
      <View style={styles.totals}>
        <BlurPanel>
          <StatRow
            stats={stats}
            figureSize={isCrowded ? 'regular' : undefined}
          />
        </BlurPanel>
      </View>
    </>
  );

  return (
    <Screen>
      {/* The key resets the scroll offset, so that a new challenge's card is in view. */}
      <SheetPage key={history.activeChallengeId} hero={hero}>
        <EntitlementNotice />
        {activeChallenge && <OpenChallengeCard challenge={activeChallenge} />}
        {hasWalked && <WeekRow walks={history.walks} />}
        <LinesHeading hasHint={history.walks.length === 0} />
        {lineTotals.map((totals) => (
          <LineRow key={totals.lineId} totals={totals} />
        ))}
      </SheetPage>
    </Screen>
  );
});

export function HomeScreen(): ReactNode {
  return <HomeContent history={useDeferredHistory()} />;
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
