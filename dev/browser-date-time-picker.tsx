import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import type { DateTimePickerProps } from '@/core/date-time/date-time-picker';
import { formatClockTime } from '@/core/format/dates';
import { Dialog } from '@/core/overlays/dialog';
import { radii, spacing } from '@/core/theme/tokens';
import { fontFamilies, textVariants } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import { formatJapanDateTime } from '@/core/time/japan-time';

/** The browser's own date or time input, in a dialog. */
export function BrowserDateTimePicker({
  label,
  mode,
  valueMs,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [fields, setFields] = useState({
    date: formatJapanDateTime(valueMs).slice(0, 10),
    time: formatClockTime(valueMs),
  });
  const selectedMs = Date.parse(`${fields.date}T${fields.time}+09:00`);

  return (
    <Dialog title={label} onDismiss={onDismiss}>
      <input
        type={mode}
        aria-label={label}
        defaultValue={fields[mode]}
        onChange={(event) =>
          setFields({ ...fields, [mode]: event.target.value })
        }
        style={{
          padding: spacing.md,
          border: 'none',
          borderRadius: radii.control,
          background: colors.fill,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: fontFamilies.latin.semibold,
          fontSize: textVariants.body.fontSize,
        }}
      />
      <Button
        label={t('common.done')}
        size="regular"
        isDisabled={Number.isNaN(selectedMs)}
        onPress={() => onSelect(selectedMs)}
      />
    </Dialog>
  );
}
