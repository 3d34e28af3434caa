import { isSameYear } from 'date-fns/isSameYear';
import { createElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppPressable } from '../components/app-pressable';
import { AppText } from '../components/app-text';
import { formatClockTime, formatDate } from '../format/dates';
import { useLanguage } from '../i18n/use-language';
import { useRequiredContext } from '../state/use-required-context';
import { radii, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { getDayStartMs, toJapanDate } from '../time/japan-time';
import { useToday } from '../time/use-today';
import {
  DateTimePickerContext,
  type DateTimePickerProps,
} from './date-time-picker';
import { mergeSelection } from './merge-selection';

interface DateTimeFieldProps extends Pick<
  DateTimePickerProps,
  'label' | 'mode' | 'valueMs'
> {
  /** Replaces the text of an unset value. The picker still opens at `valueMs`. */
  readonly placeholder?: string;
  /** Receives `valueMs` with only its date, or only its time, changed. */
  readonly onChange: (valueMs: number) => void;
}

/** Shows a date or a time in Japan time, and opens the native picker for it. */
export function DateTimeField({
  label,
  mode,
  valueMs,
  placeholder,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const todayMs = getDayStartMs(useToday());
  const pickerComponent = useRequiredContext(DateTimePickerContext);
  const [isOpen, setIsOpen] = useState(false);

  function formatValue(): string {
    if (mode === 'time') return formatClockTime(valueMs);
    const isThisYear = isSameYear(toJapanDate(valueMs), toJapanDate(todayMs));
    return formatDate(valueMs, language, isThisYear ? 'weekdayDate' : 'date');
  }

  function handlePress(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(selectedMs: number): void {
    setIsOpen(false);
    onChange(mergeSelection(mode, valueMs, selectedMs));
  }

  const text = placeholder ?? formatValue();
  return (
    <>
      <AppPressable
        label={`${label}: ${text}`}
        onPress={handlePress}
        style={[styles.field, { backgroundColor: colors.fill }]}
      >
        <AppText
          weight="semibold"
          color={placeholder === undefined ? 'text' : 'textSecondary'}
        >
          {text}
        </AppText>
      </AppPressable>
      {isOpen &&
        createElement(pickerComponent, {
          label,
          mode,
          valueMs,
          onSelect: handleSelect,
          onDismiss: () => setIsOpen(false),
        })}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
