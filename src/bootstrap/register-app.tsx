import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { logError } from '@/core/errors/log-error';

import { AppRoot } from './app-root';
import type { AppServices } from './create-app-stores';

export function registerApp(services: AppServices): void {
  preventAutoHideAsync().catch(logError);
  registerRootComponent(() => <AppRoot services={services} />);
}
