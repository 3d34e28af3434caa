/**
 * Find a walk: a station search above three routes for the available time.
 * Search results replace the routes until the walker picks a start.
 */
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { spacing } from '@/core/theme/tokens';
import {
  countWalkedStops,
  listLineTotals,
} from '@/features/challenges/domain/line-totals';
import {
  listStopsAtStation,
  type Stop,
  TOTAL_STOP_COUNT,
} from '@/features/rail/domain/line';
import type { StationId } from '@/features/rail/domain/station';
import { StationSheet } from '@/features/stations/presentation/station-sheet';

import { StartStation } from './_start-station';
import { StartStationInput } from './_start-station-input';
import { StationMatchList } from './_station-match-list';
import { SuggestionList } from './_suggestion-list';
import { DEFAULT_AVAILABLE_SEC, TimeOptions } from './_time-options';
import { useFocusedWalks } from './_use-focused-walks';

export function FindWalkScreen(): ReactNode {
  const { t } = useTranslation();
  const walks = useFocusedWalks();
  const [query, setQuery] = useState('');
  const [startStationId, setStartStationId] = useState<StationId | null>(null);
  const [availableSec, setAvailableSec] = useState(DEFAULT_AVAILABLE_SEC);
  const [sheetStop, setSheetStop] = useState<Stop>();
  const unwalkedCount =
    TOTAL_STOP_COUNT - countWalkedStops(listLineTotals(walks));
  const isAllWalked = unwalkedCount === 0;

  function selectStart(stationId: StationId): void {
    Keyboard.dismiss();
    setStartStationId(stationId);
    setQuery('');
  }

  function openStation(stationId: StationId): void {
    Keyboard.dismiss();
    setSheetStop(listStopsAtStation(stationId)[0]);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('planner.title')}
        subtitle={
          isAllWalked
            ? t('planner.allWalked')
            : t('planner.stationsToGo', { count: unwalkedCount })
        }
      />
      <View style={styles.search}>
        {startStationId === null ? (
          <StartStationInput hasText={query !== ''} onChangeText={setQuery} />
        ) : (
          <StartStation
            stationId={startStationId}
            onOpen={() => openStation(startStationId)}
            onClear={() => setStartStationId(null)}
          />
        )}
      </View>
      {query.trim() === '' ? (
        <ScreenBody style={styles.body}>
          <TimeOptions availableSec={availableSec} onChange={setAvailableSec} />
          <SuggestionList
            walks={walks}
            availableSec={availableSec}
            startStationId={startStationId}
            isAllWalked={isAllWalked}
          />
        </ScreenBody>
      ) : (
        <StationMatchList
          query={query}
          onSelect={selectStart}
          onOpen={openStation}
        />
      )}
      {sheetStop && (
        <StationSheet
          stop={sheetStop}
          onClose={() => setSheetStop(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: { gap: spacing.md, paddingTop: spacing.md },
});
