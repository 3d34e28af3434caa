import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/core/i18n/use-language';

import { getLine, type Line } from '../domain/line';
import { countLegsToEnd, getStopAfter, type RouteStart } from '../domain/route';
import { getStation, type StationId } from '../domain/station';

interface LegEnds {
  readonly fromStationId: StationId;
  readonly toStationId: StationId;
}

interface RailNames {
  readonly getLineName: (line: Line) => string;
  readonly getShortLineName: (line: Line) => string;
  readonly getStationName: (stationId: StationId) => string;
  /** Returns the name in the other script. */
  readonly getSecondaryName: (stationId: StationId) => string;
  readonly getLegName: (leg: LegEnds) => string;
  readonly getDirectionName: (route: RouteStart) => string;
}

export function useRailNames(): RailNames {
  const { t } = useTranslation();
  const isJapanese = useLanguage() === 'ja';
  const nameField = isJapanese ? 'nameJa' : 'nameEn';
  const secondaryField = isJapanese ? 'nameEn' : 'nameJa';

  function getStationName(stationId: StationId): string {
    return getStation(stationId)[nameField];
  }

  function getDirectionName(route: RouteStart): string {
    if (getLine(route.lineId).isLoop) {
      const isForward = route.direction === 'forward';
      return t(isForward ? 'rail.counterClockwise' : 'rail.clockwise');
    }
    const { station } = getStopAfter(route, countLegsToEnd(route));
    return t('rail.toward', { station: station[nameField] });
  }

  return {
    getLineName: (line) => line[nameField],
    getShortLineName: (line) => (isJapanese ? line.nameJa : line.shortNameEn),
    getStationName,
    getSecondaryName: (stationId) => getStation(stationId)[secondaryField],
    getLegName: ({ fromStationId, toStationId }) =>
      `${getStationName(fromStationId)} → ${getStationName(toStationId)}`,
    getDirectionName,
  };
}
