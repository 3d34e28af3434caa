import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useBillingStore } from './billing-store';

/** Refreshes the entitlement at launch, on foreground, and when the store reports a change. */
export function useEntitlementSync(): void {
  const refreshEntitlement = useBillingStore(
    (state) => state.refreshEntitlement
  );
  const subscribeToEntitlement = useBillingStore(
    (state) => state.subscribeToEntitlement
  );

  useEffect(() => subscribeToEntitlement(), [subscribeToEntitlement]);

  useEffect(() => {
    void refreshEntitlement();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshEntitlement();
    });
    return () => subscription.remove();
  }, [refreshEntitlement]);
}
