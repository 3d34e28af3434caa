import UndoIcon from 'lucide-static/icons/undo-2.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/core/components/button';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { hasAttachments } from '@/features/challenges/domain/segment-record';
import { listLastArrivalRecords } from '@/features/challenges/domain/undo-window';
import type { Walk } from '@/features/challenges/domain/walk';

import { useArrivalActions } from '../use-arrival-actions';
import type { OverlayHandler } from './_walk-overlay';

interface UndoButtonProps {
  readonly walk: Walk;
  readonly style: StyleProp<ViewStyle>;
  readonly onOpen: OverlayHandler;
}

/** Undoes the last arrival. It asks first if that would delete a note or photo. */
export function UndoButton({
  walk,
  style,
  onOpen,
}: UndoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const { handleUndo } = useArrivalActions(walk.challenge);
  const deletesAttachments = listLastArrivalRecords(walk).some(hasAttachments);

  async function handlePress(): Promise<void> {
    const requestedAtMs = Date.now();
    if (deletesAttachments) onOpen({ name: 'undo', requestedAtMs });
    else await handleUndo(requestedAtMs);
  }

  return (
    <Button
      label={t('activeWalk.undo')}
      icon={isNarrow ? undefined : UndoIcon}
      variant="secondary"
      size="small"
      onPress={handlePress}
      style={style}
    />
  );
}
