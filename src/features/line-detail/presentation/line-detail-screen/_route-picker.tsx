import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/flex';
import { formatKm } from '@/core/format/numbers';
import { ListSheet } from '@/core/overlays/list-sheet';
import { spacing } from '@/core/theme/tokens';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import type { Line } from '@/features/rail/domain/line';
import {
  getStopAfter,
  listLegs,
  listStartStops,
  type Route,
  sumLegKm,
} from '@/features/rail/domain/route';
import { StopOption } from '@/features/rail/presentation/stop-option';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { DirectionOptions } from './_direction-options';

interface RoutePickerProps {
  readonly line: Line;
  readonly route: Route;
  readonly onChange: (route: Route) => void;
  readonly onStart: () => Promise<void>;
  readonly onClose: () => void;
}

export function RoutePicker({
  line,
  route,
  onChange,
  onStart,
  onClose,
}: RoutePickerProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const legs = listLegs(route);
  const distanceKm = sumLegKm(legs);
  const startName = getStationName(getStopAfter(route, 0).station.id);
  const summary = t('lineDetail.routeSummary', {
    from: startName,
    to: getStationName(getStopAfter(route, legs.length).station.id),
    legs: t('units.legs', { count: legs.length }),
    km: formatKm(distanceKm),
    minutes: estimateMinutes(distanceKm),
  });

  return (
    <ListSheet
      title={t('lineDetail.direction')}
      onClose={onClose}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <DirectionOptions route={route} onChange={onChange} />
          <AppText role="heading" variant="heading">
            {t('lineDetail.startStation')}
          </AppText>
        </Column>
      }
      data={listStartStops(line, route.direction)}
      renderItem={({ item: stop }) => (
        <StopOption
          stop={stop}
          isSelected={stop.index === route.startIndex}
          onSelect={() => onChange({ ...route, startIndex: stop.index })}
        />
      )}
      footer={
        <>
          <AppText variant="footnote" color="textSecondary" align="center">
            {summary}
          </AppText>
          <Button
            label={t('lineDetail.startFrom', { station: startName })}
            onPress={onStart}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
