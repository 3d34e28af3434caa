import { router } from 'expo-router';
import PendingIcon from 'lucide-static/icons/hourglass.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { Notice } from '@/core/components/notice';
import { ScreenFooter } from '@/core/components/screen';
import { sizes } from '@/core/theme/tokens';
import { useReportResult } from '@/core/toast/use-report-result';

import type { Offer } from '../../domain/billing';
import { useBillingStore } from '../billing-store';
import { useRestorePurchases } from '../use-restore-purchases';
import { formatPrice } from './_format-price';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

function PurchaseButton({ offer }: { readonly offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const operation = useBillingStore((state) => state.operation);
  const purchaseOffer = useBillingStore((state) => state.purchaseOffer);
  const reportResult = useReportResult();
  const label = t(
    offer.kind === 'oneTime' ? 'unlock.buy' : 'unlock.subscribe',
    {
      price: formatPrice(offer, t),
    }
  );

  return (
    <Button
      label={operation === 'purchase' ? t('unlock.purchasing') : label}
      isBusy={operation === 'purchase'}
      isDisabled={operation === 'restore'}
      onPress={async () => reportResult(await purchaseOffer(offer))}
    />
  );
}

interface UnlockFooterProps {
  readonly selectedIndex: number;
}

export function UnlockFooter({ selectedIndex }: UnlockFooterProps): ReactNode {
  const { t } = useTranslation();
  const { offersState, operation, isPaymentPending, loadOffers } =
    useBillingStore((state) => state);
  const restorePurchases = useRestorePurchases();
  const offer =
    offersState.status === 'ready' && offersState.offers[selectedIndex];

  return (
    <ScreenFooter>
      {isPaymentPending && (
        <Notice icon={PendingIcon} message={t('unlock.pending')} />
      )}
      {offer && <PurchaseButton offer={offer} />}
      {offersState.status === 'unavailable' && (
        <Button label={t('common.retry')} onPress={loadOffers} />
      )}
      <View>
        <Button
          label={t('unlock.restore')}
          variant="plain"
          size="small"
          isBusy={operation === 'restore'}
          isDisabled={operation === 'purchase'}
          onPress={restorePurchases}
        />
        <Row gap="xl" justify="center">
          {LEGAL_PAGES.map((page) => (
            <AppPressable
              key={page}
              label={t(`${page}.title`)}
              onPress={() => router.navigate(`/${page}`)}
              style={styles.link}
            >
              <AppText
                variant="footnote"
                color="textSecondary"
                style={styles.linkText}
              >
                {t(`${page}.title`)}
              </AppText>
            </AppPressable>
          ))}
        </Row>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
