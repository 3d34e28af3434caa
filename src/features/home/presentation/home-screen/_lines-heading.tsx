import { router } from 'expo-router';
import SearchIcon from 'lucide-static/icons/search.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/flex';

interface LinesHeadingProps {
  /** Tells a new walker where to begin. */
  readonly hasHint: boolean;
}

export function LinesHeading({ hasHint }: LinesHeadingProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" style={styles.row}>
        <AppText role="heading" variant="heading">
          {t('home.linesTitle')}
        </AppText>
        <Button
          label={t('planner.title')}
          icon={SearchIcon}
          variant="secondary"
          size="small"
          onPress={() => router.navigate('/find')}
        />
      </Row>
      {hasHint && (
        <AppText variant="footnote" color="textSecondary">
          {t('home.pickHint')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
});
