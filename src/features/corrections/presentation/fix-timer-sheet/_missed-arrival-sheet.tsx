import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Divider } from '@/core/components/divider';
import { Row } from '@/core/components/flex';
import { FormError } from '@/core/components/form-error';
import { PillLabel } from '@/core/components/pill-label';
import { ScreenFooter } from '@/core/components/screen';
import { formatDuration } from '@/core/format/durations';
import { SheetFrame, SheetTitle } from '@/core/overlays/sheet-frame';
import { sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import type { Command } from '@/features/challenges/domain/commands/command';
import type { Walk } from '@/features/challenges/domain/walk';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import {
  planMissedArrival,
  recordMissedArrival,
} from '../../domain/missed-arrival';
import { ArrivalFields } from '../arrival-fields';
import { useNow } from '../use-now';
import { ArrivalOptions } from './_arrival-options';

const SNAP_POINTS = { regular: ['90%'], short: ['100%'] };

interface MissedArrivalSheetProps {
  readonly walk: Walk;
  readonly onSubmit: (command: Command) => Promise<void>;
  readonly onClose: () => void;
}

interface ArrivalFormProps extends Omit<MissedArrivalSheetProps, 'onClose'> {
  readonly legCount: number;
}

function ArrivalForm({
  walk,
  legCount,
  onSubmit,
}: ArrivalFormProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const now = useNow();
  const [arrivalMs, setArrivalMs] = useState<number | null>(null);
  const { challenge } = walk;
  const arrival = { legCount, arrivalMs };
  const plan = planMissedArrival(walk, arrival, now);
  const { station } = getStopAfter(challenge, challenge.legsDone + legCount);

  return (
    <>
      <ArrivalFields
        arrivalMs={arrivalMs ?? now}
        timePlaceholder={arrivalMs === null ? t('corrections.now') : undefined}
        onChange={setArrivalMs}
      />
      {plan.isOk() ? (
        <Row gap="sm" style={styles.summary}>
          <AppText style={styles.label}>{t('corrections.movingTime')}</AppText>
          {plan.value.timeSource === 'estimate' && (
            <PillLabel text={t('corrections.marks.estimate')} />
          )}
          <AppText weight="semibold">
            {formatDuration(Math.round(plan.value.movingMs / MS_PER_SECOND), t)}
          </AppText>
        </Row>
      ) : (
        <FormError error={plan.error} />
      )}
      <Button
        label={t('corrections.recordLegs', {
          legs: t('units.legs', { count: legCount }),
          station: getStationName(station.id),
        })}
        isDisabled={plan.isErr()}
        onPress={() => onSubmit(recordMissedArrival(challenge, arrival))}
      />
    </>
  );
}

export function MissedArrivalSheet({
  walk: currentWalk,
  onSubmit,
  onClose,
}: MissedArrivalSheetProps): ReactNode {
  const { t } = useTranslation();
  // The saved arrival advances `currentWalk` one render before the sheet closes.
  const [walk] = useState(currentWalk);
  const [legCount, setLegCount] = useState(1);
  const { isShort } = useScreenSize();
  const title = t('corrections.whereArrived');

  return (
    <SheetFrame
      title={title}
      snapPoints={SNAP_POINTS[isShort ? 'short' : 'regular']}
      onClose={onClose}
    >
      <SheetTitle title={title} onClose={onClose} />
      <BottomSheetScrollView contentContainerStyle={styles.list}>
        <ArrivalOptions
          challenge={walk.challenge}
          legCount={legCount}
          onSelect={setLegCount}
        />
      </BottomSheetScrollView>
      <Divider />
      <ScreenFooter>
        <ArrivalForm walk={walk} legCount={legCount} onSubmit={onSubmit} />
      </ScreenFooter>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  summary: { minHeight: sizes.touchTarget, paddingRight: spacing.md },
  label: { flex: 1 },
});
