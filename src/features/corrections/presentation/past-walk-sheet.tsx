import InfoIcon from 'lucide-static/icons/info.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { FieldRow } from '@/core/components/field-row';
import { Column } from '@/core/components/flex';
import { FormError } from '@/core/components/form-error';
import { Notice } from '@/core/components/notice';
import { DateTimeField } from '@/core/date-time/date-time-field';
import { getTimeOfDayMs } from '@/core/date-time/merge-selection';
import { Sheet } from '@/core/overlays/sheet';
import { getDayStartMs, toDayNumber } from '@/core/time/japan-time';
import { estimateDurationSec } from '@/features/challenges/domain/pace';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import {
  getStopAfter,
  listLegs,
  type Route,
  sumLegKm,
} from '@/features/rail/domain/route';

import {
  addPastWalk,
  DEFAULT_START_OFFSET_MS,
  planPastWalk,
} from '../domain/past-walk';
import { DurationField } from './duration-field';
import { SectionEnds } from './section-ends';
import { useNow } from './use-now';

interface PastWalkFormProps {
  readonly route: Route;
  /** Called after the walk is saved, instead of `onClose`. */
  readonly onAdded: (challengeId: string) => void;
}

interface PastWalkSheetProps extends PastWalkFormProps {
  readonly onClose: () => void;
}

function PastWalkForm({ route, onAdded }: PastWalkFormProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const now = useNow();
  const [day, setDay] = useState(toDayNumber(now));
  const [startOffsetMs, setStartOffsetMs] = useState<number | null>(null);
  const [durationSec, setDurationSec] = useState<number | null>(null);
  const pastWalk = { route, day, startOffsetMs, durationSec };
  const plan = planPastWalk(pastWalk, now);

  async function handleSubmit(): Promise<void> {
    const history = await runCommand(addPastWalk(pastWalk));
    const addedWalk = history?.walks.at(-1);
    if (addedWalk) onAdded(addedWalk.challenge.id);
  }

  return (
    <Column gap="md">
      <SectionEnds
        from={getStopAfter(route, 0)}
        to={getStopAfter(route, route.legsTotal)}
      />
      <FieldRow label={t('corrections.date')}>
        <DateTimeField
          label={t('corrections.date')}
          mode="date"
          valueMs={getDayStartMs(day)}
          onChange={(valueMs) => setDay(toDayNumber(valueMs))}
        />
      </FieldRow>
      <FieldRow label={t('corrections.startTime')}>
        <DateTimeField
          label={t('corrections.startTime')}
          mode="time"
          valueMs={
            getDayStartMs(day) + (startOffsetMs ?? DEFAULT_START_OFFSET_MS)
          }
          placeholder={
            startOffsetMs === null ? t('corrections.optional') : undefined
          }
          onChange={(valueMs) => setStartOffsetMs(getTimeOfDayMs(valueMs))}
        />
      </FieldRow>
      <DurationField
        label={t('corrections.movingTime')}
        defaultSec={estimateDurationSec(sumLegKm(listLegs(route)))}
        onChange={setDurationSec}
      />
      {plan.isOk() ? (
        <Notice icon={InfoIcon} message={t('corrections.pastWalkNote')} />
      ) : (
        <FormError error={plan.error} />
      )}
      <Button
        label={t('corrections.addPastWalk')}
        isDisabled={plan.isErr()}
        onPress={handleSubmit}
      />
    </Column>
  );
}

/** "I already walked this": adds `route` as a completed challenge on a chosen date. */
export function PastWalkSheet({
  onClose,
  ...formProps
}: PastWalkSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={t('corrections.pastWalkTitle')} onClose={onClose}>
      <PastWalkForm {...formProps} />
    </Sheet>
  );
}
