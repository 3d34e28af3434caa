import NavigationIcon from 'lucide-static/icons/navigation.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ScreenBody, ScreenFooter } from '@/core/components/screen';
import { StatRow } from '@/core/components/stat-row';
import { listDurationQuantities } from '@/core/format/durations';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { spacing } from '@/core/theme/tokens';
import { LockNotice } from '@/features/billing/presentation/lock-notice';
import { startFirstLeg } from '@/features/challenges/domain/commands/timer-commands';
import { estimateDurationSec } from '@/features/challenges/domain/pace';
import type { Walk } from '@/features/challenges/domain/walk';
import { ResumeButton } from '@/features/challenges/presentation/resume-button';
import {
  buildCountStat,
  buildDistanceStat,
} from '@/features/challenges/presentation/stats';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getStopAfter, listLegs, sumLegKm } from '@/features/rail/domain/route';
import { RouteDiagram } from '@/features/rail/presentation/diagram/route-diagram';
import { StationSign } from '@/features/rail/presentation/station-sign';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { useOpenDirections } from '@/features/stations/presentation/use-open-directions';

import { WalkHeader } from './_walk-header';
import { type OverlayRequest, WalkOverlay } from './_walk-overlay';

const MIN_DIAGRAM_HEIGHT = 116;

/** Keeps the Japanese label on one line at 320 pt. */
const MAX_START_LABEL_SCALE = 1.15;

interface PreStartViewProps {
  readonly walk: Walk;
}

export function PreStartView({ walk }: PreStartViewProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const runCommand = useRunCommand();
  const openDirections = useOpenDirections();
  const [overlay, setOverlay] = useState<OverlayRequest | null>(null);
  const { challenge } = walk;
  const startStop = getStopAfter(challenge, 0);
  const distanceKm = sumLegKm(listLegs(challenge));
  const stats = [
    buildCountStat(
      t('stats.legCount', { count: challenge.legsTotal }),
      challenge.legsTotal
    ),
    buildDistanceStat(t('activeWalk.trackDistance'), distanceKm, t),
    {
      label: t('activeWalk.atWalkingSpeed'),
      quantities: listDurationQuantities(estimateDurationSec(distanceKm), t),
    },
  ];

  return (
    <>
      <WalkHeader walk={walk} onOpen={setOverlay} />
      <ScreenBody hasFooter style={styles.body}>
        <LockNotice lineId={challenge.lineId} />
        <StationSign route={challenge} legCount={0} />
        <RouteDiagram
          line={startStop.line}
          walkedSegmentIndices={new Set()}
          markedStop={startStop}
          style={styles.diagram}
        />
        <Card>
          <StatRow stats={stats} />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('activeWalk.directionsTo', {
            station: getStationName(startStop.station.id),
          })}
          icon={NavigationIcon}
          variant="secondary"
          size="regular"
          onPress={() => openDirections(startStop.station)}
        />
        {challenge.status === 'ready' ? (
          <TextScaleLimit max={MAX_START_LABEL_SCALE}>
            <Button
              label={t('activeWalk.atStart')}
              size="huge"
              onPress={() => runCommand(startFirstLeg(challenge.id))}
            />
          </TextScaleLimit>
        ) : (
          <ResumeButton challenge={challenge} size="huge" />
        )}
      </ScreenFooter>
      <WalkOverlay
        walk={walk}
        request={overlay}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  diagram: { flexGrow: 1, minHeight: MIN_DIAGRAM_HEIGHT },
});
