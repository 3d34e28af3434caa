import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { FormError } from '@/core/components/form-error';
import { PillLabel } from '@/core/components/pill-label';
import { formatDuration } from '@/core/format/durations';
import { ListSheet } from '@/core/overlays/list-sheet';
import { sizes, spacing } from '@/core/theme/tokens';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import type { Command } from '@/features/challenges/domain/commands/command';
import type { Walk } from '@/features/challenges/domain/walk';
import { getStopAfter, listRouteStops } from '@/features/rail/domain/route';
import { StopOption } from '@/features/rail/presentation/stop-option';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import {
  planMissedArrival,
  recordMissedArrival,
} from '../../domain/missed-arrival';
import { ArrivalFields } from '../arrival-fields';
import { useNow } from '../use-now';

/** The other rows render after the first frame, while the sheet slides in. */
const FIRST_FRAME_STOP_COUNT = 3;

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
  const tagsByIndex = { 0: t('rail.fromTag'), [legCount]: t('rail.toTag') };
  const stops = listRouteStops(walk.challenge).slice(walk.challenge.legsDone);
  // Not useDeferredValue: FlashList throws if a render with longer `data` is interrupted.
  const [isFirstFrame, setIsFirstFrame] = useState(true);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <ListSheet
      title={t('corrections.whereArrived')}
      onClose={onClose}
      data={isFirstFrame ? stops.slice(0, FIRST_FRAME_STOP_COUNT) : stops}
      renderItem={({ item, index }) => (
        <StopOption
          stop={item}
          section={{ index, lastIndex: legCount }}
          tag={tagsByIndex[index]}
          isSelected={index === legCount}
          isDisabled={index === 0}
          onSelect={() => setLegCount(index)}
        />
      )}
      footer={
        <ArrivalForm walk={walk} legCount={legCount} onSubmit={onSubmit} />
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, paddingRight: spacing.md },
  label: { flex: 1 },
});
