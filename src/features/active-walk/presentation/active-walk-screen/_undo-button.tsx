import UndoIcon from 'lucide-static/icons/undo-2.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/core/components/button';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { hasAttachments } from '@/features/challenges/domain/segment-record';
import { listLastArrivalRecords } from '@/features/challenges/domain/undo-window';
import type { Walk } from '@/features/challenges/domain/walk';

import { useArrivalActions } from '../use-arrival-actions';

interface UndoButtonProps {
  readonly walk: Walk;
  readonly style?: StyleProp<ViewStyle>;
}

/** Undoes the last arrival. It asks first if that would delete a note or photo. */
export function UndoButton({ walk, style }: UndoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const { handleUndo } = useArrivalActions(walk.challenge);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletesAttachments = listLastArrivalRecords(walk).some(hasAttachments);

  return (
    <>
      <Button
        label={t('activeWalk.undo')}
        icon={isNarrow ? undefined : UndoIcon}
        variant="secondary"
        size="small"
        onPress={deletesAttachments ? () => setIsConfirming(true) : handleUndo}
        style={style}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('activeWalk.undoTitle')}
          message={t('activeWalk.undoMessage')}
          confirmLabel={t('activeWalk.undoConfirm')}
          isDestructive
          onConfirm={handleUndo}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
