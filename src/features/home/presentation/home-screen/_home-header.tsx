import { router } from 'expo-router';
import HistoryIcon from 'lucide-static/icons/history.svg';
import SettingsIcon from 'lucide-static/icons/settings.svg';
import StampIcon from 'lucide-static/icons/stamp.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { IconButton } from '@/core/components/icon-button';
import { spacing } from '@/core/theme/tokens';

const DESTINATIONS = [
  { name: 'stamps', icon: StampIcon },
  { name: 'history', icon: HistoryIcon },
  { name: 'settings', icon: SettingsIcon },
] as const;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="sm" style={styles.header}>
      <AppText role="heading" variant="title" maxScale={1} style={styles.title}>
        {t('common.appName')}
      </AppText>
      {DESTINATIONS.map(({ name, icon }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`${name}.title`)}
          onPress={() => router.navigate(`/${name}`)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // zIndex lifts the header above the diagram, which extends behind it.
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
