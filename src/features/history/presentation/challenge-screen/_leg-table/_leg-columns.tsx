import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';

/** Relative widths of time, km, kcal and arrival. */
const COLUMN_FLEX_WEIGHTS = [76, 34, 56, 48];
const VALUE_COLUMNS_WIDTH = 214;

interface LegColumnsProps {
  readonly values: readonly [string, string, string, string];
  readonly isHeader?: boolean;
  /** The first column, which is above the others unless the screen is wide. */
  readonly children: ReactNode;
}

export function LegColumns({
  values,
  isHeader = false,
  children,
}: LegColumnsProps): ReactNode {
  const { isWide } = useScreenSize();

  return (
    <View style={isWide && styles.row}>
      <Column flex={isWide ? 1 : undefined}>{children}</Column>
      <Row aria-hidden={isHeader} style={isWide && styles.values}>
        {values.map((value, index) => (
          <AppText
            key={index}
            variant={isHeader ? 'caption' : 'footnote'}
            weight={!isHeader && index === 0 ? 'bold' : 'regular'}
            color={isHeader ? 'textSecondary' : 'text'}
            align={isWide || index > 0 ? 'right' : undefined}
            isTabular
            maxScale={FIXED_AREA_TEXT_SCALE}
            style={{ flex: COLUMN_FLEX_WEIGHTS[index] }}
          >
            {value}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  values: { width: VALUE_COLUMNS_WIDTH },
});
