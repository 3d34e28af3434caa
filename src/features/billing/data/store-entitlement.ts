import { Platform } from 'react-native';

import type {
  NativePurchase,
  StoreBillingModule,
} from '../../../../modules/store-billing';
import type { Entitlement, RestoreOutcome } from '../domain/billing';
import { callStore } from './store-call';
import { queryOffers } from './store-offers';
import {
  acknowledgePurchases,
  hasPurchaseInState,
  includesSubscription,
  refreshPurchases,
} from './store-purchases';

/** For a paid result or update, whose `purchases` omit what else the user owns. */
export function createPaidEntitlement(
  purchases: readonly NativePurchase[]
): Entitlement {
  return {
    active: true,
    checkedAt: new Date().toISOString(),
    hasSubscription: includesSubscription(purchases) ? true : undefined,
  };
}

/** Reads the store's cache on the device, so an inactive result proves nothing. */
export async function queryDeviceEntitlement(
  nativeModule: StoreBillingModule
): Promise<Entitlement> {
  const purchases = await refreshPurchases(nativeModule);
  return {
    active: hasPurchaseInState(purchases, 'purchased'),
    checkedAt: new Date().toISOString(),
    hasSubscription: includesSubscription(purchases),
    hasPendingPayment:
      Platform.OS === 'android'
        ? hasPurchaseInState(purchases, 'pending')
        : undefined,
  };
}

export async function queryEntitlement(
  nativeModule: StoreBillingModule
): Promise<Entitlement> {
  const entitlement = await queryDeviceEntitlement(nativeModule);
  if (entitlement.active) return entitlement;

  // Offline, both stores can report no purchases without an error.
  // `queryOffers` rejects unless the store is reachable.
  await queryOffers(nativeModule);

  // A purchase can complete during the product query, and must not be revoked.
  return queryDeviceEntitlement(nativeModule);
}

export async function restoreEntitlement(
  nativeModule: StoreBillingModule
): Promise<RestoreOutcome> {
  const syncStatus = await callStore('syncPurchases', () =>
    nativeModule.syncPurchases()
  );
  if (syncStatus === 'cancelled') {
    // StoreKit can report a network failure as a cancellation. The product
    // query rejects in that case.
    await queryOffers(nativeModule);
    return { status: 'cancelled' };
  }
  return {
    status: 'checked',
    entitlement: await queryEntitlement(nativeModule),
  };
}

/** A refund alone does not revoke access: the user may own the other product. */
export async function processUpdatedPurchases(
  nativeModule: StoreBillingModule,
  updatedPurchases: readonly NativePurchase[]
): Promise<Entitlement> {
  void acknowledgePurchases(nativeModule, updatedPurchases);
  return hasPurchaseInState(updatedPurchases, 'purchased')
    ? createPaidEntitlement(updatedPurchases)
    : queryEntitlement(nativeModule);
}
