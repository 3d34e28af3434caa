import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from './app-root';
import type { AppServices } from './create-app-stores';
import { showSplashScreen } from './launch';

export function registerApp(services: AppServices): void {
  showSplashScreen();
  registerRootComponent(() => <AppRoot services={services} />);
}
