import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/overlays/dialog';
import { useRequiredContext } from '@/core/state/use-required-context';

import { PermissionNotice } from './permission-notice';
import { ReminderStoreContext } from './reminder-store';
import { useEnableReminder } from './use-enable-reminder';

interface TimerReminderOfferProps {
  readonly onClose: () => void;
}

/** Offers the timer reminder. After a refused permission, it shows how to allow it. */
export function TimerReminderOffer({
  onClose,
}: TimerReminderOfferProps): ReactNode {
  const { t } = useTranslation();
  const reminderStore = useRequiredContext(ReminderStoreContext);
  const enableReminder = useEnableReminder();
  const [wasRefused, setWasRefused] = useState(false);

  async function handleAccept(): Promise<void> {
    if (!(await enableReminder({ isTimerReminderEnabled: true }))) return;
    if (reminderStore.getState().permission === 'granted') onClose();
    else setWasRefused(true);
  }

  return (
    <Dialog
      title={t('reminders.offer.title')}
      message={t('reminders.offer.message')}
      onDismiss={onClose}
    >
      {wasRefused ? (
        <PermissionNotice />
      ) : (
        <Button
          label={t('reminders.offer.accept')}
          size="regular"
          onPress={handleAccept}
        />
      )}
      <Button
        label={t(wasRefused ? 'common.done' : 'reminders.offer.decline')}
        variant="secondary"
        size="regular"
        onPress={onClose}
      />
    </Dialog>
  );
}
