// Line Detail: a line's diagram, totals, open challenges and stations, above the
// buttons that resume a challenge or open the route picker.
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { Screen, ScreenFooter } from '@/core/components/screen';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { getLineTotals } from '@/features/challenges/domain/line-totals';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';
import { useDeferredHistory } from '@/features/challenges/presentation/use-deferred-history';
import { findLine, type Line, type Stop } from '@/features/rail/domain/line';
import { StationSheet } from '@/features/stations/presentation/station-sheet';

import { listOpenChallenges } from '../../domain/line-status';
import { FloatingHeader } from './_floating-header';
import { LineActions } from './_line-actions';
import { LineHero } from './_line-hero';
import { LineSummary } from './_line-summary';
import { StationTimeline } from './_station-timeline';

interface LineDetailContentProps {
  readonly line: Line;
  readonly history: WalkHistory;
}

const LineDetailContent = memo(function LineDetailContent({
  line,
  history,
}: LineDetailContentProps): ReactNode {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const [selectedStop, setSelectedStop] = useState<Stop | null>(null);
  const totals = getLineTotals(history.walks, line.id);
  const openChallenges = listOpenChallenges(history, line.id);

  return (
    <Screen tintColor={line.colorHex}>
      <FloatingHeader line={line} isScrolled={isScrolled} />
      <StationTimeline
        totals={totals}
        onSelectStop={setSelectedStop}
        onScroll={(offset) => setIsScrolled(offset > spacing.md)}
        header={
          <>
            <LineHero totals={totals} />
            <LineSummary totals={totals} openChallenges={openChallenges} />
          </>
        }
      />
      <ScreenFooter style={{ backgroundColor: colors.surface }}>
        <LineActions totals={totals} openChallenge={openChallenges[0]} />
      </ScreenFooter>
      {selectedStop && (
        <StationSheet
          stop={selectedStop}
          onClose={() => setSelectedStop(null)}
        />
      )}
    </Screen>
  );
});

export function LineDetailScreen(): ReactNode {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const history = useDeferredHistory();
  const line = findLine(lineId);
  if (!line) return <NotFoundScreen />;

  return <LineDetailContent key={line.id} line={line} history={history} />;
}
