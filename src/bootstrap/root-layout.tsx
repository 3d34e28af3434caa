import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { logError } from '@/core/errors/log-error';
import { OverlayHost } from '@/core/overlays/overlay-host';
import { TapBlocker } from '@/core/tap-guard/tap-blocker';
import { useTheme } from '@/core/theme/use-theme';
import { Toast } from '@/core/toast/toast';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { RecoveryScreen } from '@/features/recovery/presentation/recovery-screen';
import { RestoredSnapshotDialog } from '@/features/recovery/presentation/restored-snapshot-dialog';

import { AppStack } from './app-stack';
import { useLoadApp } from './launch';

export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const loadState = useChallengeStore((state) => state.loadState);
  const { isLoaded } = useLoadApp();

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(logError);
  }, [colors.background]);

  if (!isLoaded) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <OverlayHost>
        {loadState.status === 'unreadable' ? (
          <RecoveryScreen data={loadState.data} />
        ) : (
          <AppStack />
        )}
        {loadState.status === 'ready' && loadState.restoredSnapshotAt && (
          <RestoredSnapshotDialog savedAt={loadState.restoredSnapshotAt} />
        )}
      </OverlayHost>
      <Toast />
      <TapBlocker />
    </GestureHandlerRootView>
  );
}
