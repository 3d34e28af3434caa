export { WalkScreen as default } from '@/features/walk/presentation/walk-screen';

// A launch opens this route, so an error in it must not block Home.
export { RouteErrorScreen as ErrorBoundary } from '@/features/recovery/presentation/error-screen';
