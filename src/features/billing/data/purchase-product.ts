import { AppError } from '@/core/errors/app-error';

import type {
  NativePurchase,
  StoreBillingModule,
} from '../../../../modules/store-billing';
import type { PurchaseOutcome } from '../domain/billing';
import { callStore } from './store-call';
import { createEntitlement } from './store-entitlement';
import { queryBaseOffer } from './store-offers';
import {
  acknowledgePurchases,
  hasPurchaseInState,
  refreshPurchases,
} from './store-purchases';

export async function purchaseProduct(
  nativeModule: StoreBillingModule,
  productId: string
): Promise<PurchaseOutcome> {
  // Play can refuse stale product details, so each purchase queries them again.
  const offer = await queryBaseOffer(nativeModule, productId);
  if (!offer) {
    throw new AppError(
      'store_unavailable',
      `productId "${productId}" has no base offer`
    );
  }

  const result = await callStore(`launchPurchase("${productId}")`, () =>
    nativeModule.launchPurchase(productId, offer.offerToken ?? null)
  );

  switch (result.status) {
    case 'completed':
      acknowledgePurchases(nativeModule, result.purchases);
      return toPurchaseOutcome(productId, result.purchases);
    case 'alreadyOwned':
      // Play also reports this for a purchase that is still unpaid.
      return toPurchaseOutcome(productId, await refreshPurchases(nativeModule));
    case 'pending':
    case 'cancelled':
      return { status: result.status };
  }
}

function toPurchaseOutcome(
  productId: string,
  purchases: readonly NativePurchase[]
): PurchaseOutcome {
  if (hasPurchaseInState(purchases, 'purchased')) {
    return { status: 'purchased', entitlement: createEntitlement(true) };
  }
  if (hasPurchaseInState(purchases, 'pending')) return { status: 'pending' };

  const states = purchases.map(({ state }) => state).join(', ');
  throw new AppError(
    'store_unavailable',
    `productId "${productId}" is neither purchased nor pending (states [${states}])`
  );
}
