import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { ScreenBody, ScreenFooter } from '@/core/components/screen';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Line } from '@/features/rail/domain/line';

import { useBillingStore } from '../billing-store';
import { useIsPaymentPending } from '../use-entitlement';
import { FeaturedSights } from './_featured-sights';
import { LegalLinks } from './_legal-links';
import { PendingMessage } from './_pending-message';
import { PurchaseButton } from './_purchase-button';
import { RestoreButton } from './_restore-button';
import { UnlockHero } from './_unlock-hero';
import { UnlockOffers } from './_unlock-offers';

interface PaywallProps {
  readonly line: Line | undefined;
}

/** At large text the sights follow the offers, which they would push out of view. */
export function Paywall({ line }: PaywallProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useScreenSize();
  const offersState = useBillingStore((state) => state.offersState);
  const loadOffers = useBillingStore((state) => state.loadOffers);
  const isPaymentPending = useIsPaymentPending();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const offer =
    offersState.status === 'ready' && offersState.offers[selectedIndex];
  const sights = !isPaymentPending && <FeaturedSights line={line} />;

  useEffect(() => void loadOffers(), [loadOffers]);

  return (
    <>
      {/* The key resets the scroll position, so that the message is in view. */}
      <ScreenBody key={String(isPaymentPending)} hasFooter>
        {isPaymentPending ? <PendingMessage /> : <UnlockHero line={line} />}
        {!isLargeText && sights}
        <View>
          <UnlockOffers
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <LegalLinks />
        </View>
        {isLargeText && sights}
      </ScreenBody>
      <ScreenFooter>
        {offer && <PurchaseButton offer={offer} />}
        {offersState.status === 'unavailable' && (
          <Button label={t('common.retry')} onPress={loadOffers} />
        )}
        <RestoreButton />
      </ScreenFooter>
    </>
  );
}
