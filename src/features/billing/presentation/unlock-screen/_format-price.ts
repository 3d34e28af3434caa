import type { TFunction } from 'i18next';

import type { Offer } from '../../domain/billing';

/** Returns the suffix of the price, such as `/month`, or `''` for a one-time offer. */
export function formatPeriod(offer: Offer, t: TFunction): string {
  if (offer.kind === 'oneTime') return '';
  const { unit, count } = offer.period;
  return t(`unlock.${count === 1 ? 'perUnit' : 'perUnits'}.${unit}`, {
    number: count,
  });
}

export function formatPrice(offer: Offer, t: TFunction): string {
  return offer.price + formatPeriod(offer, t);
}
