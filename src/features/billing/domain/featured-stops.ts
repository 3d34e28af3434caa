import {
  getLine,
  getStopByStationId,
  type Line,
  type Stop,
} from '@/features/rail/domain/line';
import type { LineId } from '@/features/rail/domain/line-definition';
import type { StationId } from '@/features/rail/domain/station';

/**
 * Each sight's Japanese name fits on one row at 320 pt. A paid line features no
 * station of the free line.
 */
const FEATURED_STATION_IDS: Record<LineId, readonly StationId[]> = {
  yamanote: ['ueno', 'komagome', 'shibuya'],
  chuo: ['ochanomizu', 'koenji', 'kichijoji'],
  tozai: ['kagurazaka', 'nihombashi', 'kasai'],
  marunouchi: ['shinjuku-sanchome', 'kokkai-gijidomae', 'ochanomizu'],
  ginza: ['omote-sando', 'nihombashi', 'asakusa'],
  hanzomon: ['hanzomon', 'suitengumae', 'kiyosumi-shirakawa'],
  namboku: ['azabu-juban', 'tameike-sanno', 'oji'],
  hibiya: ['kamiyacho', 'hibiya', 'higashi-ginza'],
  fukutoshin: ['higashi-shinjuku', 'shinjuku-sanchome', 'meiji-jingumae'],
  chiyoda: ['meiji-jingumae', 'nijubashimae', 'nezu'],
  yurakucho: ['gokokuji', 'sakuradamon', 'shin-kiba'],
  'keihin-tohoku': ['urawa', 'tsurumi', 'ofuna'],
};

const DEFAULT_STOPS = [
  getStopByStationId(getLine('chuo'), 'kichijoji'),
  getStopByStationId(getLine('chiyoda'), 'meiji-jingumae'),
  getStopByStationId(getLine('tozai'), 'nihombashi'),
];

/** Returns three stops of `line`, or of different paid lines without one. */
export function listFeaturedStops(line: Line | undefined): readonly Stop[] {
  if (!line) return DEFAULT_STOPS;
  return FEATURED_STATION_IDS[line.id].map((stationId) =>
    getStopByStationId(line, stationId)
  );
}
