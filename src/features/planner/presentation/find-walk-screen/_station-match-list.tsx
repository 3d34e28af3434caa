import NoMatchIcon from 'lucide-static/icons/search-x.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { StatusMessage } from '@/core/components/status-message';
import { spacing } from '@/core/theme/tokens';
import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import type { StationId } from '@/features/rail/domain/station';

import { searchStations } from '../../domain/search/search-stations';
import { StationMatchRow } from './_station-match-row';

/** About as many rows as fit above the keyboard. */
const MAX_ROW_COUNT = 6;

interface StationMatchListProps {
  readonly query: string;
  readonly onSelect: (stationId: StationId) => void;
  readonly onOpen: (stationId: StationId) => void;
}

export function StationMatchList({
  query,
  onSelect,
  onOpen,
}: StationMatchListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const stationIds = searchStations(query);
  const hiddenCount = stationIds.length - MAX_ROW_COUNT;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.list, { paddingBottom }]}
    >
      {stationIds.slice(0, MAX_ROW_COUNT).map((stationId) => (
        <StationMatchRow
          key={stationId}
          stationId={stationId}
          onSelect={() => onSelect(stationId)}
          onOpen={() => onOpen(stationId)}
        />
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="footnote"
          color="textSecondary"
          align="center"
          style={styles.hint}
        >
          {t('planner.moreMatches', { count: hiddenCount })}
        </AppText>
      )}
      {stationIds.length === 0 && (
        <StatusMessage
          icon={NoMatchIcon}
          title={t('planner.noMatchTitle')}
          message={t('planner.noMatchMessage')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  hint: { paddingTop: spacing.sm },
});
