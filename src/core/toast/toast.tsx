import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import CheckIcon from 'lucide-static/icons/circle-check.svg';
import InfoIcon from 'lucide-static/icons/info.svg';
import CloseIcon from 'lucide-static/icons/x.svg';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/app-text';
import { Icon } from '../components/icon';
import { IconButton } from '../components/icon-button';
import { announceText } from '../device/announce-text';
import { durationsMs, radii, shadows, sizes, spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/use-theme';
import { useToastStore } from './toast-store';

const TONES = {
  error: { icon: AlertIcon, color: 'danger', durationMs: 10_000 },
  success: { icon: CheckIcon, color: 'accent', durationMs: 3000 },
  info: { icon: InfoIcon, color: 'textSecondary', durationMs: 5000 },
} as const;

export function Toast(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const message = toast ? t(toast.messageKey, { detail: toast.detail }) : '';

  useEffect(() => {
    if (!toast) return;
    announceText(message);
    const timeoutId = setTimeout(dismissToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, message, dismissToast]);

  if (!toast) return null;
  const { icon, color } = TONES[toast.tone];

  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.standard)}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={[
        styles.card,
        {
          // Below the header, so that Back and the header's buttons stay usable.
          top: insets.top + sizes.touchTarget + spacing.lg,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}
    >
      <Icon source={icon} color={color} />
      <AppText
        variant="subhead"
        weight="semibold"
        maxScale={FIXED_AREA_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      <IconButton
        icon={CloseIcon}
        label={t('common.close')}
        variant="plain"
        onPress={dismissToast}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
