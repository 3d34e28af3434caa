import { FlashList } from '@shopify/flash-list';
import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { StatusMessage } from '@/core/components/status-message';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import { compareTimestamps } from '@/core/time/timestamp';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import type { Line } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { DeleteChallengeDialog } from '../delete-challenge-dialog';
import { CalendarCard } from './_calendar';
import { HistoryRow } from './_history-row';
import { LineFilter } from './_line-filter';

function HistoryList(): ReactNode {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
  const paddingBottom = useBottomPadding();
  const walks = useChallengeStore((state) => state.history.walks);
  const [selectedLine, setSelectedLine] = useState<Line | null>(null);
  const [walkToDelete, setWalkToDelete] = useState<Walk | null>(null);
  const visibleWalks = walks
    .filter(
      (walk) => !selectedLine || walk.challenge.lineId === selectedLine.id
    )
    .sort((a, b) =>
      compareTimestamps(b.challenge.createdAt, a.challenge.createdAt)
    );

  return (
    <>
      <FlashList
        data={visibleWalks}
        keyExtractor={(walk) => walk.challenge.id}
        renderItem={({ item }) => (
          <HistoryRow walk={item} onDelete={() => setWalkToDelete(item)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            <View style={styles.calendar}>
              <CalendarCard />
            </View>
            <LineFilter
              selectedLine={selectedLine}
              onSelect={setSelectedLine}
            />
          </>
        }
        ListEmptyComponent={
          selectedLine && (
            <StatusMessage
              icon={FootprintsIcon}
              message={t('history.emptyFilter', {
                line: getLineName(selectedLine),
              })}
              action={{
                label: t('history.showAllLines'),
                onPress: () => setSelectedLine(null),
              }}
            />
          )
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

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const hasWalks = useChallengeStore((state) => state.history.walks.length > 0);

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} />
      {hasWalks ? (
        <HistoryList />
      ) : (
        <ScreenBody>
          <StatusMessage
            icon={FootprintsIcon}
            message={t('history.empty')}
            action={{ label: t('common.goHome'), onPress: navigateHome }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
