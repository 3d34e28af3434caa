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

const TRACK_SIZE = { width: 40, height: 30 };
const SOLID_TRACK = { d: 'M20 6v18', strokeWidth: 5 };
const DOTTED_TRACK = { d: 'M20 6v.01M20 15v.01M20 24v.01', strokeWidth: 4 };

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
      <Svg {...TRACK_SIZE}>
        <Path
          {...(isWalked ? SOLID_TRACK : DOTTED_TRACK)}
          stroke={to.line.colorHex}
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
