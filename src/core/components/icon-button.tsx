import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { opacities, radii, shadows, sizes } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppPressable, type PressHandler } from './app-pressable';
import { Icon, type IconSource } from './icon';

interface IconButtonProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly onPress: PressHandler;
  readonly variant?: 'floating' | 'plain';
  readonly isDisabled?: boolean;
  /** For a stepper: the next tap is accepted at once. */
  readonly isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();

  return (
    <AppPressable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[
        styles.button,
        variant === 'floating' && {
          backgroundColor: colors.panel,
          boxShadow: shadows.card,
        },
        isDisabled && { opacity: opacities.disabled },
      ]}
    >
      <Icon source={icon} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
