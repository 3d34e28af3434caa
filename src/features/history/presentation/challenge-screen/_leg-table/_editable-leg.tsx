import PhotoIcon from 'lucide-static/icons/camera.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import TimerIcon from 'lucide-static/icons/timer.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/core/components/flex';
import { MenuSheet } from '@/core/overlays/menu-sheet';
import { spacing } from '@/core/theme/tokens';
import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import { PhotoEditor } from '@/features/attachments/presentation/photo-editor';
import { PhotoThumbnail } from '@/features/attachments/presentation/photo-thumbnail';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { EditTimesSheet } from '@/features/corrections/presentation/edit-times-sheet';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { LegRow } from './_leg-row';

const THUMBNAIL_SIZE = 72;

type OverlayName = 'menu' | 'time' | 'note' | 'photo';

interface EditableLegProps {
  readonly record: SegmentRecord;
  readonly isSelected: boolean;
}

/** A row of the table and its photo, with the menu and the editors that it opens. */
export function EditableLeg({
  record,
  isSelected,
}: EditableLegProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName } = useRailNames();
  const hasNote = record.note !== null;
  const hasPhoto = record.photoId !== null;
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const items = [
    {
      icon: NoteIcon,
      label: t(hasNote ? 'notes.edit' : 'notes.add'),
      onSelect: () => setOverlay('note'),
    },
    {
      icon: PhotoIcon,
      label: t(hasPhoto ? 'photos.view' : 'photos.add'),
      onSelect: () => setOverlay('photo'),
    },
    {
      icon: TimerIcon,
      label: t('corrections.editTimes'),
      onSelect: () => setOverlay('time'),
    },
  ];

  return (
    <>
      <LegRow
        record={record}
        isSelected={isSelected}
        onPress={() => setOverlay('menu')}
      />
      {hasPhoto && (
        <Row style={styles.photo}>
          <PhotoThumbnail record={record} size={THUMBNAIL_SIZE} />
        </Row>
      )}
      {overlay === 'menu' && (
        <MenuSheet
          title={getLegName(record)}
          items={items}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'time' && (
        <EditTimesSheet record={record} onClose={closeOverlay} />
      )}
      {overlay === 'note' && (
        <NoteEditor record={record} onClose={closeOverlay} />
      )}
      {overlay === 'photo' && (
        <PhotoEditor record={record} onClose={closeOverlay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { paddingBottom: spacing.sm },
});
