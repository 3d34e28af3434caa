import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FieldRow } from '@/core/components/field-row';
import { Row } from '@/core/components/flex';
import { splitDuration } from '@/core/format/durations';
import { TextScaleContext } from '@/core/theme/text-scale';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import {
  FIXED_AREA_TEXT_SCALE,
  fontFamilies,
  textVariants,
} from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';

import {
  type DurationFields,
  parseDurationSec,
} from '../domain/parse-duration';

const PARTS = [
  { name: 'hours', unitKey: 'units.hour' },
  { name: 'minutes', unitKey: 'units.minute' },
] as const;

const INPUT_WIDTH = 84;

interface DurationFieldProps {
  readonly label: string;
  /** Shown until the walker types. A change of `key` discards what was typed. */
  readonly defaultSec: number;
  /** Receives `NaN` for text that is not a whole number. */
  readonly onChange: (durationSec: number) => void;
}

export function DurationField({
  label,
  defaultSec,
  onChange,
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [typedFields, setTypedFields] = useState<DurationFields | null>(null);
  const { hours, minutes } = splitDuration(defaultSec);
  const fields = typedFields ?? {
    hours: String(hours),
    minutes: String(minutes),
  };
  const scale = Math.min(use(TextScaleContext), FIXED_AREA_TEXT_SCALE);
  const inputStyle = {
    width: INPUT_WIDTH * scale,
    paddingRight: (INPUT_WIDTH * scale) / 2 + spacing.xs,
    fontSize: textVariants.body.fontSize * scale,
    color: colors.text,
    backgroundColor: colors.fill,
  };

  function handleChange(nextFields: DurationFields): void {
    setTypedFields(nextFields);
    onChange(parseDurationSec(nextFields));
  }

  return (
    <FieldRow label={label}>
      {PARTS.map(({ name, unitKey }) => (
        <Row key={name}>
          <TextInput
            aria-label={t(`corrections.${name}`)}
            accessibilityHint={label}
            value={fields[name]}
            onChangeText={(text) => handleChange({ ...fields, [name]: text })}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            allowFontScaling={false}
            style={[styles.input, inputStyle]}
          />
          <View aria-hidden style={styles.unit}>
            <AppText variant="subhead" color="textSecondary">
              {t(unitKey)}
            </AppText>
          </View>
        </Row>
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    paddingLeft: spacing.xs,
    borderRadius: radii.control,
    fontFamily: fontFamilies.latin.semibold,
    textAlign: 'right',
  },
  // The unit overlays the input's right half, so that a tap on it focuses the input.
  unit: { position: 'absolute', left: '50%', pointerEvents: 'none' },
});
