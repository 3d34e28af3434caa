import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '../components/app-pressable';
import { Button } from '../components/button';
import { Dialog, type DialogProps } from './dialog';

export interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: PressHandler;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog {...dialogProps}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        size="regular"
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        size="regular"
        onPress={dialogProps.onDismiss}
      />
    </Dialog>
  );
}
