import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Card } from './card';
import { Column } from './flex';

interface ListSectionProps {
  readonly title?: string;
  readonly footer?: string;
  readonly children: ReactNode;
}

export function ListSection({
  title,
  footer,
  children,
}: ListSectionProps): ReactNode {
  return (
    <Column gap="xs">
      {title !== undefined && (
        <AppText
          role="heading"
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          style={styles.caption}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
      {footer !== undefined && (
        <AppText
          variant="footnote"
          color="textSecondary"
          style={styles.caption}
        >
          {footer}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  card: { gap: 0, paddingVertical: spacing.xs },
});
