import { AppError } from '@/core/errors/app-error';
import type {
  Billing,
  Entitlement,
  Offer,
} from '@/features/billing/domain/billing';
import { PRODUCT_IDS } from '@/features/billing/domain/products';

/**
 * - `succeed`: every call succeeds at once.
 * - `cancel`: the user dismisses the payment sheet and the sign-in prompt.
 * - `pending`: a purchase waits for `completePendingPurchase`.
 * - `unavailable`: every call rejects with `store_unavailable`.
 * - `delay`: every call succeeds after 3 seconds.
 * - `no-response`: no call settles.
 * - `sheet-open`: a purchase never settles, as while the payment sheet is open.
 */
export const FAKE_BILLING_MODES = [
  'succeed',
  'cancel',
  'pending',
  'unavailable',
  'delay',
  'no-response',
  'sheet-open',
] as const;

export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakeBillingOptions {
  readonly mode?: FakeBillingMode;
  /** The product that the user owns initially. */
  readonly purchasedProductId?: string | null;
  /** The product whose payment is pending initially. */
  readonly pendingProductId?: string | null;
  /** Receives the product after a payment, and `null` after a refund. */
  readonly onPurchaseChange?: (productId: string | null) => void;
}

export interface FakeBilling extends Billing {
  setMode(mode: FakeBillingMode): void;
  /** Grants the pending purchase, if there is one, and notifies the listeners. */
  completePendingPurchase(): void;
  /** Removes the purchase and notifies the listeners. */
  refundPurchase(): void;
}

const RESPONSE_DELAY_MS = 3_000;

const OFFERS: readonly Offer[] = [
  { kind: 'oneTime', productId: PRODUCT_IDS.oneTime, price: '¥980' },
  {
    kind: 'subscription',
    productId: PRODUCT_IDS.subscription,
    price: '¥200',
    period: { unit: 'month', count: 1 },
  },
];

function createUnsettledPromise(): Promise<never> {
  return new Promise(() => {});
}

/** An in-memory store for development and tests. Like Play, it lists a pending payment. */
export function createFakeBilling(
  options: FakeBillingOptions = {}
): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let mode = options.mode ?? 'succeed';
  let purchasedProductId = options.purchasedProductId ?? null;
  let pendingProductId = options.pendingProductId ?? null;

  async function simulateRequest(): Promise<void> {
    if (mode === 'unavailable') {
      throw new AppError(
        'store_unavailable',
        'Fake billing mode is "unavailable"'
      );
    }
    if (mode === 'no-response') return createUnsettledPromise();
    if (mode === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    }
  }

  function createEntitlement(): Entitlement {
    return {
      active: purchasedProductId !== null,
      checkedAt: new Date().toISOString(),
      hasSubscription: purchasedProductId === PRODUCT_IDS.subscription,
      hasPendingPayment: pendingProductId !== null,
    };
  }

  function setPurchase(productId: string | null): void {
    purchasedProductId = productId;
    pendingProductId = null;
    options.onPurchaseChange?.(productId);
  }

  function notifyListeners(): void {
    const entitlement = createEntitlement();
    listeners.forEach((listener) => listener(entitlement));
  }

  return {
    getOffers: async () => {
      await simulateRequest();
      return OFFERS;
    },
    purchase: async (productId) => {
      await simulateRequest();
      if (!OFFERS.some((offer) => offer.productId === productId)) {
        throw new AppError(
          'store_unavailable',
          `productId "${productId}" has no offer`
        );
      }
      if (mode === 'cancel') return { status: 'cancelled' };
      if (mode === 'sheet-open') return createUnsettledPromise();
      if (mode === 'pending') {
        pendingProductId = productId;
        return { status: 'pending' };
      }
      setPurchase(productId);
      return { status: 'purchased', entitlement: createEntitlement() };
    },
    restore: async () => {
      await simulateRequest();
      if (mode === 'cancel') return { status: 'cancelled' };
      return { status: 'checked', entitlement: createEntitlement() };
    },
    getEntitlement: async () => {
      await simulateRequest();
      return createEntitlement();
    },
    addEntitlementListener: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setMode: (nextMode) => {
      mode = nextMode;
    },
    completePendingPurchase: () => {
      if (pendingProductId === null) return;
      setPurchase(pendingProductId);
      notifyListeners();
    },
    refundPurchase: () => {
      setPurchase(null);
      notifyListeners();
    },
  };
}
