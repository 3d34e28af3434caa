import type { Station } from '@/features/rail/domain/station';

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
