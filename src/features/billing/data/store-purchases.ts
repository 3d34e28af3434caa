import { logError } from '@/core/errors/log-error';

import type {
  NativePurchase,
  NativePurchaseState,
  StoreBillingModule,
} from '../../../../modules/store-billing';
import { PRODUCT_IDS } from '../domain/products';
import { callStoreWithTimeout } from './store-call';

/** Also acknowledges what an earlier failure or process death left unacknowledged. */
export async function refreshPurchases(
  nativeModule: StoreBillingModule
): Promise<readonly NativePurchase[]> {
  const purchases = await callStoreWithTimeout('queryPurchases', () =>
    nativeModule.queryPurchases()
  );
  void acknowledgePurchases(nativeModule, purchases);
  return purchases;
}

/**
 * Logs a failure, which the next `refreshPurchases` retries. Do not await it
 * for a paid purchase: a slow acknowledgement must not delay access.
 */
export async function acknowledgePurchases(
  nativeModule: StoreBillingModule,
  purchases: readonly NativePurchase[]
): Promise<void> {
  const requests = purchases
    .filter(needsAcknowledgement)
    .map(({ token }) =>
      callStoreWithTimeout('acknowledgePurchase', () =>
        nativeModule.acknowledgePurchase(token)
      ).catch(logError)
    );
  await Promise.all(requests);
}

/** Counts a suspended subscription, because the store can still charge for it. */
export function includesSubscription(
  purchases: readonly NativePurchase[]
): boolean {
  return purchases.some(
    ({ productIds, state }) =>
      productIds.includes(PRODUCT_IDS.subscription) &&
      (state === 'purchased' || state === 'suspended')
  );
}

/** Ignores products other than `PRODUCT_IDS`. */
export function hasPurchaseInState(
  purchases: readonly NativePurchase[],
  state: NativePurchaseState
): boolean {
  return purchases.some(
    (purchase) => hasKnownProduct(purchase) && purchase.state === state
  );
}

/**
 * Play refunds a paid purchase that stays unacknowledged for three days, and
 * StoreKit redelivers even an inactive transaction until it is finished.
 */
function needsAcknowledgement(purchase: NativePurchase): boolean {
  return (
    hasKnownProduct(purchase) &&
    !purchase.isAcknowledged &&
    (purchase.state === 'purchased' || purchase.state === 'inactive')
  );
}

function hasKnownProduct({ productIds }: NativePurchase): boolean {
  return Object.values(PRODUCT_IDS).some((productId) =>
    productIds.includes(productId)
  );
}
