import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantities, type Quantity } from '../format/durations';
import { spacing } from '../theme/tokens';
import { useScreenSize } from '../theme/use-screen-size';
import { AppText } from './app-text';
import { Row } from './flex';

const FIGURE_VARIANTS = {
  regular: { variant: 'heading', unitVariant: 'caption' },
  compact: { variant: 'subhead', unitVariant: 'smallUnit' },
} as const;

export interface Stat {
  readonly label: string;
  readonly quantities: readonly Quantity[];
}

interface StatRowProps {
  readonly stats: readonly Stat[];
  /** Smaller figures. A narrow screen always has them. */
  readonly isCompact?: boolean;
}

/** Shows figures side by side. They wrap, and form two columns at large text. */
export function StatRow({ stats, isCompact = false }: StatRowProps): ReactNode {
  const { isNarrow, isLargeText } = useScreenSize();
  const { variant, unitVariant } =
    FIGURE_VARIANTS[isCompact || isNarrow ? 'compact' : 'regular'];

  return (
    <View style={styles.row}>
      {stats.map(({ label, quantities }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatQuantities(quantities)}`}
          style={isLargeText && styles.halfWidth}
        >
          <Row align="baseline" gap="xs">
            {quantities.map(({ value, unit }) => (
              <Row key={unit ?? value} align="baseline" gap="xxs">
                <AppText variant={variant} weight="bold" isTabular>
                  {value}
                </AppText>
                {unit !== undefined && (
                  <AppText
                    variant={unitVariant}
                    weight="semibold"
                    color="textSecondary"
                  >
                    {unit}
                  </AppText>
                )}
              </Row>
            ))}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: spacing.xs,
  },
  halfWidth: { minWidth: '48%' },
});
