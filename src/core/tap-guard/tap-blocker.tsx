import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapGuardStore } from './tap-guard-store';

/** A transparent layer that also keeps blocked taps from switches and fields. */
export function TapBlocker(): ReactNode {
  const isBlocking = useTapGuardStore((state) => state.isBlocking);
  if (!isBlocking) return null;

  return (
    <View
      testID="tap-blocker"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
