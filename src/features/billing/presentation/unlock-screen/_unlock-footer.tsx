import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { ScreenFooter } from '@/core/components/screen';
import { sizes } from '@/core/theme/tokens';

import { useBillingStore } from '../billing-store';
import { PurchaseButton } from './_purchase-button';
import { RestoreButton } from './_restore-button';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface UnlockFooterProps {
  readonly selectedIndex: number;
}

export function UnlockFooter({ selectedIndex }: UnlockFooterProps): ReactNode {
  const { t } = useTranslation();
  const offersState = useBillingStore((state) => state.offersState);
  const loadOffers = useBillingStore((state) => state.loadOffers);
  const offer =
    offersState.status === 'ready' && offersState.offers[selectedIndex];

  return (
    <ScreenFooter>
      {offer && <PurchaseButton offer={offer} />}
      {offersState.status === 'unavailable' && (
        <Button label={t('common.retry')} onPress={loadOffers} />
      )}
      <View>
        <RestoreButton />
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
