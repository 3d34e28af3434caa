import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/core/components/flex';
import { ScreenBody } from '@/core/components/screen';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { LockNotice } from '@/features/billing/presentation/lock-notice';
import { StationSign } from '@/features/rail/presentation/station-sign';

import { LegDetails, type LegDetailsProps } from './_leg-details';

/** The next station's sign, above the details of the leg. */
export function CurrentLeg({
  walk,
  timerFix,
  onOpen,
}: LegDetailsProps): ReactNode {
  const { challenge } = walk;
  const { isShort } = useScreenSize();
  // The details follow the first render, so that they do not delay the sign.
  const isFirstRender = useDeferredValue(false, true);

  return (
    <ScreenBody hasFooter style={styles.body}>
      <Column gap={isShort ? 'xs' : 'sm'}>
        <LockNotice lineId={challenge.lineId} />
        <StationSign route={challenge} legCount={challenge.legsDone + 1} />
      </Column>
      {!isFirstRender && (
        <LegDetails walk={walk} timerFix={timerFix} onOpen={onOpen} />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  body: { gap: 0, paddingBottom: 0 },
});
