import { MS_PER_DAY } from '@/core/time/timestamp';
import type { Settings } from '@/features/stored-settings/domain/settings';

import type { Entitlement } from './billing';

/** The App Store reports neither the decline nor the expiry of a pending payment. */
const UNLISTED_PAYMENT_TTL_MS = 2 * MS_PER_DAY;

/** Returns the changes to `settings` that cache the store's response. */
export function buildEntitlementSettings(
  entitlement: Entitlement,
  settings: Settings
): Partial<Settings> {
  return {
    entitlementActive: entitlement.active,
    entitlementCheckedAt: entitlement.checkedAt,
    hasSubscription: entitlement.hasSubscription ?? settings.hasSubscription,
    paymentPendingSince: resolvePendingSince(
      entitlement,
      settings.paymentPendingSince
    ),
  };
}

function resolvePendingSince(
  { active, checkedAt, hasPendingPayment }: Entitlement,
  pendingSince: string | null
): string | null {
  if (active || hasPendingPayment === false) return null;
  if (hasPendingPayment) return pendingSince ?? checkedAt;
  if (pendingSince === null) return null;

  const ageMs = Math.abs(Date.parse(checkedAt) - Date.parse(pendingSince));
  return ageMs <= UNLISTED_PAYMENT_TTL_MS ? pendingSince : null;
}
