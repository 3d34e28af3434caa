import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { ProgressBar } from '@/core/components/progress-bar';
import { spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Stop } from '@/features/rail/domain/line';
import { StopBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface SectionEndsProps {
  readonly from: Stop;
  readonly to: Stop;
}

/** Two stations, joined by a bar in their line's colour. */
export function SectionEnds({ from, to }: SectionEndsProps): ReactNode {
  const { getLegName, getStationName } = useRailNames();
  const { isNarrow } = useScreenSize();

  function renderStop(stop: Stop): ReactNode {
    return (
      <Row gap="sm" style={styles.shrink}>
        <StopBadge stop={stop} size="sm" />
        <AppText
          variant={isNarrow ? 'footnote' : 'body'}
          weight="semibold"
          maxScale={FIXED_AREA_TEXT_SCALE}
          style={styles.shrink}
        >
          {getStationName(stop.station.id)}
        </AppText>
      </Row>
    );
  }

  return (
    <Row
      gap="sm"
      accessible
      role="group"
      aria-label={getLegName({
        fromStationId: from.station.id,
        toStationId: to.station.id,
      })}
    >
      {renderStop(from)}
      <View style={styles.track}>
        <ProgressBar fraction={1} color={from.line.colorHex} />
      </View>
      {renderStop(to)}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  track: { flex: 1, minWidth: spacing.md },
});
