import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Card } from './card';
import { Column } from './flex';

interface ListSectionProps {
  readonly title?: string;
  readonly children: ReactNode;
}

export function ListSection({ title, children }: ListSectionProps): ReactNode {
  return (
    <Column gap="xs">
      {title !== undefined && (
        <AppText
          role="heading"
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg },
  card: { gap: 0, paddingVertical: spacing.xs },
});
