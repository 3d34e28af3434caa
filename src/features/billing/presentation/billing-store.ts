import { err, ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import { toAppResult } from '@/core/errors/to-app-result';
import { createStoreContext } from '@/core/state/store-context';
import { toTimestamp } from '@/core/time/timestamp';
import type { SettingsStore } from '@/features/stored-settings/presentation/settings-store';

import type { Billing, Entitlement, Offer } from '../domain/billing';
import { buildEntitlementSettings } from '../domain/entitlement-settings';

type OffersState =
  | { readonly status: 'loading' }
  | { readonly status: 'unavailable' }
  | { readonly status: 'ready'; readonly offers: readonly Offer[] };

type RestoreStatus = 'restored' | 'nothingToRestore' | 'cancelled';

export interface BillingStore {
  readonly offersState: OffersState;
  readonly operation: 'purchase' | 'restore' | null;
  /** A refresh has failed since the store's last response. */
  readonly hasRefreshFailed: boolean;
  readonly loadOffers: () => Promise<void>;
  readonly purchaseOffer: (offer: Offer) => Promise<AppResult<void>>;
  readonly restorePurchases: () => Promise<AppResult<RestoreStatus>>;
  /** Keeps the cached entitlement if the store is unreachable. */
  readonly refreshEntitlement: () => Promise<AppResult<void>>;
  /** Follows late payments and refunds. Returns the function that unsubscribes. */
  readonly subscribeToEntitlement: () => () => void;
}

export function createBillingStore(
  billing: Billing,
  settingsStore: StoreApi<SettingsStore>
): StoreApi<BillingStore> {
  let appliedResponseCount = 0;

  return createStore((set, get) => {
    async function applyEntitlement(
      entitlement: Entitlement
    ): Promise<AppResult<void>> {
      appliedResponseCount += 1;
      set({ hasRefreshFailed: false });
      const { settings, updateSettings } = settingsStore.getState();
      const writeResult = await updateSettings(
        buildEntitlementSettings(entitlement, settings)
      );
      if (!entitlement.active) return writeResult;

      return writeResult.mapErr(
        (cause) => new AppError('purchase_not_saved', cause.message, { cause })
      );
    }

    async function applyPendingPayment(): Promise<AppResult<void>> {
      appliedResponseCount += 1;
      const writeResult = await settingsStore.getState().updateSettings({
        paymentPendingSince: toTimestamp(Date.now()),
      });
      return writeResult.mapErr(
        (cause) =>
          new AppError('pending_payment_not_saved', cause.message, { cause })
      );
    }

    /** Logs a failed save, which the next refresh repeats. */
    async function syncEntitlement(
      entitlement: Entitlement
    ): Promise<AppResult<void>> {
      return (await applyEntitlement(entitlement)).orTee(logError);
    }

    async function purchaseOffer(offer: Offer): Promise<AppResult<void>> {
      const result = await toAppResult(
        billing.purchase(offer.productId),
        'store_unavailable',
        'purchase'
      );
      if (result.isErr()) return err(result.error);

      const outcome = result.value;
      if (outcome.status === 'pending') return applyPendingPayment();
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
      hasRefreshFailed: false,
      subscribeToEntitlement: () =>
        billing.addEntitlementListener(
          (entitlement) => void syncEntitlement(entitlement)
        ),
      purchaseOffer: (offer) =>
        trackOperation('purchase', purchaseOffer(offer)),
      restorePurchases: () => trackOperation('restore', restorePurchases()),

      async loadOffers() {
        // The store may know a purchase or a pending payment that is not cached.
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
        const countAtRequest = appliedResponseCount;
        const result = await toAppResult(
          billing.getEntitlement(),
          'store_unavailable',
          'getEntitlement'
        );
        if (result.isErr()) {
          set({ hasRefreshFailed: true });
          return err(result.error);
        }

        // A slow response must not discard a payment that was made meanwhile.
        const isOutdated = appliedResponseCount !== countAtRequest;
        if (isOutdated && !result.value.active) return ok();
        return syncEntitlement(result.value);
      },
    };
  });
}

export const [BillingStoreContext, useBillingStore] =
  createStoreContext<BillingStore>();
