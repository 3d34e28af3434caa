import { err, ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import { toAppResult } from '@/core/errors/to-app-result';
import { createStoreContext } from '@/core/state/store-context';
import type { SettingsStore } from '@/features/stored-settings/presentation/settings-store';

import type { Billing, Entitlement, Offer } from '../domain/billing';

type OffersState =
  | { readonly status: 'loading' }
  | { readonly status: 'unavailable' }
  | { readonly status: 'ready'; readonly offers: readonly Offer[] };

type RestoreStatus = 'restored' | 'nothingToRestore' | 'cancelled';

export interface BillingStore {
  readonly offersState: OffersState;
  readonly operation: 'purchase' | 'restore' | null;
  readonly isPaymentPending: boolean;
  readonly loadOffers: () => Promise<void>;
  readonly purchaseOffer: (offer: Offer) => Promise<AppResult<void>>;
  readonly restorePurchases: () => Promise<AppResult<RestoreStatus>>;
  /** Keeps the cached entitlement, without an error, if the store is unreachable. */
  readonly refreshEntitlement: () => Promise<void>;
  /** Follows late payments and refunds. Returns the function that unsubscribes. */
  readonly subscribeToEntitlement: () => () => void;
}

export function createBillingStore(
  billing: Billing,
  settingsStore: StoreApi<SettingsStore>
): StoreApi<BillingStore> {
  let appliedEntitlementCount = 0;

  return createStore((set, get) => {
    async function applyEntitlement(
      entitlement: Entitlement
    ): Promise<AppResult<void>> {
      appliedEntitlementCount += 1;
      const saved = await settingsStore.getState().updateSettings({
        entitlementActive: entitlement.active,
        entitlementCheckedAt: entitlement.checkedAt,
      });
      if (!entitlement.active) return saved;

      set({ isPaymentPending: false });
      return saved.mapErr(
        (cause) => new AppError('purchase_not_saved', cause.message, { cause })
      );
    }

    /** A failed save is only logged: the next refresh repeats it. */
    async function syncEntitlement(entitlement: Entitlement): Promise<void> {
      const result = await applyEntitlement(entitlement);
      if (result.isErr()) logError(result.error);
    }

    async function purchaseOffer(offer: Offer): Promise<AppResult<void>> {
      const result = await toAppResult(
        billing.purchase(offer.productId),
        'store_unavailable',
        'purchase'
      );
      if (result.isErr()) return err(result.error);

      const outcome = result.value;
      if (outcome.status === 'pending') set({ isPaymentPending: true });
      return outcome.status === 'purchased'
        ? applyEntitlement(outcome.entitlement)
        : ok();
    }

    async function restorePurchases(): Promise<AppResult<RestoreStatus>> {
      const result = await toAppResult(
        billing.restore(),
        'store_unavailable',
        'restore'
      );
      if (result.isErr()) return err(result.error);
      if (result.value.status === 'cancelled') return ok('cancelled');

      const { entitlement } = result.value;
      const applied = await applyEntitlement(entitlement);
      return applied.map(() =>
        entitlement.active ? 'restored' : 'nothingToRestore'
      );
    }

    function trackOperation<T>(
      operation: 'purchase' | 'restore',
      task: Promise<T>
    ): Promise<T> {
      set({ operation });
      return task.finally(() => set({ operation: null }));
    }

    return {
      offersState: { status: 'loading' },
      operation: null,
      isPaymentPending: false,
      subscribeToEntitlement: () =>
        billing.addEntitlementListener(
          (entitlement) => void syncEntitlement(entitlement)
        ),
      purchaseOffer: (offer) =>
        trackOperation('purchase', purchaseOffer(offer)),
      restorePurchases: () => trackOperation('restore', restorePurchases()),

      async loadOffers() {
        // An owner whose cache expired offline must not be asked to pay again.
        void get().refreshEntitlement();
        set({ offersState: { status: 'loading' } });
        const offersState = await toAppResult(
          billing.getOffers(),
          'store_unavailable',
          'getOffers'
        ).match<OffersState>(
          (offers) => ({ status: 'ready', offers }),
          () => ({ status: 'unavailable' })
        );
        set({ offersState });
      },

      async refreshEntitlement() {
        const countAtRequest = appliedEntitlementCount;
        const result = await toAppResult(
          billing.getEntitlement(),
          'store_unavailable',
          'getEntitlement'
        );
        // A slow answer must not revoke a purchase that completed meanwhile.
        const isOutdated = appliedEntitlementCount !== countAtRequest;
        if (result.isOk() && !isOutdated) await syncEntitlement(result.value);
      },
    };
  });
}

export const [BillingStoreContext, useBillingStore] =
  createStoreContext<BillingStore>();
