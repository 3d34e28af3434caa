import { AppState, Platform } from 'react-native';

import { logError } from '@/core/errors/log-error';

import type {
  NativePurchase,
  NativePurchaseResult,
  StoreBillingModule,
} from '../../../../modules/store-billing';
import { callStore } from './store-call';

/** The time that Play has to deliver its callback after the sheet closes. */
const CALLBACK_TIMEOUT_MS = 3_000;

export type PurchasesListener = (purchases: readonly NativePurchase[]) => void;

export interface PaymentRequest {
  readonly productId: string;
  readonly offerToken: string | null;
  /** Receives the purchases of a callback that arrives after `noCallback`. */
  readonly onLatePurchases: PurchasesListener;
}

export type PaymentResult =
  NativePurchaseResult | { readonly status: 'noCallback' };

/**
 * Play may send no callback when the user leaves its sheet for another app
 * (android/play-billing-samples#314). The sheet is an activity of its own, so
 * it has closed once the app is in the foreground. That does not hold on iOS.
 */
export async function showPaymentSheet(
  nativeModule: StoreBillingModule,
  { productId, offerToken, onLatePurchases }: PaymentRequest
): Promise<PaymentResult> {
  const nativeResult = callStore(`launchPurchase("${productId}")`, () =>
    nativeModule.launchPurchase(productId, offerToken)
  );
  if (Platform.OS !== 'android') return nativeResult;

  const result = await applyForegroundTimeout(nativeResult);
  if (result) return result;

  // The open native call receives Play's next update, in place of the event.
  nativeResult
    .then((lateResult) => {
      if (lateResult.status === 'completed')
        onLatePurchases(lateResult.purchases);
    })
    .catch(logError);
  return { status: 'noCallback' };
}

/** Resolves with `null` if `task` is unsettled `CALLBACK_TIMEOUT_MS` after a return to the foreground. */
function applyForegroundTimeout<T>(task: Promise<T>): Promise<T | null> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timeoutId);
      if (appState !== 'active') return;
      timeoutId = setTimeout(() => {
        subscription.remove();
        resolve(null);
      }, CALLBACK_TIMEOUT_MS);
    });

    task
      .finally(() => {
        clearTimeout(timeoutId);
        subscription.remove();
      })
      .then(resolve, reject);
  });
}
