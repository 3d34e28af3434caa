import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/core/theme/tokens';

interface StampAnimationProps {
  readonly isEnabled: boolean;
  readonly children: ReactNode;
}

/** Shrinks from twice its size on mount, without intercepting touches. */
export function StampAnimation({
  isEnabled,
  children,
}: StampAnimationProps): ReactNode {
  const progress = useSharedValue(isEnabled ? 0 : 1);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.standard }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 2 - progress.get() }],
  }));

  return (
    <Animated.View style={[{ pointerEvents: 'none' }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
