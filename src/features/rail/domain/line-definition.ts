import type { StationId } from './station';

/** In the order that the app lists the lines. */
export const LINE_IDS = [
  'yamanote',
  'chuo',
  'tozai',
  'marunouchi',
  'ginza',
  'hanzomon',
  'namboku',
  'hibiya',
  'fukutoshin',
  'chiyoda',
  'yurakucho',
  'keihin-tohoku',
] as const;

export type LineId = (typeof LINE_IDS)[number];

interface StopDefinition {
  readonly code: string;
  readonly stationId: StationId;
  /** Track distance to the next stop. Absent at the end of a non-loop line. */
  readonly kmToNext?: number;
}

/** A segment whose track passes a junction to reach the far end of a branch. */
export interface BranchSegment {
  readonly segmentIndex: number;
  readonly junctionId: StationId;
}

/** A line as it is written in `dataset/lines/`. */
export interface LineDefinition {
  readonly id: LineId;
  readonly code: string;
  readonly operator: 'jr-east' | 'tokyo-metro';
  readonly nameJa: string;
  readonly nameEn: string;
  readonly shortNameEn: string;
  readonly colorHex: string;
  readonly isLoop: boolean;
  readonly freeTier: boolean;
  /** The stations that the route diagram names. */
  readonly labelStationIds: readonly StationId[];
  readonly branchSegment?: BranchSegment;
  readonly stops: readonly StopDefinition[];
}
