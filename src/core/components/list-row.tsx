import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextScaleContext } from '../theme/text-scale';
import { sizes, spacing } from '../theme/tokens';
import { AppPressable, type PressHandler } from './app-pressable';
import { AppText } from './app-text';
import { Column } from './flex';
import { Icon, type IconSource } from './icon';

/** The accessory wraps below a label that would be narrower than this. */
const MIN_LABEL_WIDTH = 78;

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
  const textScale = use(TextScaleContext);
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      <Icon source={icon} color={color} />
      <Column style={[styles.text, { width: MIN_LABEL_WIDTH * textScale }]}>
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
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: sizes.button,
  },
  text: { flexGrow: 1, paddingVertical: spacing.sm },
});
