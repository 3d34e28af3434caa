/**
 * The sheet for one station: its stamp on each line, the nearby sight, the
 * visits on all lines, and Walk from here on the selected line.
 */
import StampIcon from 'lucide-static/icons/stamp.svg';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { Notice } from '@/core/components/notice';
import { ListSheet } from '@/core/overlays/list-sheet';
import { useDeferredItems } from '@/core/state/use-deferred-items';
import { spacing } from '@/core/theme/tokens';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import type { Stop } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { listStationVisits } from '../../domain/station-visits';
import { SightCard } from './_sight-card';
import { StationStamps } from './_station-stamps';
import { VisitRow } from './_visit-row';
import { WalkFromHereButton } from './_walk-from-here-button';

/** The visits that fit in view. The others follow the first frame. */
const INITIAL_VISIT_COUNT = 3;

interface StationSheetProps {
  /** The station, and the line that is selected at first. */
  readonly stop: Stop;
  readonly onClose: () => void;
}

function StationSheetContent({ stop, onClose }: StationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const walks = useChallengeStore((state) => state.history.walks);
  const [selectedStop, setSelectedStop] = useState(stop);
  const { station } = stop;
  const visits = useMemo(
    () => listStationVisits(walks, station.id),
    [walks, station.id]
  );
  const deferredVisits = useDeferredItems(visits, INITIAL_VISIT_COUNT);

  return (
    <ListSheet
      title={getStationName(station.id)}
      onClose={onClose}
      ListHeaderComponent={
        <Column gap="lg">
          <StationStamps
            walks={walks}
            selectedStop={selectedStop}
            onSelect={setSelectedStop}
          />
          <SightCard station={station} />
          <AppText role="heading" weight="semibold">
            {t('stations.visits')}
          </AppText>
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <Notice icon={StampIcon} message={t('stations.noVisits')} />
        </View>
      }
      data={deferredVisits}
      renderItem={({ item }) => <VisitRow visit={item} />}
      footer={<WalkFromHereButton stop={selectedStop} onNavigate={onClose} />}
    />
  );
}

export function StationSheet(props: StationSheetProps): ReactNode {
  // The key resets the selected line when `stop` changes.
  return <StationSheetContent key={props.stop.code} {...props} />;
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.sm },
});
