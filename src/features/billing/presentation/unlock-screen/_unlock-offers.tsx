import OfflineIcon from 'lucide-static/icons/cloud-off.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';

import { useBillingStore } from '../billing-store';
import { formatPrice } from './_format-price';
import { OfferOption } from './_offer-option';

interface UnlockOffersProps {
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

export function UnlockOffers({
  selectedIndex,
  onSelect,
}: UnlockOffersProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();
  const offersState = useBillingStore((state) => state.offersState);

  if (offersState.status === 'loading') {
    return (
      <Card style={styles.status}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText variant="subhead" color="textSecondary" align="center">
          {t('unlock.loading')}
        </AppText>
      </Card>
    );
  }

  if (offersState.status === 'unavailable') {
    return (
      <Card style={styles.status}>
        <Icon source={OfflineIcon} size="lg" color="danger" />
        <AppText weight="semibold" align="center">
          {t('errors.store_unavailable')}
        </AppText>
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('unlock.unavailableHint')}
        </AppText>
      </Card>
    );
  }

  const { offers } = offersState;
  const subscription = offers.find((offer) => offer.kind === 'subscription');
  return (
    <Column gap="md">
      <Column gap="sm" role="radiogroup" aria-label={t('unlock.offers')}>
        {offers.map((offer, index) => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
          />
        ))}
      </Column>
      {offers.length > 1 && (
        <AppText variant={isNarrow ? 'footnote' : 'subhead'} align="center">
          {t('unlock.sameFeatures')}
        </AppText>
      )}
      {subscription && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('unlock.renewalTerms', {
            price: formatPrice(subscription, t),
          })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
});
