import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import { sortWalksByLatestLeg } from '@/features/challenges/domain/sort-walks';
import type { Walk } from '@/features/challenges/domain/walk';
import type { Line } from '@/features/rail/domain/line';

import { listLinesWithChallenges } from '../../../domain/challenge-list';
import { DeleteChallengeDialog } from '../../delete-challenge-dialog';
import { HistoryRow } from './_history-row';
import { LineFilter } from './_line-filter';

/** About one row is rendered beyond the viewport. */
const DRAW_DISTANCE = 100;

interface ChallengesViewProps {
  readonly walks: readonly Walk[];
}

export function ChallengesView({ walks }: ChallengesViewProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const [pickedLine, setPickedLine] = useState<Line | null>(null);
  const [walkToDelete, setWalkToDelete] = useState<Walk | null>(null);
  const lines = listLinesWithChallenges(walks);
  // Deleting a line's last challenge removes its chip.
  const selectedLine = lines.find((line) => line === pickedLine) ?? null;
  const visibleWalks = selectedLine
    ? walks.filter((walk) => walk.challenge.lineId === selectedLine.id)
    : walks;

  return (
    <>
      <FlashList
        data={sortWalksByLatestLeg(visibleWalks)}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        keyExtractor={(walk) => walk.challenge.id}
        renderItem={({ item }) => (
          <HistoryRow walk={item} onDelete={() => setWalkToDelete(item)} />
        )}
        ListHeaderComponent={
          <LineFilter
            lines={lines}
            selectedLine={selectedLine}
            onSelect={setPickedLine}
          />
        }
      />
      {walkToDelete && (
        <DeleteChallengeDialog
          walk={walkToDelete}
          onClose={() => setWalkToDelete(null)}
        />
      )}
    </>
  );
}
