import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { logError } from '@/core/errors/log-error';
import type { Billing } from '@/features/billing/domain/billing';

import {
  createFakeBilling,
  FAKE_BILLING_MODES,
  type FakeBilling,
} from './fakeBilling';

const PURCHASE_KEY = 'devPurchase';
const PENDING_PURCHASE_KEY = 'devPendingPurchase';
const PENDING_PAYMENT_MS = 15_000;

const BillingOptionSchema = v.picklist([...FAKE_BILLING_MODES, 'reset']);

async function savePurchase(productId: string): Promise<void> {
  await AsyncStorage.setItem(PURCHASE_KEY, productId);
  await AsyncStorage.removeItem(PENDING_PURCHASE_KEY);
}

async function loadFakeBilling(
  option: v.InferOutput<typeof BillingOptionSchema>
): Promise<FakeBilling> {
  if (option === 'reset')
    await AsyncStorage.multiRemove([PURCHASE_KEY, PENDING_PURCHASE_KEY]);

  return createFakeBilling({
    mode: option === 'reset' ? 'succeed' : option,
    purchasedProductId: await AsyncStorage.getItem(PURCHASE_KEY),
    pendingProductId: await AsyncStorage.getItem(PENDING_PURCHASE_KEY),
    onPurchaseChange: (productId) => {
      if (productId) savePurchase(productId).catch(logError);
    },
  });
}

/**
 * Wraps the fake store so that a test purchase survives a reload. A pending
 * payment survives too, but its completion timer does not.
 *
 * @param option - a mode of the fake store, or `reset` to remove the purchase.
 */
export function createDevBilling(option: string): Billing {
  const billingPromise = loadFakeBilling(v.parse(BillingOptionSchema, option));

  return {
    getOffers: async () => (await billingPromise).getOffers(),
    restore: async () => (await billingPromise).restore(),
    getEntitlement: async () => (await billingPromise).getEntitlement(),

    async purchase(productId) {
      const billing = await billingPromise;
      const outcome = await billing.purchase(productId);
      if (outcome.status === 'pending') {
        await AsyncStorage.setItem(PENDING_PURCHASE_KEY, productId);
        setTimeout(billing.completePendingPurchase, PENDING_PAYMENT_MS);
      }
      return outcome;
    },

    addEntitlementListener(listener) {
      const subscription = billingPromise.then((billing) =>
        billing.addEntitlementListener(listener)
      );
      return () => void subscription.then((unsubscribe) => unsubscribe());
    },
  };
}
