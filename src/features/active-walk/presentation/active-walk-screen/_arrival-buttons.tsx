import CameraIcon from 'lucide-static/icons/camera.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Walk } from '@/features/challenges/domain/walk';

import { useCanUndo } from '../use-walk-clock';
import { UndoButton } from './_undo-button';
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
  const canUndo = useCanUndo(walk);
  const editors = [
    { name: 'photo', label: t('photos.label'), icon: CameraIcon },
    { name: 'note', label: t('notes.field'), icon: NoteIcon },
  ] as const;

  return (
    <Row gap="sm" align="stretch">
      {editors.map(({ name, label, icon }) => (
        <Button
          key={name}
          label={label}
          icon={isNarrow && canUndo ? undefined : icon}
          variant="secondary"
          size="small"
          onPress={() => onOpen({ name })}
          style={styles.button}
        />
      ))}
      {canUndo && (
        <UndoButton walk={walk} style={styles.button} onOpen={onOpen} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
