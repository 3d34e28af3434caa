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
  refreshPurchases,
} from './store-purchases';

export function createEntitlement(active: boolean): Entitlement {
  return { active, checkedAt: new Date().toISOString() };
}

export async function queryEntitlement(
  nativeModule: StoreBillingModule
): Promise<Entitlement> {
  if (await hasPaidPurchase(nativeModule)) return createEntitlement(true);

  // Offline, both stores can report no purchases without an error. The product
  // query rejects unless the store is reachable.
  await queryOffers(nativeModule);

  // A purchase can complete during the product query, and must not be revoked.
  return createEntitlement(await hasPaidPurchase(nativeModule));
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
  acknowledgePurchases(nativeModule, updatedPurchases);
  return hasPurchaseInState(updatedPurchases, 'purchased')
    ? createEntitlement(true)
    : queryEntitlement(nativeModule);
}

async function hasPaidPurchase(
  nativeModule: StoreBillingModule
): Promise<boolean> {
  return hasPurchaseInState(await refreshPurchases(nativeModule), 'purchased');
}
