import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, TouchableWithoutFeedback, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { announceText } from '../device/announce-text';
import { useAndroidBack } from '../device/use-android-back';
import { useRequiredContext } from '../state/use-required-context';
import { useGuardedPress } from '../tap-guard/use-guarded-press';
import { durationsMs } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { OverlayStackContext } from './overlay-host';

interface OverlayProps {
  readonly label: string;
  /**
   * Called for a tap outside, Android Back and the VoiceOver escape gesture.
   * If it is `undefined`, Android Back leaves the screen instead.
   */
  readonly onDismiss: (() => void) | undefined;
  readonly children: ReactNode;
}

function OverlayLayer({ label, onDismiss, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const { overlayIds, setOverlayIds } = useRequiredContext(OverlayStackContext);
  // The portal host renders overlays as an array without keys.
  const overlayId = useId();
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);
  const handleScrimPress = useGuardedPress(() => onDismiss?.());

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  useEffect(() => announceText(label), [label]);

  useAndroidBack(() => {
    onDismiss?.();
    return onDismiss !== undefined;
  });

  return (
    <Portal>
      <Animated.View
        key={overlayId}
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(durationsMs.fast)}
        exiting={FadeOut.duration(durationsMs.fast)}
        style={StyleSheet.absoluteFill}
      >
        <TouchableWithoutFeedback
          accessible={false}
          focusable={false}
          onPress={handleScrimPress}
        >
          <View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
        </TouchableWithoutFeedback>
        {children}
      </Animated.View>
    </Portal>
  );
}

/**
 * A modal layer that is open while it is mounted and its screen has focus, so
 * that it never covers a screen that a reminder or a link opens.
 */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsFocused() ? <OverlayLayer {...props} /> : null;
}
