import { router } from 'expo-router';
import ConnectIcon from 'lucide-static/icons/wifi.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillingStore } from './billing-store';
import { NoticeButton } from './notice-button';
import { useEntitlementStatus } from './use-entitlement';

/**
 * Asks an owner to connect when the cached entitlement is expiring or expired.
 * It waits for a refresh to fail, so that it never flashes while online.
 */
export function EntitlementNotice(): ReactNode {
  const { t } = useTranslation();
  const status = useEntitlementStatus();
  const hasRefreshFailed = useBillingStore((state) => state.hasRefreshFailed);
  if (!hasRefreshFailed) return null;
  if (status !== 'expiring' && status !== 'expired') return null;

  return (
    <NoticeButton
      icon={ConnectIcon}
      title={t(`entitlement.${status}.title`)}
      message={t(`entitlement.${status}.hint`)}
      onPress={() => router.navigate('/unlock')}
    />
  );
}
