import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { LANGUAGES } from '@/core/i18n/language';
import { useLanguage } from '@/core/i18n/use-language';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { useUpdateSettings } from '@/features/preferences/presentation/use-update-settings';

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentLanguage = useLanguage();
  const updateSettings = useUpdateSettings();

  return (
    <Row
      role="radiogroup"
      aria-label={t('settings.language')}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {LANGUAGES.map((language) => {
        const isSelected = language === currentLanguage;
        const label = t(`settings.languageName.${language}`);
        return (
          <AppPressable
            key={language}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => updateSettings({ language })}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surfaceRaised },
              ]}
            >
              <AppText
                variant="footnote"
                weight={isSelected ? 'bold' : 'regular'}
                maxScale={1}
              >
                {label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  target: { height: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
