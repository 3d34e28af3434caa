import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/core/components/flex';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

interface PageDotsProps {
  readonly pageCount: number;
  readonly currentIndex: number;
}

export function PageDots({
  pageCount,
  currentIndex,
}: PageDotsProps): ReactNode {
  const { colors } = useTheme();
  const currentStyle = { width: spacing.xxl, backgroundColor: colors.text };
  const otherStyle = { width: spacing.sm, backgroundColor: colors.outline };

  return (
    <Row gap="sm" justify="center" style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === currentIndex ? currentStyle : otherStyle,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { paddingBottom: spacing.sm },
  dot: { height: spacing.sm, borderRadius: radii.pill },
});
