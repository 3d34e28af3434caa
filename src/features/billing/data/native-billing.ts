import { AppError } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';

import type {
  NativePurchase,
  StoreBillingModule,
} from '../../../../modules/store-billing';
import type { Billing, Entitlement, PurchaseOutcome } from '../domain/billing';
import { addReconnectListener } from './connectivity';
import { purchaseProduct } from './purchase-product';
import {
  processUpdatedPurchases,
  queryDeviceEntitlement,
  queryEntitlement,
  restoreEntitlement,
} from './store-entitlement';
import { queryOffers } from './store-offers';

const UNAVAILABLE_BILLING: Billing = {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  addEntitlementListener: () => () => {},
};

/**
 * Call it once: it subscribes to `nativeModule` and to the network state for the
 * life of the process. A `purchase` call made during another shares its outcome.
 */
export function createNativeBilling(
  nativeModule: StoreBillingModule | null
): Billing {
  if (!nativeModule) return UNAVAILABLE_BILLING;

  const listeners = new Set<(entitlement: Entitlement) => void>();
  let activePurchase: Promise<PurchaseOutcome> | null = null;

  function notifyListeners(entitlement: Entitlement): void {
    listeners.forEach((listener) => listener(entitlement));
  }

  const handlePurchases = (purchases: readonly NativePurchase[]): void => {
    processUpdatedPurchases(nativeModule, purchases)
      .then(notifyListeners)
      .catch(logError);
  };

  nativeModule.addListener('onPurchasesUpdated', ({ purchases }) =>
    handlePurchases(purchases)
  );

  // A reconnection never revokes: the store's cache may not have synchronized yet.
  addReconnectListener(() => {
    queryDeviceEntitlement(nativeModule)
      .then((entitlement) => {
        if (entitlement.active) notifyListeners(entitlement);
      })
      .catch(logError);
  });

  return {
    getOffers: () => queryOffers(nativeModule),
    purchase: (productId) => {
      activePurchase ??= purchaseProduct(
        nativeModule,
        productId,
        handlePurchases
      ).finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },
    restore: () => restoreEntitlement(nativeModule),
    getEntitlement: () => queryEntitlement(nativeModule),
    addEntitlementListener: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(
    new AppError(
      'store_unavailable',
      'Native module "StoreBilling" is not linked'
    )
  );
}
