import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FieldRow } from '@/core/components/field-row';
import { Row } from '@/core/components/flex';
import { splitDuration } from '@/core/format/durations';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE, textVariants } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';

import {
  type DurationFields,
  parseDurationSec,
} from '../domain/parse-duration';

const PARTS = [
  { name: 'hours', unitKey: 'units.hour' },
  { name: 'minutes', unitKey: 'units.minute' },
] as const;

const INPUT_WIDTH = 56;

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

  function handleChange(nextFields: DurationFields): void {
    setTypedFields(nextFields);
    onChange(parseDurationSec(nextFields));
  }

  return (
    <FieldRow label={label}>
      {PARTS.map(({ name, unitKey }) => (
        <Row key={name} style={[styles.part, { backgroundColor: colors.fill }]}>
          <TextInput
            aria-label={t(`corrections.${name}`)}
            accessibilityHint={label}
            value={fields[name]}
            onChangeText={(text) => handleChange({ ...fields, [name]: text })}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={FIXED_AREA_TEXT_SCALE}
            style={[styles.input, { color: colors.text }]}
          />
          <AppText aria-hidden variant="subhead" color="textSecondary">
            {t(unitKey)}
          </AppText>
        </Row>
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  part: { paddingRight: spacing.md, borderRadius: radii.control },
  input: {
    width: INPUT_WIDTH,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    fontSize: textVariants.body.fontSize,
    fontWeight: '600',
    textAlign: 'right',
  },
});
