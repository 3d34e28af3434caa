import { type ReactNode, useEffect, useState } from 'react';

import { ScreenBody } from '@/core/components/screen';
import type { Line } from '@/features/rail/domain/line';

import { useBillingStore } from '../billing-store';
import { useIsPaymentPending } from '../use-entitlement';
import { PendingMessage } from './_pending-message';
import { UnlockFooter } from './_unlock-footer';
import { UnlockHero } from './_unlock-hero';
import { UnlockOffers } from './_unlock-offers';

interface PaywallProps {
  readonly line: Line | undefined;
}

export function Paywall({ line }: PaywallProps): ReactNode {
  const loadOffers = useBillingStore((state) => state.loadOffers);
  const isPaymentPending = useIsPaymentPending();
  const [selectedIndex, setSelectedIndex] = useState(0);

  useEffect(() => void loadOffers(), [loadOffers]);

  return (
    <>
      {/* The key resets the scroll position, so that the message is in view. */}
      <ScreenBody key={String(isPaymentPending)} hasFooter>
        {isPaymentPending ? <PendingMessage /> : <UnlockHero line={line} />}
        <UnlockOffers
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ScreenBody>
      <UnlockFooter selectedIndex={selectedIndex} />
    </>
  );
}
