import { type ReactNode, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sumBy } from '../collections/sum-by';
import { formatQuantities, type Quantity } from '../format/durations';
import { estimateTextWidth } from '../theme/text-width';
import { spacing } from '../theme/tokens';
import { textVariants } from '../theme/typography';
import { AppText, TextScaleLimit } from './app-text';
import { Row } from './stack';

/** The screen's padding and the card's padding, on both sides. */
const DEFAULT_INSET = 4 * spacing.lg;
const VALUE_VARIANTS = ['heading', 'body', 'subhead'] as const;

export interface Stat {
  readonly label: string;
  readonly quantities: readonly Quantity[];
}

interface StatRowProps {
  readonly stats: readonly Stat[];
  /** The available width, if the row is not in a full-width card. */
  readonly width?: number;
}

function estimateStatWidth(stat: Stat, valueFontSize: number): number {
  const captionSize = textVariants.caption.fontSize;
  const valueWidth = sumBy(
    stat.quantities,
    ({ value, unit = '' }) =>
      estimateTextWidth(value, valueFontSize) +
      estimateTextWidth(unit, captionSize) +
      spacing.xxs
  );
  return Math.max(valueWidth, estimateTextWidth(stat.label, captionSize));
}

/** Shows figures side by side, or in two columns if one row cannot hold them. */
export function StatRow({ stats, width }: StatRowProps): ReactNode {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, use(TextScaleLimit));
  const gapWidth = (stats.length - 1) * spacing.sm;
  const availableWidth = (width ?? window.width - DEFAULT_INSET) - gapWidth;
  const fittingVariant = VALUE_VARIANTS.find((variant) => {
    const { fontSize } = textVariants[variant];
    const rowWidth = sumBy(stats, (stat) => estimateStatWidth(stat, fontSize));
    return rowWidth * fontScale <= availableWidth;
  });

  return (
    <View style={styles.row}>
      {stats.map(({ label, quantities }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatQuantities(quantities)}`}
          style={!fittingVariant && styles.halfWidth}
        >
          <Row align="baseline" gap="xxs">
            {quantities.map(({ value, unit }) => (
              <Row key={unit ?? value} align="baseline" gap="xxs">
                <AppText
                  variant={fittingVariant ?? 'body'}
                  weight="bold"
                  isTabular
                >
                  {value}
                </AppText>
                {unit !== undefined && (
                  <AppText
                    variant="caption"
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
  },
  halfWidth: { minWidth: '50%' },
});
