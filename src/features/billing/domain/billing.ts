/** The store's response on access to the paid lines. */
export interface Entitlement {
  readonly active: boolean;
  /** ISO 8601 time of the response, by the device clock. */
  readonly checkedAt: string;
  /** `undefined` if unknown: the response covered only the other product. */
  readonly hasSubscription?: boolean;
  /** `undefined` if unknown: the App Store does not list pending payments. */
  readonly hasPendingPayment?: boolean;
}

export interface BillingPeriod {
  readonly unit: 'day' | 'week' | 'month' | 'year';
  readonly count: number;
}

/** A product on sale. `price` is the store's formatted text, such as "¥980". */
export type Offer =
  | {
      readonly kind: 'oneTime';
      readonly productId: string;
      readonly price: string;
    }
  | {
      readonly kind: 'subscription';
      readonly productId: string;
      readonly price: string;
      readonly period: BillingPeriod;
    };

/** `pending` grants nothing; entitlement listeners learn of its completion. */
export type PurchaseOutcome =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  | { readonly status: 'pending' }
  | { readonly status: 'cancelled' };

/** `cancelled` means that the user dismissed the store's sign-in prompt. */
export type RestoreOutcome =
  | { readonly status: 'checked'; readonly entitlement: Entitlement }
  | { readonly status: 'cancelled' };

/** Every failure rejects with an `AppError` whose code is `store_unavailable`. */
export interface Billing {
  /** Lists the one-time offer first. */
  getOffers(): Promise<readonly Offer[]>;
  /**
   * Stays unsettled for as long as the store's payment sheet is open. For an
   * owner of either product, resolves as `purchased` without a payment.
   */
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** May show a sign-in prompt, so call it only on the user's request. */
  restore(): Promise<RestoreOutcome>;
  /** Resolves as inactive only if the store was reached. */
  getEntitlement(): Promise<Entitlement>;
  /**
   * Reports changes that happen outside a call, such as a completed pending
   * payment or a refund. Returns the function that removes the listener.
   */
  addEntitlementListener(
    listener: (entitlement: Entitlement) => void
  ): () => void;
}
