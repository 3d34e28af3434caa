import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { radii, sizes, spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE, textVariants } from '../theme/typography';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Column, Row } from './flex';

interface TextFieldProps extends Omit<TextInputProps, 'value'> {
  readonly label: string;
  /** Shown opposite the label, such as a character count. */
  readonly counter?: string;
  readonly isInvalid?: boolean;
}

/** Uncontrolled, because setting `value` can interrupt Japanese composition. */
export function TextField({
  label,
  counter,
  isInvalid = false,
  defaultValue,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [initialValue] = useState(defaultValue);

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <AppText
          aria-hidden
          variant="footnote"
          weight="semibold"
          color="textSecondary"
        >
          {label}
        </AppText>
        {counter !== undefined && (
          <AppText
            variant="footnote"
            color={isInvalid ? 'danger' : 'textSecondary'}
            isTabular
          >
            {counter}
          </AppText>
        )}
      </Row>
      <TextInput
        aria-label={label}
        defaultValue={initialValue}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={FIXED_AREA_TEXT_SCALE}
        {...inputProps}
        style={[
          styles.input,
          {
            color: colors.text,
            borderColor: isInvalid ? colors.danger : colors.outline,
          },
          style,
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    fontSize: textVariants.body.fontSize,
  },
});
