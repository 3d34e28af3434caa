import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/button';
import { ContentSheet } from '../components/content-sheet';
import { ScreenFooter } from '../components/screen';
import { logError } from '../errors/log-error';
import { useLanguage } from '../i18n/use-language';
import { Overlay } from '../overlays/overlay';
import { SheetTitle } from '../overlays/sheet-frame';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import type { DateTimePickerProps } from './date-time-picker';

const TIME_ZONE_NAME = 'Asia/Tokyo';

/** Both have a 24-hour clock, as the app does. */
const IOS_LOCALES = { en: 'en-GB', ja: 'ja-JP' } as const;

/** Opens the system dialog once. The library's component reopens it on each render. */
function AndroidPicker({
  mode,
  valueMs,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(valueMs),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: true,
      onValueChange: (_event, date) => onSelect(date.getTime()),
      onDismiss,
      onError(error) {
        logError(error);
        onDismiss();
      },
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode).catch(logError);
  }, [mode]);

  return null;
}

/** The panel does not drag, because a sheet's pan gesture would block the wheels. */
function IosPicker({
  label,
  mode,
  valueMs,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [draftMs, setDraftMs] = useState(valueMs);

  return (
    <Overlay label={label} onDismiss={onDismiss}>
      <ContentSheet style={styles.panel}>
        <SheetTitle title={label} onClose={onDismiss} />
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={new Date(draftMs)}
          timeZoneName={TIME_ZONE_NAME}
          locale={IOS_LOCALES[language]}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.accent}
          onValueChange={(_event, date) => setDraftMs(date.getTime())}
          style={styles.picker}
        />
        <ScreenFooter>
          <Button label={t('common.done')} onPress={() => onSelect(draftMs)} />
        </ScreenFooter>
      </ContentSheet>
    </Overlay>
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', gap: 0, padding: 0, paddingTop: spacing.md },
  picker: { alignSelf: 'center' },
});
