import NoMatchIcon from 'lucide-static/icons/search-x.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { StatusMessage } from '@/core/components/status-message';
import { spacing } from '@/core/theme/tokens';
import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import type { StationId } from '@/features/rail/domain/station';

import { searchStations } from '../../domain/search/search-stations';
import { ResultRow } from './_result-row';

/** The rows that fit above the keyboard. */
const INITIAL_ROW_COUNT = 6;
const MAX_ROW_COUNT = 20;

interface SearchResultsProps {
  readonly query: string;
  readonly onSelect: (stationId: StationId) => void;
  readonly onOpen: (stationId: StationId) => void;
}

export function SearchResults({
  query,
  onSelect,
  onOpen,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();

  return (
    <FlatList
      // A new query starts at the top, and renders only the initial rows at once.
      key={query}
      data={searchStations(query).slice(0, MAX_ROW_COUNT)}
      keyExtractor={(stationId) => stationId}
      renderItem={({ item }) => (
        <ResultRow
          stationId={item}
          onSelect={() => onSelect(item)}
          onOpen={() => onOpen(item)}
        />
      )}
      ListEmptyComponent={
        <StatusMessage
          icon={NoMatchIcon}
          title={t('planner.noMatchTitle')}
          message={t('planner.noMatchMessage')}
        />
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
