import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/flex';
import { ScreenBody } from '@/core/components/screen';
import { StatRow } from '@/core/components/stat-row';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { hasCompletedLine } from '@/features/challenges/domain/earned-stamps';
import {
  countUnwalkedStations,
  getLineTotals,
} from '@/features/challenges/domain/line-totals';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { buildSummaryStats } from '@/features/challenges/presentation/stats';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import { WalkArtwork } from '@/features/challenges/presentation/walk-artwork';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { CompleteActions } from './_complete-actions';
import { EditTimesButton } from './_edit-times-button';

interface CompleteViewProps {
  readonly walk: Walk;
}

export function CompleteView({ walk }: CompleteViewProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const walks = useChallengeStore((state) => state.history.walks);
  const { section, dates } = useWalkCaption(walk.records);
  const line = getLine(walk.challenge.lineId);
  const lineName = useRailNames().getLineName(line);
  const unwalkedCount = countUnwalkedStations(getLineTotals(walks, line.id));
  const lastRecord = walk.records.at(-1);
  const title = hasCompletedLine(walks, walk)
    ? t('activeWalk.lineCompleteTitle', { line: lineName })
    : t('activeWalk.challengeCompleteTitle');

  return (
    <>
      <ScreenBody hasFooter style={styles.body}>
        <Column gap={isShort ? 'xs' : 'sm'} align="center">
          {!isShort && <LineBadge line={line} size="lg" />}
          <AppText
            role="heading"
            variant={isShort ? 'heading' : 'title'}
            align="center"
          >
            {title}
          </AppText>
          <AppText variant="subhead" color="textSecondary" align="center">
            {`${section}\n${dates}`}
          </AppText>
          {unwalkedCount > 0 && (
            <AppText variant="subhead" weight="semibold" align="center">
              {t('activeWalk.stationsLeft', {
                count: unwalkedCount,
                line: lineName,
              })}
            </AppText>
          )}
        </Column>
        <WalkArtwork
          walk={walk}
          stampSize={isShort ? 88 : 128}
          isAnimated
          style={styles.artwork}
        />
        <Card>
          <StatRow stats={buildSummaryStats(walk.records, t)} />
        </Card>
        {lastRecord && <EditTimesButton record={lastRecord} />}
      </ScreenBody>
      <CompleteActions walk={walk} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingTop: spacing.md },
  artwork: { flexGrow: 1, minHeight: 176 },
});
