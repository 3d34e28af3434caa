import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { announceText } from '../device/announce-text';
import { useAndroidBack } from '../device/use-android-back';
import { useRequiredContext } from '../state/use-required-context';
import { useGuardedPress } from '../tap-guard/use-guarded-press';
import { durationsMs } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { SetOverlayCountContext } from './overlay-host';

interface OverlayProps {
  readonly label: string;
  /**
   * Called for a tap outside, Android Back and the VoiceOver escape gesture.
   * If it is `undefined`, Android Back leaves the screen instead.
   */
  readonly onDismiss: (() => void) | undefined;
  readonly children: ReactNode;
}

/** A modal layer that is open while it is mounted. */
export function Overlay({
  label,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const setOverlayCount = useRequiredContext(SetOverlayCountContext);
  // The portal host renders overlays as an array without keys.
  const overlayKey = useId();
  const handleScrimPress = useGuardedPress(() => onDismiss?.());

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  useEffect(() => announceText(label), [label]);

  useAndroidBack(() => {
    onDismiss?.();
    return onDismiss !== undefined;
  });

  return (
    <Portal>
      <Animated.View
        key={overlayKey}
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(durationsMs.fast)}
        exiting={FadeOut.duration(durationsMs.fast)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={handleScrimPress}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}
