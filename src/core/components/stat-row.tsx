import { type ReactNode, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sumBy } from '../collections/sum-by';
import { formatQuantities, type Quantity } from '../format/durations';
import { TextScaleContext } from '../theme/text-scale';
import { estimateTextWidth } from '../theme/text-width';
import { spacing } from '../theme/tokens';
import { textVariants } from '../theme/typography';
import { AppText } from './app-text';
import { Row } from './flex';

/** The screen's padding and the card's padding, on both sides. */
const DEFAULT_INSET = 4 * spacing.lg;

/** From the largest to the smallest. */
const FIGURE_SIZES = [
  { variant: 'heading', unitVariant: 'caption' },
  { variant: 'body', unitVariant: 'caption' },
  { variant: 'subhead', unitVariant: 'smallUnit' },
  { variant: 'footnote', unitVariant: 'smallUnit' },
] as const;

type FigureSize = (typeof FIGURE_SIZES)[number];

export interface Stat {
  readonly label: string;
  readonly quantities: readonly Quantity[];
}

interface StatRowProps {
  readonly stats: readonly Stat[];
  /** The available width, if the row is not in a full-width card. */
  readonly width?: number;
}

function estimateStatWidth(stat: Stat, size: FigureSize): number {
  const captionSize = textVariants.caption.fontSize;
  const valueWidth = sumBy(
    stat.quantities,
    ({ value, unit = '' }) =>
      estimateTextWidth(value, textVariants[size.variant].fontSize) +
      estimateTextWidth(unit, textVariants[size.unitVariant].fontSize) +
      spacing.xxs
  );
  return Math.max(valueWidth, estimateTextWidth(stat.label, captionSize));
}

/** Shows figures side by side, or in two columns if one row cannot hold them. */
export function StatRow({ stats, width }: StatRowProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const textScale = use(TextScaleContext);
  const gapWidth = (stats.length - 1) * spacing.sm;
  const availableWidth = (width ?? windowWidth - DEFAULT_INSET) - gapWidth;
  const fittingSize = FIGURE_SIZES.find((size) => {
    const rowWidth = sumBy(stats, (stat) => estimateStatWidth(stat, size));
    return rowWidth * textScale <= availableWidth;
  });
  const { variant, unitVariant } = fittingSize ?? FIGURE_SIZES[1];

  return (
    <View style={styles.row}>
      {stats.map(({ label, quantities }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatQuantities(quantities)}`}
          style={!fittingSize && styles.halfWidth}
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
  },
  halfWidth: { minWidth: '50%' },
});
