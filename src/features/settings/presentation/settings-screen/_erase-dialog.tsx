import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/core/components/text-field';
import { FormDialog } from '@/core/overlays/form-dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { eraseHistory } from '@/features/challenges/domain/commands/challenge-commands';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';

import { isEraseConfirmation } from '../../domain/erase-confirmation';

interface EraseDialogProps {
  readonly onClose: () => void;
}

export function EraseDialog({ onClose }: EraseDialogProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const showToast = useToastStore((state) => state.showToast);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isConfirmed = isEraseConfirmation(text);
  const showsError = isSubmitted && !isConfirmed;

  async function handleErase(): Promise<void> {
    setIsSubmitted(true);
    if (!isConfirmed || !(await runCommand(eraseHistory()))) return;
    onClose();
    showToast('success', 'settings.erased');
  }

  return (
    <FormDialog
      title={t('settings.eraseTitle')}
      message={t('settings.eraseMessage')}
      confirmLabel={t('settings.eraseConfirm')}
      isDestructive
      errorMessage={showsError ? t('settings.eraseMismatch') : null}
      onConfirm={handleErase}
      onDismiss={onClose}
    >
      <TextField
        label={t('settings.eraseField')}
        onChangeText={setText}
        isInvalid={showsError}
        autoCapitalize="characters"
      />
    </FormDialog>
  );
}
