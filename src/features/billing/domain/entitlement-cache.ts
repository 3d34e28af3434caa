import { MS_PER_DAY } from '@/core/time/timestamp';
import type { Line } from '@/features/rail/domain/line';
import type { Settings } from '@/features/stored-settings/domain/settings';

const ENTITLEMENT_CACHE_TTL_MS = 7 * MS_PER_DAY;

export function isEntitled(settings: Settings, now: number): boolean {
  const { entitlementActive, entitlementCheckedAt } = settings;
  if (!entitlementActive || entitlementCheckedAt === null) return false;

  // The absolute value stops a clock set back from extending the cache.
  const cacheAgeMs = Math.abs(now - Date.parse(entitlementCheckedAt));
  return cacheAgeMs <= ENTITLEMENT_CACHE_TTL_MS;
}

export function isLineLocked(
  line: Line,
  settings: Settings,
  now: number
): boolean {
  return !line.freeTier && !isEntitled(settings, now);
}
