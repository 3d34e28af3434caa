import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';

import type { StationId } from '../domain/station';
import { useRailNames } from './use-rail-names';

interface StationNamesProps {
  readonly stationId: StationId;
}

/** The name in both scripts. The second wraps when the first is long. */
export function StationNames({ stationId }: StationNamesProps): ReactNode {
  const { getStationName, getSecondaryName } = useRailNames();

  return (
    <View style={styles.names}>
      <AppText weight="semibold">{getStationName(stationId)}</AppText>
      <AppText variant="footnote" color="textSecondary">
        {getSecondaryName(stationId)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
