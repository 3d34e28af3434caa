import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { Screen, ScreenFooter } from '@/core/components/screen';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { getLineTotals } from '@/features/challenges/domain/line-totals';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { findLine, type Line } from '@/features/rail/domain/line';

import { FloatingHeader } from './_floating-header';
import { LineHero } from './_line-hero';
import { LineSummary } from './_line-summary';
import { StartButton } from './_start-button';
import { StationTimeline } from './_station-timeline';

interface LineDetailContentProps {
  readonly line: Line;
  readonly walks: readonly Walk[];
}

const LineDetailContent = memo(function LineDetailContent({
  line,
  walks,
}: LineDetailContentProps): ReactNode {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const totals = getLineTotals(walks, line.id);

  return (
    <Screen tintColor={line.colorHex}>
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
});

export function LineDetailScreen(): ReactNode {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  // The screen stays mounted beneath Active Walk, and must not delay an arrival.
  const walks = useDeferredValue(
    useChallengeStore((state) => state.history.walks)
  );
  const line = findLine(lineId);
  if (!line) return <NotFoundScreen />;

  return <LineDetailContent key={line.id} line={line} walks={walks} />;
}
