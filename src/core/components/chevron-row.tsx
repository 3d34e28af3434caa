import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppPressable } from './app-pressable';
import { Column } from './flex';
import { Icon } from './icon';

interface ChevronRowProps extends ComponentProps<typeof AppPressable> {
  /** An icon or a picture, before `children`. */
  readonly leading: ReactNode;
  readonly children: ReactNode;
}

/** A button with a picture, a column of text and a chevron. */
export function ChevronRow({
  leading,
  style,
  children,
  ...pressableProps
}: ChevronRowProps): ReactNode {
  return (
    <AppPressable {...pressableProps} style={[styles.row, style]}>
      {leading}
      <Column flex={1}>{children}</Column>
      <Icon source={ChevronIcon} size="sm" color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
