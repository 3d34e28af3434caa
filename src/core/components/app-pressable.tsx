import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '../theme/tokens';

/** While a returned promise is pending, the control ignores further presses. */
export type PressHandler = () => unknown;

interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader announces. */
  readonly label: string;
  readonly onPress: PressHandler;
  readonly style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  label,
  onPress,
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={() => void handlePress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
      ]}
    />
  );
}
