import { AppError } from '@/core/errors/app-error';

import type {
  NativePurchase,
  StoreBillingModule,
} from '../../../../modules/store-billing';
import type { PurchaseOutcome } from '../domain/billing';
import {
  type PaymentRequest,
  type PaymentResult,
  type PurchasesListener,
  showPaymentSheet,
} from './payment-sheet';
import { createPaidEntitlement } from './store-entitlement';
import { queryBaseOffer } from './store-offers';
import {
  acknowledgePurchases,
  hasPurchaseInState,
  refreshPurchases,
} from './store-purchases';

export async function purchaseProduct(
  nativeModule: StoreBillingModule,
  productId: string,
  onLatePurchases: PurchasesListener
): Promise<PurchaseOutcome> {
  // The stores sell either product to an owner of the other one.
  const priorOutcome = await queryOutcome(nativeModule);
  if (priorOutcome?.status === 'purchased') return priorOutcome;

  // Play can refuse stale product details, so each purchase queries them again.
  const offer = await queryBaseOffer(nativeModule, productId);
  if (!offer) {
    throw new AppError(
      'store_unavailable',
      `productId "${productId}" has no base offer`
    );
  }

  const result = await requestPayment(nativeModule, {
    productId,
    offerToken: offer.offerToken ?? null,
    onLatePurchases,
  });
  const outcome = await processPaymentResult(nativeModule, result);
  if (!outcome) {
    throw new AppError(
      'store_unavailable',
      `productId "${productId}" is neither purchased nor pending (status "${result.status}")`
    );
  }
  return outcome;
}

/**
 * StoreKit returns an expired transaction, and shows no sheet, for as long as
 * that transaction is unfinished. In that case, finishes it and retries once.
 */
async function requestPayment(
  nativeModule: StoreBillingModule,
  request: PaymentRequest
): Promise<PaymentResult> {
  const result = await showPaymentSheet(nativeModule, request);
  const isExpiredTransaction =
    result.status === 'completed' &&
    hasPurchaseInState(result.purchases, 'inactive');
  if (!isExpiredTransaction) return result;

  await acknowledgePurchases(nativeModule, result.purchases);
  return showPaymentSheet(nativeModule, request);
}

async function processPaymentResult(
  nativeModule: StoreBillingModule,
  result: PaymentResult
): Promise<PurchaseOutcome | null> {
  switch (result.status) {
    case 'completed':
      void acknowledgePurchases(nativeModule, result.purchases);
      return findOutcome(result.purchases);
    case 'alreadyOwned':
      // Play also reports this for a purchase that is still unpaid.
      return queryOutcome(nativeModule);
    case 'noCallback':
      return (await queryOutcome(nativeModule)) ?? { status: 'cancelled' };
    case 'pending':
    case 'cancelled':
      return { status: result.status };
  }
}

async function queryOutcome(
  nativeModule: StoreBillingModule
): Promise<PurchaseOutcome | null> {
  return findOutcome(await refreshPurchases(nativeModule));
}

/** Returns `null` if none of `purchases` is paid or pending. */
function findOutcome(
  purchases: readonly NativePurchase[]
): PurchaseOutcome | null {
  if (hasPurchaseInState(purchases, 'purchased')) {
    return {
      status: 'purchased',
      entitlement: createPaidEntitlement(purchases),
    };
  }
  return hasPurchaseInState(purchases, 'pending')
    ? { status: 'pending' }
    : null;
}
