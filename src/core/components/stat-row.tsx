import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { formatQuantities, type Quantity } from '../format/durations';
import { spacing } from '../theme/tokens';
import { useScreenSize } from '../theme/use-screen-size';
import { AppText } from './app-text';
import { Row } from './flex';

const FIGURE_VARIANTS = {
  narrow: { variant: 'subhead', unitVariant: 'smallUnit' },
  regular: { variant: 'body', unitVariant: 'caption' },
  wide: { variant: 'heading', unitVariant: 'caption' },
} as const;

/** A six-character Japanese label then fits half of a 320 pt screen's card. */
const MAX_LABEL_SCALE = 1.6;

type FigureSize = keyof typeof FIGURE_VARIANTS;

export interface Stat {
  readonly label: string;
  readonly quantities: readonly Quantity[];
}

interface StatRowProps {
  readonly stats: readonly Stat[];
  /** For a row whose width does not follow the window's. */
  readonly figureSize?: FigureSize;
}

function useWindowFigureSize(): FigureSize {
  const { isNarrow, isWide } = useScreenSize();
  if (isNarrow) return 'narrow';
  return isWide ? 'wide' : 'regular';
}

/** Shows figures side by side. They form two columns if they do not fit, or at large text. */
export function StatRow({ stats, figureSize }: StatRowProps): ReactNode {
  const { isLargeText } = useScreenSize();
  const windowFigureSize = useWindowFigureSize();
  const [hasWrapped, setHasWrapped] = useState(false);
  const { variant, unitVariant } =
    FIGURE_VARIANTS[figureSize ?? windowFigureSize];

  function handleStatLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.y > 0) setHasWrapped(true);
  }

  return (
    <View style={styles.row}>
      {stats.map(({ label, quantities }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatQuantities(quantities)}`}
          onLayout={index === stats.length - 1 ? handleStatLayout : undefined}
          style={(isLargeText || hasWrapped) && styles.halfWidth}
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
          <AppText
            variant="caption"
            color="textSecondary"
            maxScale={MAX_LABEL_SCALE}
          >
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
