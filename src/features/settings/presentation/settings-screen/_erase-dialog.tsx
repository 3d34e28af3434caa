import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/core/components/text-field';
import { FormDialog } from '@/core/overlays/form-dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { useReportResult } from '@/core/toast/use-report-result';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { isEraseConfirmation } from '../../domain/erase-confirmation';

interface EraseDialogProps {
  readonly onClose: () => void;
}

export function EraseDialog({ onClose }: EraseDialogProps): ReactNode {
  const { t } = useTranslation();
  const reportResult = useReportResult();
  const eraseHistory = useChallengeStore((state) => state.eraseHistory);
  const showToast = useToastStore((state) => state.showToast);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isConfirmed = isEraseConfirmation(text);
  const showsError = isSubmitted && !isConfirmed;

  async function handleErase(): Promise<void> {
    setIsSubmitted(true);
    if (!isConfirmed || reportResult(await eraseHistory()).isErr()) return;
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
