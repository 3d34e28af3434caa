import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentSheet } from '@/core/components/content-sheet';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { spacing } from '@/core/theme/tokens';
import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import {
  countWalkedStops,
  type LineTotals,
  listLineTotals,
} from '@/features/challenges/domain/line-totals';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { LineProgress } from '@/features/challenges/presentation/line-progress';
import { type Stop, TOTAL_STOP_COUNT } from '@/features/rail/domain/line';
import { StationSheet } from '@/features/stations/presentation/station-sheet';

import { countStampRows, StampRow } from './_stamp-row';
import { StampsOverview } from './_stamps-overview';

type ListItem =
  | { readonly type: 'heading'; readonly totals: LineTotals }
  | {
      readonly type: 'row';
      readonly totals: LineTotals;
      readonly rowIndex: number;
    };

function listLineItems(totals: LineTotals): ListItem[] {
  const rows = Array.from(
    { length: countStampRows(totals) },
    (_, rowIndex): ListItem => ({ type: 'row', totals, rowIndex })
  );
  return [{ type: 'heading', totals }, ...rows];
}

export function StampsScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const lineTotals = listLineTotals(
    useChallengeStore((state) => state.history.walks)
  );
  const [selectedStop, setSelectedStop] = useState<Stop | null>(null);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'row' ? (
      <StampRow
        totals={item.totals}
        rowIndex={item.rowIndex}
        onSelect={setSelectedStop}
      />
    ) : (
      <View accessible role="heading" style={styles.heading}>
        <LineProgress totals={item.totals} />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('stamps.title')}
        subtitle={t('stamps.progress', {
          earned: countWalkedStops(lineTotals),
          total: TOTAL_STOP_COUNT,
        })}
      />
      <ContentSheet style={styles.sheet}>
        <FlashList
          data={lineTotals.flatMap(listLineItems)}
          renderItem={renderItem}
          getItemType={(item) => item.type}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={<StampsOverview lineTotals={lineTotals} />}
        />
      </ContentSheet>
      {selectedStop && (
        <StationSheet
          stop={selectedStop}
          onClose={() => setSelectedStop(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, marginTop: spacing.xs, padding: 0, overflow: 'hidden' },
  heading: { padding: spacing.lg },
});
