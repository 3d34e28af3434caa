import { getItem } from '@/core/collections/get-item';
import { memoizeByReference } from '@/core/collections/memoize-by-reference';

import { LINE_DEFINITIONS } from './dataset/lines';
import { sumKm } from './estimates';
import { LINE_IDS, type LineDefinition, type LineId } from './line-definition';
import { getStation, type Station, type StationId } from './station';

export interface Line extends Omit<LineDefinition, 'stops'> {
  readonly stationIds: readonly StationId[];
  readonly stationCodes: readonly string[];
  /** Segment `i` joins stops `i` and `i + 1`; a loop's last one closes it. */
  readonly segmentKm: readonly number[];
  readonly totalKm: number;
}

/** One station on one line. A shared station is a stop of each of its lines. */
export interface Stop {
  readonly line: Line;
  readonly index: number;
  readonly code: string;
  readonly station: Station;
}

function buildLine({ stops, ...fields }: LineDefinition): Line {
  const segmentKm = stops.flatMap((stop) => stop.kmToNext ?? []);
  return {
    ...fields,
    stationIds: stops.map((stop) => stop.stationId),
    stationCodes: stops.map((stop) => stop.code),
    segmentKm,
    totalKm: sumKm(segmentKm),
  };
}

export const LINES: readonly Line[] = LINE_IDS.map((id) =>
  buildLine(LINE_DEFINITIONS[id])
);

export const TOTAL_STOP_COUNT = LINES.flatMap((line) => line.stationIds).length;

export function getLine(id: LineId): Line {
  return getItem(LINES, LINE_IDS.indexOf(id));
}

/** Looks up an unvalidated id, such as a route parameter. */
export function findLine(id: string | undefined): Line | undefined {
  return LINES.find((line) => line.id === id);
}

export const listStops = memoizeByReference((line: Line): readonly Stop[] =>
  line.stationIds.map((stationId, index) => ({
    line,
    index,
    code: getItem(line.stationCodes, index),
    station: getStation(stationId),
  }))
);

export function getStop(line: Line, index: number): Stop {
  return getItem(listStops(line), index);
}

export function getStopByStationId(line: Line, stationId: StationId): Stop {
  return getStop(line, line.stationIds.indexOf(stationId));
}

/** Lists the station's stop on each line that serves it. */
export function listStopsAtStation(stationId: StationId): Stop[] {
  return LINES.filter((line) => line.stationIds.includes(stationId)).map(
    (line) => getStopByStationId(line, stationId)
  );
}
