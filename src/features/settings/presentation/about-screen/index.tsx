/** About: the version, the legal pages, the data's origin and the licences. */
import Constants from 'expo-constants';
import { router } from 'expo-router';
import TermsIcon from 'lucide-static/icons/file-text.svg';
import ShieldIcon from 'lucide-static/icons/shield-check.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import appIcon from '@/assets/identity/icon.png';
import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { radii, spacing } from '@/core/theme/tokens';

import { LicenseList } from './_license-list';

const APP_ICON_SIZE = 80;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('settings.about')} />
      <ScreenBody>
        <Column gap="xs" align="center">
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <AppText variant="heading">{t('common.appName')}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </Column>
        <ListSection footer={t('about.independence')}>
          <ListRow
            icon={ShieldIcon}
            label={t('privacy.title')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon={TermsIcon}
            label={t('terms.title')}
            onPress={() => router.navigate('/terms')}
          />
        </ListSection>
        <ListSection title={t('about.dataTitle')}>
          <Column gap="sm" style={styles.credit}>
            <AppText variant="footnote" selectable>
              {t('about.dataCreditJa')}
            </AppText>
            <AppText variant="footnote" selectable>
              {t('about.dataCreditEn')}
            </AppText>
          </Column>
        </ListSection>
        <ListSection title={t('about.sightsTitle')}>
          <AppText variant="footnote" style={styles.credit}>
            {t('about.sightsNote')}
          </AppText>
        </ListSection>
        <LicenseList />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    marginBottom: spacing.xs,
    borderRadius: radii.button,
  },
  credit: { paddingVertical: spacing.sm },
});
