import { router } from 'expo-router';
import ConnectIcon from 'lucide-static/icons/wifi.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeButton } from './notice-button';
import { useEntitlementStatus } from './use-entitlement';

/** Asks an owner to connect. Renders nothing until the cache is about to expire. */
export function EntitlementNotice(): ReactNode {
  const { t } = useTranslation();
  const status = useEntitlementStatus();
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
