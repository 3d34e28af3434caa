import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/overlays/dialog';
import { setOneStationAtATime } from '@/features/challenges/domain/commands/challenge-commands';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { TimerReminderOption } from '@/features/reminders/presentation/timer-reminder-option';

interface OneStationOfferProps {
  readonly challengeId: string;
  /** Adds the timer reminder's switch below the buttons. */
  readonly hasReminderOption: boolean;
  readonly onClose: () => void;
}

export function OneStationOffer({
  challengeId,
  hasReminderOption,
  onClose,
}: OneStationOfferProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useRunCommand();

  async function handleAccept(): Promise<void> {
    if (await runCommand(setOneStationAtATime(challengeId, true))) onClose();
  }

  return (
    <Dialog
      title={t('activeWalk.oneStationTitle')}
      message={t('activeWalk.oneStationMessage')}
      onDismiss={onClose}
    >
      <Button
        label={t('activeWalk.oneStationAccept')}
        size="regular"
        onPress={handleAccept}
      />
      <Button
        label={t('activeWalk.oneStationDecline')}
        variant="secondary"
        size="regular"
        onPress={onClose}
      />
      {hasReminderOption && <TimerReminderOption />}
    </Dialog>
  );
}
