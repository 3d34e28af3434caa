import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** Falls back to Home when a deep link left no screen to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}
