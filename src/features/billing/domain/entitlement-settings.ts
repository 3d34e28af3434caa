import { MS_PER_DAY } from '@/core/time/timestamp';
import type { Settings } from '@/features/stored-settings/domain/settings';

import type { Entitlement } from './billing';

/** The App Store reports neither the decline nor the expiry of a pending payment. */
const UNLISTED_PAYMENT_TTL_MS = 2 * MS_PER_DAY;

/**
 * Returns the changes that cache the store's response. It omits an unchanged
 * `paymentPendingSince`, which would overwrite a write that is still queued.
 */
export function buildEntitlementSettings(
  entitlement: Entitlement,
  settings: Settings
): Partial<Settings> {
  const { active, checkedAt, hasSubscription } = entitlement;
  const paymentPendingSince = resolvePendingSince(
    entitlement,
    settings.paymentPendingSince
  );
  const hasPendingChanged =
    paymentPendingSince !== settings.paymentPendingSince;

  return {
    entitlementActive: active,
    entitlementCheckedAt: checkedAt,
    ...(hasSubscription !== undefined && { hasSubscription }),
    ...(hasPendingChanged && { paymentPendingSince }),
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
