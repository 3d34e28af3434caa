import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './app-providers';
import type { AppServices } from './create-app-stores';

const routes = require.context('../app');

interface AppRootProps {
  readonly services: AppServices;
}

export function AppRoot({ services }: AppRootProps): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
