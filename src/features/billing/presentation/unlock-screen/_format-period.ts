import type { TFunction } from 'i18next';

import type { Offer } from '../../domain/billing';

/** Returns the suffix of the price, such as `/month`, or `''` for a one-time offer. */
export function formatPeriod(offer: Offer, t: TFunction): string {
  if (offer.kind === 'oneTime') return '';
  return t(`unlock.period.${offer.period.unit}`, { count: offer.period.count });
}
