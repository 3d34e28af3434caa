import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/overlays/dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';

import { eraseUnreadableNotes } from '../../domain/note-commands';

interface UnreadableNotesDialogProps {
  readonly onClose: () => void;
}

export function UnreadableNotesDialog({
  onClose,
}: UnreadableNotesDialogProps): ReactNode {
  const { t } = useTranslation();
  const loadHistory = useChallengeStore((state) => state.loadHistory);
  const showToast = useToastStore((state) => state.showToast);
  const runCommand = useRunCommand();

  async function handleRetry(): Promise<void> {
    const result = await loadHistory();
    if (result.isOk() && result.value.areNotesUnreadable) {
      showToast('error', 'errors.notes_unreadable');
    }
  }

  return (
    <Dialog
      title={t('notes.unreadableTitle')}
      message={t('notes.unreadableMessage')}
      onDismiss={onClose}
    >
      <Button label={t('common.retry')} size="regular" onPress={handleRetry} />
      <Button
        label={t('notes.eraseUnreadable')}
        variant="danger"
        size="regular"
        onPress={() => runCommand(eraseUnreadableNotes())}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        size="regular"
        onPress={onClose}
      />
    </Dialog>
  );
}
