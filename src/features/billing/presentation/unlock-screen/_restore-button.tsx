import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';

import { useBillingStore } from '../billing-store';
import { useRestorePurchases } from '../use-restore-purchases';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const operation = useBillingStore((state) => state.operation);
  const restorePurchases = useRestorePurchases();

  return (
    <Button
      label={t('unlock.restore')}
      variant="plain"
      size="small"
      isBusy={operation === 'restore'}
      isDisabled={operation === 'purchase'}
      onPress={restorePurchases}
    />
  );
}
