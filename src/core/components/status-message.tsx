import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useScreenSize } from '../theme/use-screen-size';
import { useTheme } from '../theme/use-theme';
import type { PressHandler } from './app-pressable';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconSource } from './icon';

const MIN_ACTION_WIDTH = 180;

interface StatusMessageProps {
  readonly icon: IconSource;
  readonly title?: string;
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: PressHandler };
}

/** An empty, locked or error state: an icon, a sentence and the next action. */
export function StatusMessage({
  icon,
  title,
  message,
  isError = false,
  action,
}: StatusMessageProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();
  const backgroundColor = isError ? colors.dangerTint : colors.primaryTint;

  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon source={icon} size="xl" color={isError ? 'danger' : 'accent'} />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant={isNarrow ? 'body' : 'heading'}
          weight="bold"
          align="center"
        >
          {title}
        </AppText>
      )}
      <AppText variant="subhead" color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} size="regular" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  action: {
    minWidth: MIN_ACTION_WIDTH,
    marginTop: spacing.md,
    paddingHorizontal: spacing.xxxl,
  },
});
