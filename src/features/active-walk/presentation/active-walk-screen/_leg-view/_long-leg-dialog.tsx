import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { formatClockTime, formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { Dialog } from '@/core/overlays/dialog';
import type { Challenge } from '@/features/challenges/domain/challenge';
import {
  confirmLongLeg,
  pauseAtLegStart,
  pauseChallenge,
} from '@/features/challenges/domain/commands/timer-commands';
import {
  calculateMovingMs,
  isLongLegUnconfirmed,
} from '@/features/challenges/domain/leg-timer';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { useWalkClock } from '../../use-walk-clock';

interface LongLegDialogProps {
  readonly challenge: Challenge;
}

/** Dismissing it saves nothing: it returns when the walk reopens or changes. */
export function LongLegDialog({ challenge }: LongLegDialogProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getStationName } = useRailNames();
  const runCommand = useRunCommand();
  const isFocused = useIsFocused();
  const [dismissedChallenge, setDismissedChallenge] = useState<Challenge>();
  const isDue = useWalkClock(challenge, (now) =>
    isLongLegUnconfirmed(challenge, now)
  );
  const hours = useWalkClock(challenge, (now) =>
    millisecondsToHours(calculateMovingMs(challenge, now))
  );

  const { id, legsDone, segmentStartedAt } = challenge;
  const isOpen = isDue && isFocused && dismissedChallenge !== challenge;
  if (!isOpen || segmentStartedAt === null) return null;

  const station = getStationName(getStopAfter(challenge, legsDone).station.id);
  return (
    <Dialog
      title={t('activeWalk.longLegTitle')}
      message={t('activeWalk.longLegMessage', {
        hours,
        station,
        date: formatDate(segmentStartedAt, language, 'monthDay'),
        time: formatClockTime(segmentStartedAt),
      })}
      onDismiss={() => setDismissedChallenge(challenge)}
    >
      <Button
        label={t('activeWalk.longLegStopped', { station })}
        size="regular"
        onPress={() => runCommand(pauseAtLegStart(id))}
      />
      <Button
        label={t('activeWalk.longLegPause')}
        variant="secondary"
        size="regular"
        onPress={() => runCommand(pauseChallenge(id))}
      />
      <Button
        label={t('activeWalk.longLegKeep')}
        variant="secondary"
        size="regular"
        onPress={() => runCommand(confirmLongLeg(id))}
      />
    </Dialog>
  );
}
