import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections/get-item';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/flex';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SheetPage } from '@/core/components/sheet-page';
import { StatRow } from '@/core/components/stat-row';
import { spacing } from '@/core/theme/tokens';
import { isChallengeOpen } from '@/features/challenges/domain/challenge';
import type { Walk } from '@/features/challenges/domain/walk';
import { OpenChallengeCard } from '@/features/challenges/presentation/open-challenge-card';
import { buildSummaryStats } from '@/features/challenges/presentation/stats';

import { LegChart } from './_leg-chart';
import { LegTable } from './_leg-table';
import { TimingRows } from './_timing-rows';
import { useDayScope } from './_use-day-scope';
import { WalkHeading } from './_walk-heading';

interface ChallengeBodyProps {
  /** Must have at least one record. */
  readonly walk: Walk;
}

export function ChallengeBody({ walk }: ChallengeBodyProps): ReactNode {
  const { t } = useTranslation();
  const { records, scopeControl } = useDayScope(walk);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { challenge } = walk;
  const matchIndex = records.findIndex((record) => record.id === selectedId);
  const includesFinish =
    challenge.status === 'completed' && records.at(-1) === walk.records.at(-1);

  return (
    <SheetPage
      hero={
        <Column gap="md" style={styles.hero}>
          {scopeControl && <SegmentedControl {...scopeControl} />}
          <Card>
            <StatRow stats={buildSummaryStats(records, t)} />
            <LegChart
              records={records}
              selectedIndex={matchIndex === -1 ? null : matchIndex}
              onSelect={(index) => setSelectedId(getItem(records, index).id)}
            />
          </Card>
        </Column>
      }
    >
      <WalkHeading walk={walk} records={records} />
      <TimingRows records={records} includesFinish={includesFinish} />
      {isChallengeOpen(challenge) && (
        <OpenChallengeCard challenge={challenge} />
      )}
      <LegTable records={records} selectedId={selectedId} />
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    marginHorizontal: spacing.lg,
  },
});
