import { AppError } from '@/core/errors/app-error';

import type {
  NativeOffer,
  StoreBillingModule,
} from '../../../../modules/store-billing';
import type { Offer } from '../domain/billing';
import { PRODUCT_IDS } from '../domain/products';
import { parseBillingPeriod } from './billing-period';
import { assertInternetReachable } from './connectivity';
import { callStoreWithTimeout } from './store-call';

/**
 * Omits a product that the store does not sell. Rejects if it sells neither,
 * or if the device is offline.
 */
export async function queryOffers(
  nativeModule: StoreBillingModule
): Promise<readonly Offer[]> {
  // Offline, Play responds to a product query from its cache.
  await assertInternetReachable();

  const [oneTime, subscription] = await Promise.all([
    queryBaseOffer(nativeModule, PRODUCT_IDS.oneTime),
    queryBaseOffer(nativeModule, PRODUCT_IDS.subscription),
  ]);

  const offers: Offer[] = [];
  if (oneTime) offers.push(buildOneTimeOffer(oneTime));
  if (subscription) offers.push(buildSubscriptionOffer(subscription));

  if (offers.length === 0) {
    throw new AppError(
      'store_unavailable',
      'queryOffers returned no base offer for any of PRODUCT_IDS'
    );
  }
  return offers;
}

/** Skips discounts and trials, whose terms the Unlock screen does not state. */
export async function queryBaseOffer(
  nativeModule: StoreBillingModule,
  productId: string
): Promise<NativeOffer | undefined> {
  const productType =
    productId === PRODUCT_IDS.subscription ? 'subscription' : 'oneTime';
  const offers = await callStoreWithTimeout(`queryOffers("${productId}")`, () =>
    nativeModule.queryOffers(productId, productType)
  );
  return offers.find((offer) => !offer.offerId);
}

function buildOneTimeOffer({ formattedPrice }: NativeOffer): Offer {
  return {
    kind: 'oneTime',
    productId: PRODUCT_IDS.oneTime,
    price: formattedPrice,
  };
}

function buildSubscriptionOffer({
  formattedPrice,
  billingPeriod,
}: NativeOffer): Offer {
  const productId = PRODUCT_IDS.subscription;
  const period = parseBillingPeriod(billingPeriod ?? '');
  if (!period) {
    throw new AppError(
      'store_unavailable',
      `billingPeriod "${billingPeriod}" of productId "${productId}" is not supported`
    );
  }
  return { kind: 'subscription', productId, price: formattedPrice, period };
}
