import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatInteger } from '../format/numbers';
import { radii, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Column, Row } from './flex';

interface CountListProps {
  readonly items: readonly { readonly label: string; readonly count: number }[];
}

export function CountList({ items }: CountListProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Column gap="xs" style={[styles.list, { borderColor: colors.outline }]}>
      {items.map(({ label, count }) => (
        <Row
          key={label}
          gap="md"
          accessible
          role="group"
          aria-label={`${label}: ${formatInteger(count)}`}
        >
          <AppText variant="subhead" style={styles.label}>
            {label}
          </AppText>
          <AppText weight="bold" isTabular>
            {formatInteger(count)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  label: { flex: 1 },
});
