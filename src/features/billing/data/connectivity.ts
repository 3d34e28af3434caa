import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { AppError } from '@/core/errors/app-error';

import { callStoreWithTimeout } from './store-call';

/**
 * On Android, `isInternetReachable` requires `NET_CAPABILITY_VALIDATED`, so a
 * captive portal counts as offline. On iOS it only requires a network path.
 */
export async function assertInternetReachable(): Promise<void> {
  const { isInternetReachable, type } = await callStoreWithTimeout(
    'getNetworkStateAsync',
    getNetworkStateAsync
  );
  if (!isInternetReachable) {
    throw new AppError(
      'store_unavailable',
      `isInternetReachable is ${isInternetReachable} (network type ${type})`
    );
  }
}

/** Calls `listener` each time the internet becomes reachable. */
export function addReconnectListener(listener: () => void): void {
  // Android also emits the state for every change of a network's capabilities.
  let wasReachable = false;
  addNetworkStateListener(({ isInternetReachable = false }) => {
    if (isInternetReachable && !wasReachable) listener();
    wasReachable = isInternetReachable;
  });
}
