import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { OptionCard } from '@/core/components/option-card';
import { RadioIcon } from '@/core/components/radio-icon';
import { useScreenSize } from '@/core/theme/use-screen-size';

import type { Offer } from '../../domain/billing';
import { formatPeriod, formatPrice } from './_format-price';

interface OfferOptionProps {
  readonly offer: Offer;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function OfferOption({
  offer,
  isSelected,
  onSelect,
}: OfferOptionProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useScreenSize();
  const name = t(`unlock.${offer.kind}.name`);
  const hint = t(`unlock.${offer.kind}.hint`);
  const period = formatPeriod(offer, t);
  const price = (
    <>
      <AppText variant="heading">{offer.price}</AppText>
      {period !== '' && (
        <AppText variant="caption" color="textSecondary">
          {period}
        </AppText>
      )}
    </>
  );

  return (
    <OptionCard
      label={`${name}, ${formatPrice(offer, t)}, ${hint}`}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <Row gap="md">
        <RadioIcon isSelected={isSelected} />
        <Column flex={1}>
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {hint}
          </AppText>
          {isLargeText && price}
        </Column>
        {!isLargeText && <Column align="flex-end">{price}</Column>}
      </Row>
    </OptionCard>
  );
}
