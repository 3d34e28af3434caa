import { type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from '../tap-guard/use-guarded-press';
import { opacities } from '../theme/tokens';

/** While a returned promise is pending, the control ignores further presses. */
export type PressHandler = () => unknown;

interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader announces. */
  readonly label: string;
  readonly onPress: PressHandler;
  /** The press opens nothing, so the next tap is accepted at once. */
  readonly isRepeatable?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  label,
  onPress,
  role = 'button',
  isRepeatable = role === 'radio' || role === 'checkbox',
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const handlePress = useGuardedPress(onPress, isRepeatable);

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
      ]}
    />
  );
}
