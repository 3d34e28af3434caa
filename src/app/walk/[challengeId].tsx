export { ActiveWalkScreen as default } from '@/features/active-walk/presentation/active-walk-screen';

// A launch opens this route, so an error in it must not block Home.
export { RouteErrorScreen as ErrorBoundary } from '@/features/recovery/presentation/error-screen';
