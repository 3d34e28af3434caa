import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';

interface SignBandProps {
  readonly color: string;
  readonly height: number;
}

/** The arrow in the line's colour that points in the direction of travel. */
export function SignBand({ color, height }: SignBandProps): ReactNode {
  return (
    <Row style={styles.band}>
      <View style={[styles.shaft, { height, backgroundColor: color }]} />
      <Svg width={height} height={height} viewBox="0 0 16 16">
        <Path d="M0 0h2l14 8L2 16H0z" fill={color} />
      </Svg>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { paddingRight: spacing.lg },
  // The overlap hides the seam between the shaft and the arrowhead.
  shaft: { flex: 1, marginRight: -1 },
});
