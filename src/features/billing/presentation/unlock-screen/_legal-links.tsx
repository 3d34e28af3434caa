import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { sizes, spacing } from '@/core/theme/tokens';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row justify="center" style={styles.row}>
      {LEGAL_PAGES.map((page) => (
        <AppPressable
          key={page}
          label={t(`${page}.title`)}
          onPress={() => router.navigate(`/${page}`)}
          style={styles.link}
        >
          <AppText variant="footnote" color="textSecondary" style={styles.text}>
            {t(`${page}.title`)}
          </AppText>
        </AppPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.xl },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
