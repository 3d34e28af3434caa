import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { radii, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppPressable, type PressHandler } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconSource } from './icon';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} as const;

const SIZES = {
  small: {
    height: sizes.touchTarget,
    radius: radii.pill,
    text: 'subhead',
    icon: 'sm',
    padding: spacing.lg,
  },
  regular: {
    height: sizes.button,
    radius: radii.button,
    text: 'subhead',
    icon: 'md',
    padding: spacing.sm,
  },
  large: {
    height: sizes.primaryButton,
    radius: radii.button,
    text: 'body',
    icon: 'md',
    padding: spacing.lg,
  },
  huge: {
    height: sizes.arrivalButton,
    radius: radii.sheet,
    text: 'title',
    icon: 'lg',
    padding: spacing.md,
  },
} as const;

export type ButtonSize = keyof typeof SIZES;

interface ButtonProps {
  readonly label: string;
  readonly onPress: PressHandler;
  readonly variant?: keyof typeof VARIANTS;
  readonly size?: ButtonSize;
  readonly icon?: IconSource;
  /** Secondary text after the label. A screen reader does not announce it. */
  readonly suffix?: string;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  suffix,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const metrics = SIZES[size];
  const { background, foreground } = VARIANTS[variant];
  const contentColor = isDisabled ? 'textSecondary' : foreground;

  return (
    <AppPressable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        {
          minHeight: metrics.height,
          borderRadius: metrics.radius,
          paddingHorizontal: metrics.padding,
        },
        background && {
          backgroundColor: colors[isDisabled ? 'fill' : background],
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && (
        <Icon source={icon} size={metrics.icon} color={contentColor} />
      )}
      <AppText
        variant={metrics.text}
        weight={variant === 'primary' ? 'bold' : 'semibold'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {suffix !== undefined && (
        <AppText variant="subhead" color={contentColor} isTabular>
          {suffix}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
