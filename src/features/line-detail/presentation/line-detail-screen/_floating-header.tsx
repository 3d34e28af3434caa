import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/core/components/screen-header';
import { shadows } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { Line } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface FloatingHeaderProps {
  readonly line: Line;
  readonly isScrolled: boolean;
}

/** Floats over the diagram, and becomes a titled bar once the list scrolls. */
export function FloatingHeader({
  line,
  isScrolled,
}: FloatingHeaderProps): ReactNode {
  const { colors } = useTheme();
  const { getLineName } = useRailNames();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top },
        isScrolled && {
          backgroundColor: colors.surface,
          boxShadow: shadows.card,
        },
      ]}
    >
      <ScreenHeader title={isScrolled ? getLineName(line) : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
