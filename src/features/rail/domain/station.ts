import { STATION_TABLE } from './dataset/stations';

export type StationId = keyof typeof STATION_TABLE;

export interface Station {
  readonly id: StationId;
  readonly nameJa: string;
  readonly nameKana: string;
  readonly nameEn: string;
  readonly lat: number;
  readonly lon: number;
}

export function isStationId(value: unknown): value is StationId {
  return typeof value === 'string' && Object.hasOwn(STATION_TABLE, value);
}

export function getStation(id: StationId): Station {
  return { id, ...STATION_TABLE[id] };
}
