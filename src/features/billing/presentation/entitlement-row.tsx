import { router } from 'expo-router';
import CheckIcon from 'lucide-static/icons/circle-check.svg';
import PendingIcon from 'lucide-static/icons/hourglass.svg';
import UnlockIcon from 'lucide-static/icons/lock-open.svg';
import ConnectIcon from 'lucide-static/icons/wifi.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';

import { useEntitlementStatus, useIsPaymentPending } from './use-entitlement';

const ICONS = {
  inactive: UnlockIcon,
  pending: PendingIcon,
  expiring: ConnectIcon,
  expired: ConnectIcon,
};

/** The list row that states the entitlement, and opens Unlock unless it is active. */
export function EntitlementRow(): ReactNode {
  const { t } = useTranslation();
  const status = useEntitlementStatus();
  const isPaymentPending = useIsPaymentPending();

  if (status === 'active') {
    return (
      <ListRow
        icon={UnlockIcon}
        label={t('unlock.unlocked')}
        accessory={<Icon source={CheckIcon} color="accent" />}
      />
    );
  }

  const state = isPaymentPending ? 'pending' : status;
  return (
    <ListRow
      icon={ICONS[state]}
      label={t(`entitlement.${state}.title`)}
      hint={t(`entitlement.${state}.hint`)}
      onPress={() => router.navigate('/unlock')}
    />
  );
}
