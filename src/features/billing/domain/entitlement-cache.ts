import { MS_PER_DAY } from '@/core/time/timestamp';
import type { Line } from '@/features/rail/domain/line';
import type { Settings } from '@/features/stored-settings/domain/settings';

const CACHE_TTL_MS = 7 * MS_PER_DAY;
const EXPIRY_WARNING_MS = 2 * MS_PER_DAY;

/**
 * `expiring` and `expired` describe the cache, not the purchase: the store's
 * last response was active, and its next response renews the cache.
 */
export type EntitlementStatus = 'inactive' | 'active' | 'expiring' | 'expired';

export function getEntitlementStatus(
  settings: Settings,
  now: number
): EntitlementStatus {
  const { entitlementActive, entitlementCheckedAt } = settings;
  if (!entitlementActive || entitlementCheckedAt === null) return 'inactive';

  // The absolute value stops a clock set back from extending the cache.
  const cacheAgeMs = Math.abs(now - Date.parse(entitlementCheckedAt));
  if (cacheAgeMs > CACHE_TTL_MS) return 'expired';
  return cacheAgeMs >= CACHE_TTL_MS - EXPIRY_WARNING_MS ? 'expiring' : 'active';
}

export function isEntitled(settings: Settings, now: number): boolean {
  const status = getEntitlementStatus(settings, now);
  return status === 'active' || status === 'expiring';
}

export function isLineLocked(
  line: Line,
  settings: Settings,
  now: number
): boolean {
  return !line.freeTier && !isEntitled(settings, now);
}
