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
  acknowledgePurchases(nativeModule, purchases);
  return purchases;
}

/**
 * Runs in the background, so a slow or failed acknowledgement never withholds a
 * paid purchase. The next `refreshPurchases` retries it.
 */
export function acknowledgePurchases(
  nativeModule: StoreBillingModule,
  purchases: readonly NativePurchase[]
): void {
  for (const { token } of purchases.filter(needsAcknowledgement)) {
    callStoreWithTimeout('acknowledgePurchase', () =>
      nativeModule.acknowledgePurchase(token)
    ).catch(logError);
  }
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
