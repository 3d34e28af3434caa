export { RootLayout as default } from '@/bootstrap/root-layout';
export { ErrorScreen as ErrorBoundary } from '@/features/recovery/presentation/error-screen';

/** Puts Home beneath a deep link. */
export const unstable_settings = { anchor: 'index' };
