/**
 * One line's page of the stamp book: its seal, then every station's stamp in
 * line order. A stamp opens the station sheet.
 */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useDeferredHistory } from '@/features/challenges/presentation/use-deferred-history';
import { findLine, type Stop } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { StationSheet } from '@/features/stations/presentation/station-sheet';

import { StampGrid } from './_stamp-grid';

export function LineStampsScreen(): ReactNode {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const { getLineName } = useRailNames();
  const { walks } = useDeferredHistory();
  const [selectedStop, setSelectedStop] = useState<Stop | null>(null);
  const line = findLine(lineId);
  if (!line) return <NotFoundScreen />;

  return (
    <Screen tintColor={line.colorHex}>
      <ScreenHeader title={getLineName(line)} />
      <StampGrid line={line} walks={walks} onSelect={setSelectedStop} />
      {selectedStop && (
        <StationSheet
          stop={selectedStop}
          onClose={() => setSelectedStop(null)}
        />
      )}
    </Screen>
  );
}
