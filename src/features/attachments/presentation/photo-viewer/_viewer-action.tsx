import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppPressable,
  type PressHandler,
} from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Icon, type IconSource } from '@/core/components/icon';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

interface ViewerActionProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly isDestructive?: boolean;
  readonly onPress: PressHandler;
}

export function ViewerAction({
  icon,
  label,
  isDestructive = false,
  onPress,
}: ViewerActionProps): ReactNode {
  const { colors } = useTheme();
  const color = isDestructive ? 'danger' : 'text';

  return (
    <AppPressable
      label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors.surface }]}
    >
      <Icon source={icon} color={color} />
      <AppText
        variant="footnote"
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
