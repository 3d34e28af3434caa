import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/home/presentation/home-screen';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

export default function HomeRoute(): ReactNode {
  const tutorialDone = useSettingsStore((state) => state.settings.tutorialDone);
  return tutorialDone ? <HomeScreen /> : <Redirect href="/tutorial" />;
}
