import { getSight } from '@/features/rail/domain/sight';
import type { Station } from '@/features/rail/domain/station';

const PARENTHESIS_PATTERN = /（.*）/;

interface DevicePlatform {
  readonly OS: string;
  readonly Version: string | number;
}

/** Apple Maps changed its URL format in iOS 18.4. */
function supportsUnifiedMapsUrl(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Returns a link to walking directions that holds only the station's position. */
export function buildDirectionsUrl(
  { lat, lon }: Station,
  platform: DevicePlatform
): string {
  if (platform.OS !== 'ios') {
    return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}&travelmode=walking`;
  }
  return supportsUnifiedMapsUrl(String(platform.Version))
    ? `https://maps.apple.com/directions?destination=${lat},${lon}&mode=walking`
    : `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`;
}

/**
 * Returns a link that searches for the station's sight by its Japanese name,
 * without the alias in parentheses. Names are not unique, so the station
 * limits the area: by position in Apple Maps, and by name in Google Maps, whose
 * search URL has no position parameter.
 */
export function buildSightSearchUrl(
  { id, nameJa: stationName, lat, lon }: Station,
  platform: DevicePlatform
): string {
  const sightName = getSight(id).nameJa.replace(PARENTHESIS_PATTERN, '');

  if (platform.OS !== 'ios') {
    const keywords = sightName.includes(stationName)
      ? sightName
      : `${sightName} ${stationName}`;
    return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(keywords)}`;
  }
  const query = encodeURIComponent(sightName);
  return supportsUnifiedMapsUrl(String(platform.Version))
    ? `https://maps.apple.com/search?query=${query}&center=${lat},${lon}`
    : `https://maps.apple.com/?q=${query}&sll=${lat},${lon}`;
}
