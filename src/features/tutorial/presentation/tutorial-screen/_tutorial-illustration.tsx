import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import ArrivalIcon from 'lucide-static/icons/map-pin-check.svg';
import MoonIcon from 'lucide-static/icons/moon.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/flex';
import { Icon, type IconSource } from '@/core/components/icon';
import { formatStampDate } from '@/core/format/dates';
import { formatKm } from '@/core/format/numbers';
import { radii, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getDayStartMs } from '@/core/time/japan-time';
import { useToday } from '@/core/time/use-today';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLine, LINES } from '@/features/rail/domain/line';
import { getFullRoute, getLeg } from '@/features/rail/domain/route';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { StationStamp } from '@/features/rail/presentation/stamp';
import { StationSign } from '@/features/rail/presentation/station-sign';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

const EXAMPLE_ROUTE = getFullRoute(getLine('yamanote'), 'forward');
const EXAMPLE_LEG = getLeg(EXAMPLE_ROUTE, 0);
const STAMP_SIZES = { regular: 200, short: 104 };

interface PillProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly isTiltedLeft?: boolean;
}

/** Has no green fill, so that it is not mistaken for the screen's button. */
function Pill({ icon, label, isTiltedLeft = false }: PillProps): ReactNode {
  return (
    <Card style={[styles.pill, isTiltedLeft && styles.tiltedLeft]}>
      <Icon source={icon} color="accent" />
      <AppText weight="semibold">{label}</AppText>
    </Card>
  );
}

export function LineIllustration(): ReactNode {
  const { t } = useTranslation();
  const { getShortLineName } = useRailNames();
  const { isShort } = useScreenSize();

  return (
    <Card style={styles.tiltedLeft}>
      {LINES.slice(0, isShort ? 3 : 5).map((line) => (
        <Row key={line.id} gap="md">
          <LineBadge line={line} />
          <AppText weight="semibold" style={styles.lineName}>
            {getShortLineName(line)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('units.stations', { count: line.stationIds.length })}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

export function StartIllustration(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Column style={styles.tiltedLeft}>
        <StationSign route={EXAMPLE_ROUTE} legCount={0} />
      </Column>
      <Pill icon={PlayIcon} label={t('activeWalk.atStart')} />
    </>
  );
}

export function WalkIllustration(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const { distanceKm } = EXAMPLE_LEG;

  return (
    <>
      <Column style={styles.tiltedLeft}>
        <StationSign route={EXAMPLE_ROUTE} legCount={1} />
      </Column>
      {!isShort && (
        <Pill
          icon={FootprintsIcon}
          label={t('tutorial.legEstimate', {
            km: formatKm(distanceKm),
            minutes: estimateMinutes(distanceKm),
          })}
        />
      )}
      <Pill icon={MoonIcon} label={t('activeWalk.stopForToday')} isTiltedLeft />
    </>
  );
}

export function ArrivalIllustration(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const dateLabel = formatStampDate(getDayStartMs(useToday()));
  const Layout = isShort ? Row : Column;

  return (
    <Layout gap={isShort ? 'sm' : 'lg'} align="center" justify="center">
      <StationStamp
        stop={EXAMPLE_LEG.to}
        dateLabel={dateLabel}
        size={STAMP_SIZES[isShort ? 'short' : 'regular']}
      />
      <Pill icon={ArrivalIcon} label={t('activeWalk.arrived')} />
    </Layout>
  );
}

const styles = StyleSheet.create({
  tiltedLeft: { transform: [{ rotate: '-3deg' }] },
  lineName: { flex: 1 },
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    transform: [{ rotate: '2deg' }],
  },
});
