import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { formatStampDate } from '@/core/format/dates';
import { sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Visit } from '@/features/challenges/domain/visits';
import { getStopByStationId, type Line } from '@/features/rail/domain/line';
import { StationStamp } from '@/features/rail/presentation/stamp';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { OverlayHandler } from '../_walk-overlay';

const MAX_STAMP_COUNT = 5;
const STAMP_SIZE = 56;

interface StampStripProps {
  readonly line: Line;
  readonly visits: readonly Visit[];
  readonly onOpen: OverlayHandler;
}

/** The stamps of the latest `visits`, and the number of earlier ones. */
export function StampStrip({
  line,
  visits,
  onOpen,
}: StampStripProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const { isShort, isNarrow } = useScreenSize();
  const hiddenCount = visits.length - MAX_STAMP_COUNT;

  return (
    <Row gap="xxs" justify="center">
      {visits.slice(-MAX_STAMP_COUNT).map(({ stationId, visitedAt }) => {
        const stop = getStopByStationId(line, stationId);
        return (
          <AppPressable
            key={stationId}
            label={t('activeWalk.stampLabel', {
              station: getStationName(stationId),
            })}
            onPress={() => onOpen({ name: 'station', stop })}
          >
            <StationStamp
              stop={stop}
              dateLabel={formatStampDate(visitedAt)}
              size={isShort || isNarrow ? sizes.touchTarget : STAMP_SIZE}
            />
          </AppPressable>
        );
      })}
      {hiddenCount > 0 && (
        <AppText
          variant="subhead"
          weight="semibold"
          color="textSecondary"
          maxScale={FIXED_AREA_TEXT_SCALE}
          style={{ marginLeft: spacing.xs }}
        >
          {`+${hiddenCount}`}
        </AppText>
      )}
    </Row>
  );
}
