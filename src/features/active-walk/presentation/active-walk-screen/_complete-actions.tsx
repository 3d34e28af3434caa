import ShareIcon from 'lucide-static/icons/share.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { ScreenFooter } from '@/core/components/screen';
import { navigateHome } from '@/core/navigation/navigate';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import type { Walk } from '@/features/challenges/domain/walk';
import { ShareSheet } from '@/features/sharing/presentation/share-sheet';

import { useCanUndo } from '../use-walk-clock';
import { UndoButton } from './_undo-button';

interface CompleteActionsProps {
  readonly walk: Walk;
}

export function CompleteActions({ walk }: CompleteActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const canUndo = useCanUndo(walk);
  const [overlay, setOverlay] = useState<'note' | 'share' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const lastRecord = walk.records.at(-1);
  const actions = [
    {
      label: t('notes.field'),
      icon: NoteIcon,
      onPress: () => setOverlay('note'),
    },
    {
      label: t('sharing.share'),
      icon: ShareIcon,
      onPress: () => setOverlay('share'),
    },
  ];

  return (
    <ScreenFooter>
      <Row gap="sm" align="stretch">
        {canUndo && (
          <UndoButton walk={walk} size="regular" style={styles.action} />
        )}
        {actions.map(({ label, icon, onPress }) => (
          <Button
            key={label}
            label={label}
            icon={isNarrow ? undefined : icon}
            variant="secondary"
            size="regular"
            onPress={onPress}
            style={styles.action}
          />
        ))}
      </Row>
      <Button label={t('common.done')} onPress={navigateHome} />
      {overlay === 'note' && lastRecord && (
        <NoteEditor record={lastRecord} onClose={closeOverlay} />
      )}
      {overlay === 'share' && <ShareSheet walk={walk} onClose={closeOverlay} />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
