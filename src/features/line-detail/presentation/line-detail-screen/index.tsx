import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { Screen, ScreenFooter } from '@/core/components/screen';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { getLineTotals } from '@/features/challenges/domain/line-totals';
import { useHistoryStore } from '@/features/challenges/presentation/history-store';
import { findLine } from '@/features/rail/domain/line';

import { FloatingHeader } from './_floating-header';
import { LineHero } from './_line-hero';
import { LineSummary } from './_line-summary';
import { StartButton } from './_start-button';
import { StationTimeline } from './_station-timeline';

export function LineDetailScreen(): ReactNode {
  const { colors } = useTheme();
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const walks = useHistoryStore((state) => state.history.walks);
  const [isScrolled, setIsScrolled] = useState(false);
  const line = findLine(lineId);
  if (!line) return <NotFoundScreen />;

  const totals = getLineTotals(walks, line.id);
  return (
    <Screen key={line.id} tintColor={line.colorHex}>
      <FloatingHeader line={line} isScrolled={isScrolled} />
      <StationTimeline
        totals={totals}
        onScroll={(offset) => setIsScrolled(offset > spacing.md)}
        header={
          <>
            <LineHero totals={totals} />
            <LineSummary totals={totals} />
          </>
        }
      />
      <ScreenFooter style={{ backgroundColor: colors.surface }}>
        <StartButton line={line} />
      </ScreenFooter>
    </Screen>
  );
}
