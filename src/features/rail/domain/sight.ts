import { SIGHT_TABLE } from './dataset/sights';
import type { StationId } from './station';

export type SightKind =
  | 'bridge'
  | 'building'
  | 'garden'
  | 'monument'
  | 'museum'
  | 'park'
  | 'shrine'
  | 'slope'
  | 'street'
  | 'temple'
  | 'water';

export interface Sight {
  readonly kind: SightKind;
  readonly nameJa: string;
  readonly nameEn: string;
  readonly storyJa: string;
  readonly storyEn: string;
}

export function getSight(stationId: StationId): Sight {
  return SIGHT_TABLE[stationId];
}
