import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useReportResult } from '@/core/toast/use-report-result';

import type { Offer } from '../../domain/billing';
import { useBillingStore } from '../billing-store';
import { useIsPaymentPending } from '../use-entitlement';
import { formatPrice } from './_format-price';

interface PurchaseButtonProps {
  readonly offer: Offer;
}

/** Requires a confirmation while an earlier payment is pending. */
export function PurchaseButton({ offer }: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const operation = useBillingStore((state) => state.operation);
  const purchaseOffer = useBillingStore((state) => state.purchaseOffer);
  const isPaymentPending = useIsPaymentPending();
  const reportResult = useReportResult();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = t(
    offer.kind === 'oneTime' ? 'unlock.buy' : 'unlock.subscribe',
    { price: formatPrice(offer, t) }
  );

  async function startPurchase(): Promise<void> {
    setIsDialogOpen(false);
    reportResult(await purchaseOffer(offer));
  }

  return (
    <>
      <Button
        label={operation === 'purchase' ? t('unlock.purchasing') : label}
        variant={isPaymentPending ? 'secondary' : 'primary'}
        isBusy={operation === 'purchase'}
        isDisabled={operation === 'restore'}
        onPress={isPaymentPending ? () => setIsDialogOpen(true) : startPurchase}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('unlock.secondPayment.title')}
          message={t('unlock.secondPayment.message')}
          confirmLabel={t('unlock.secondPayment.confirm')}
          isDestructive
          onConfirm={startPurchase}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
