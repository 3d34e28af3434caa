import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppPressable, type PressHandler } from './app-pressable';
import { AppText } from './app-text';
import { Column } from './flex';
import { Icon, type IconSource } from './icon';

export interface ListRowProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly hint?: string;
  readonly isDestructive?: boolean;
  /** Replaces the chevron of a row that can be pressed. */
  readonly accessory?: ReactNode;
  readonly onPress?: PressHandler;
}

export function ListRow({
  icon,
  label,
  hint,
  isDestructive = false,
  onPress,
  accessory = onPress && (
    <Icon source={ChevronIcon} size="sm" color="textSecondary" />
  ),
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      <Icon source={icon} color={color} />
      <Column flex={1} style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Column>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable
      label={hint === undefined ? label : `${label}, ${hint}`}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
  },
  text: { paddingVertical: spacing.sm },
});
