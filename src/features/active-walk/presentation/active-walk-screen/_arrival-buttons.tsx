import CameraIcon from 'lucide-static/icons/camera.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import UndoIcon from 'lucide-static/icons/undo-2.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { hasAttachments } from '@/features/challenges/domain/segment-record';
import { listLastArrivalRecords } from '@/features/challenges/domain/undo-window';
import type { Walk } from '@/features/challenges/domain/walk';

import { useArrivalActions } from '../use-arrival-actions';
import { useCanUndo } from '../use-walk-clock';
import type { OverlayHandler } from './_walk-overlay';

interface ArrivalButtonsProps {
  readonly walk: Walk;
  readonly onOpen: OverlayHandler;
}

/** Photo and Note for the last arrival, and Undo during the undo window. */
export function ArrivalButtons({
  walk,
  onOpen,
}: ArrivalButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const { handleUndo } = useArrivalActions(walk.challenge);
  const canUndo = useCanUndo(walk);
  const hasIcons = !isNarrow || !canUndo;
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    style: canUndo ? styles.labelWidth : styles.equalWidth,
  } as const;

  async function requestUndo(): Promise<void> {
    const requestedAtMs = Date.now();
    const needsConfirmation = listLastArrivalRecords(walk).some(hasAttachments);
    if (needsConfirmation) onOpen({ name: 'undo', requestedAtMs });
    else await handleUndo(requestedAtMs);
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        {...buttonProps}
        label={t('photos.label')}
        icon={hasIcons ? CameraIcon : undefined}
        onPress={() => onOpen({ name: 'photo' })}
      />
      <Button
        {...buttonProps}
        label={t('notes.field')}
        icon={hasIcons ? NoteIcon : undefined}
        onPress={() => onOpen({ name: 'note' })}
      />
      {canUndo && (
        <Button
          {...buttonProps}
          label={t('activeWalk.undo')}
          icon={hasIcons ? UndoIcon : undefined}
          onPress={requestUndo}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
