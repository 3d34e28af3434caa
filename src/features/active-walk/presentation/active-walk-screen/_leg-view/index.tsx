import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenFooter } from '@/core/components/screen';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Walk } from '@/features/challenges/domain/walk';

import { useTimerFix } from '../../use-timer-fix';
import { useIsArrivalVisible } from '../../use-walk-clock';
import { WalkHeader } from '../_walk-header';
import { type OverlayRequest, WalkOverlay } from '../_walk-overlay';
import { ArrivalCard } from './_arrival-card';
import { ArrivedButton } from './_arrived-button';
import { CurrentLeg } from './_current-leg';
import { NextLegCard } from './_next-leg-card';
import { PauseControls } from './_pause-controls';
import { TimerFixOverlay } from './_timer-fix-overlay';

interface LegViewProps {
  readonly walk: Walk;
}

/** The walking and paused states: the last arrival or the current leg, above the same controls. */
export function LegView({ walk }: LegViewProps): ReactNode {
  const { challenge } = walk;
  const { isLargeText } = useScreenSize();
  const timerFix = useTimerFix(challenge);
  const arrivalRecord = useIsArrivalVisible(walk) && walk.records.at(-1);
  // Held here, so that an overlay stays open after the undo window closes.
  const [overlay, setOverlay] = useState<OverlayRequest | null>(null);

  return (
    <>
      <WalkHeader
        walk={walk}
        onOpen={setOverlay}
        onFixTimer={timerFix.openSheet}
      />
      {arrivalRecord ? (
        <ArrivalCard
          key={arrivalRecord.id}
          walk={walk}
          record={arrivalRecord}
          onOpen={setOverlay}
        />
      ) : (
        <CurrentLeg walk={walk} timerFix={timerFix} onOpen={setOverlay} />
      )}
      <ScreenFooter style={styles.footer}>
        {arrivalRecord && (
          <NextLegCard
            walk={walk}
            timerFix={timerFix}
            hasTotals={!isLargeText}
          />
        )}
        <PauseControls
          challenge={challenge}
          onStopForToday={timerFix.stopForToday}
        />
        <ArrivedButton challenge={challenge} />
      </ScreenFooter>
      <WalkOverlay
        walk={walk}
        request={overlay}
        onClose={() => setOverlay(null)}
      />
      <TimerFixOverlay walk={walk} flow={timerFix} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs },
});
