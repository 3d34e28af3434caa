import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { Line } from '@/features/rail/domain/line';
import { buildScallopPath } from '@/features/rail/presentation/stamp/geometry';
import { SEAL_TEXT } from '@/features/rail/presentation/stamp/seal-text';

const SEAL_SIZE = 48;
const DISC_SIZE = 34;
const ROSETTE_PATH = buildScallopPath(16, 88, 110);

interface RowSealProps {
  readonly line: Line;
}

/**
 * Covers the line's badge, so that a complete row keeps its columns. It is a
 * single path, because Home can show 12 seals at launch.
 */
export const RowSeal = memo(function RowSeal({
  line,
}: RowSealProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.seal, { backgroundColor: colors.surface }]}
    >
      <Svg width={SEAL_SIZE} height={SEAL_SIZE} viewBox="-100 -100 200 200">
        <Path d={ROSETTE_PATH} fill={line.colorHex} />
      </Svg>
      <View style={[styles.disc, { backgroundColor: colors.badge }]}>
        <AppText variant="caption" weight="bold" color="onBadge" maxScale={1}>
          {SEAL_TEXT.completed}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  seal: {
    position: 'absolute',
    left: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    transform: [{ rotate: '-10deg' }],
  },
});
