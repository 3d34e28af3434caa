import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/app-text';
import { Button } from '../components/button';
import { Row } from '../components/flex';
import { announceText } from '../device/announce-text';
import { spacing } from '../theme/tokens';
import type { ConfirmDialogProps } from './confirm-dialog';
import { Dialog } from './dialog';

interface FormDialogProps extends ConfirmDialogProps {
  readonly errorMessage: string | null;
  readonly children: ReactNode;
}

/** A dialog with fields. Its buttons share a row to leave room for the keyboard. */
export function FormDialog({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  errorMessage,
  children,
  ...dialogProps
}: FormDialogProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    if (errorMessage) announceText(errorMessage);
  }, [errorMessage]);

  return (
    <Dialog {...dialogProps}>
      {children}
      {errorMessage !== null && (
        <AppText variant="footnote" color="danger">
          {errorMessage}
        </AppText>
      )}
      <Row gap="sm" align="stretch" style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="regular"
          onPress={dialogProps.onDismiss}
          style={styles.action}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="regular"
          onPress={onConfirm}
          style={styles.action}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  action: { flex: 1 },
});
