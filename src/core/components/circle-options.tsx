import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { useScreenSize } from '../theme/use-screen-size';
import { useTheme } from '../theme/use-theme';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Row } from './flex';

const CIRCLE_SIZE = 40;

interface CircleOptionRowProps {
  readonly role: 'group' | 'radiogroup';
  readonly label: string;
  readonly children: ReactNode;
}

/** Lays out up to seven `CircleOption`s across a sheet. */
export function CircleOptionRow({
  role,
  label,
  children,
}: CircleOptionRowProps): ReactNode {
  const { isNarrow } = useScreenSize();

  return (
    <Row
      role={role}
      aria-label={label}
      justify="space-between"
      style={isNarrow && styles.narrowRow}
    >
      {children}
    </Row>
  );
}

interface CircleOptionProps {
  readonly role: 'checkbox' | 'radio';
  /** What a screen reader announces. */
  readonly label: string;
  /** The character in the circle. */
  readonly text: string;
  readonly isChecked: boolean;
  readonly uncheckedColor?: ColorName;
  readonly onPress: () => void;
}

export function CircleOption({
  text,
  isChecked,
  uncheckedColor = 'fill',
  ...pressableProps
}: CircleOptionProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[isChecked ? 'primary' : uncheckedColor];

  return (
    <AppPressable
      {...pressableProps}
      aria-checked={isChecked}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <AppText
          weight="semibold"
          color={isChecked ? 'onPrimary' : 'text'}
          maxScale={FIXED_AREA_TEXT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps seven targets 44 pt wide on a 320 pt screen.
  narrowRow: { marginHorizontal: -(spacing.sm + spacing.xxs) },
  target: {
    width: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
