import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import type { Leg } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

const SOLID_PATH = 'M20 6v18';
const DOTTED_PATH = 'M20 6v.01M20 15v.01M20 24v.01';

interface TimelineLegProps {
  readonly leg: Leg;
  readonly isWalked: boolean;
}

export function TimelineLeg({ leg, isWalked }: TimelineLegProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const { to, via, distanceKm } = leg;
  const closesLoop = to.index === 0;

  return (
    <Row gap="md">
      <Svg width={40} height={30}>
        <Path
          d={isWalked ? SOLID_PATH : DOTTED_PATH}
          stroke={to.line.colorHex}
          strokeWidth={isWalked ? 5 : 4}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {joinPhrases([
          t('lineDetail.legSummary', {
            km: formatKm(distanceKm),
            minutes: estimateMinutes(distanceKm),
          }),
          via && t('rail.via', { station: getStationName(via.id) }),
          closesLoop &&
            t('lineDetail.backTo', { station: getStationName(to.station.id) }),
        ])}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
