import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PressHandler } from '@/core/components/app-pressable';
import { Button } from '@/core/components/button';
import { SegmentedControl } from '@/core/components/segmented-control';
import { ListSheet } from '@/core/overlays/list-sheet';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { OneStationSwitch } from '@/features/challenges/presentation/one-station-switch';
import { getLine } from '@/features/rail/domain/line';
import {
  countLegsToEnd,
  createRouteToEnd,
  getStopAfter,
  listRouteStops,
  listStartStops,
  type Route,
} from '@/features/rail/domain/route';
import { StopOption } from '@/features/rail/presentation/stop-option';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { changeStart } from '../../../domain/change-route';
import { DirectionOptions } from './_direction-options';
import { RouteSummary } from './_route-summary';

export interface RouteDraft {
  readonly route: Route;
  /** The end of the route that a tap on a station sets. */
  readonly endpoint: 'from' | 'to';
  readonly isOneStationAtATime: boolean;
}

interface RoutePickerProps {
  readonly totals: LineTotals;
  readonly draft: RouteDraft;
  readonly onChange: (changes: Partial<RouteDraft>) => void;
  readonly onStart: PressHandler;
  readonly onAddPastWalk: () => void;
  readonly onClose: () => void;
}

/** From lists the whole line, and To the stations from the start onward. */
export function RoutePicker({
  totals,
  draft,
  onChange,
  onStart,
  onAddPastWalk,
  onClose,
}: RoutePickerProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName, getStationName } = useRailNames();
  const { route, endpoint } = draft;
  const line = getLine(route.lineId);
  const isFrom = endpoint === 'from';
  const fromStop = getStopAfter(route, 0);
  const fromName = getStationName(fromStop.station.id);
  const toName = getStationName(
    getStopAfter(route, route.legsTotal).station.id
  );
  const stops = isFrom
    ? listStartStops(line, route.direction)
    : listRouteStops(createRouteToEnd(route));
  const fromRowIndex = stops.indexOf(fromStop);
  const isDefaultEnd = route.legsTotal === countLegsToEnd(route);
  const focusedRowIndex =
    isFrom || isDefaultEnd ? fromRowIndex : route.legsTotal;
  const tagsByLegCount = {
    0: t('rail.fromTag'),
    [route.legsTotal]: t('rail.toTag'),
  };

  return (
    <ListSheet
      title={getLineName(line)}
      onClose={onClose}
      header={
        <>
          <DirectionOptions
            route={route}
            onChange={(nextRoute) => onChange({ route: nextRoute })}
          />
          <SegmentedControl
            label={t('lineDetail.section')}
            options={[
              { value: 'from', label: t('rail.from', { station: fromName }) },
              {
                value: 'to',
                label: t(
                  line.isLoop && isDefaultEnd
                    ? 'lineDetail.fullLoop'
                    : 'lineDetail.to',
                  { station: toName }
                ),
              },
            ]}
            value={endpoint}
            onChange={(value) => onChange({ endpoint: value })}
          />
        </>
      }
      listKey={`${endpoint} ${route.direction}`}
      initialScrollIndex={focusedRowIndex > 1 ? focusedRowIndex - 1 : undefined}
      data={stops}
      renderItem={({ item: stop, index }) => {
        const legCount = index - fromRowIndex;
        return (
          <StopOption
            stop={stop}
            section={{ index: legCount, lastIndex: route.legsTotal }}
            tag={tagsByLegCount[legCount]}
            isWalked={totals.firstVisits.has(stop.station.id)}
            isSelected={legCount === (isFrom ? 0 : route.legsTotal)}
            isDisabled={!isFrom && legCount === 0}
            onSelect={() =>
              onChange({
                route: isFrom
                  ? changeStart(route, stop.index)
                  : { ...route, legsTotal: legCount },
              })
            }
          />
        );
      }}
      footer={
        <>
          <OneStationSwitch
            value={draft.isOneStationAtATime}
            onChange={(isOneStationAtATime) =>
              onChange({ isOneStationAtATime })
            }
          />
          <RouteSummary route={route} totals={totals} />
          <View>
            <Button
              label={t('lineDetail.startFrom', { station: fromName })}
              onPress={onStart}
            />
            <Button
              label={t('lineDetail.alreadyWalked')}
              variant="plain"
              size="small"
              onPress={onAddPastWalk}
            />
          </View>
        </>
      }
    />
  );
}
