import NoteIcon from 'lucide-static/icons/square-pen.svg';
import TimerIcon from 'lucide-static/icons/timer.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/core/overlays/menu-sheet';
import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { EditTimesSheet } from '@/features/corrections/presentation/edit-times-sheet';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { LegRow } from './_leg-row';

interface EditableLegProps {
  readonly record: SegmentRecord;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

/** A row of the table, with the menu and the editors that it opens. */
export function EditableLeg({
  record,
  isSelected,
  onSelect,
}: EditableLegProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName } = useRailNames();
  const hasNote = record.note !== null;
  const [overlay, setOverlay] = useState<'menu' | 'time' | 'note' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const items = [
    {
      icon: NoteIcon,
      label: t(hasNote ? 'notes.edit' : 'notes.add'),
      onSelect: () => setOverlay('note'),
    },
    {
      icon: TimerIcon,
      label: t('corrections.editTimes'),
      onSelect: () => setOverlay('time'),
    },
  ];

  function handlePress(): void {
    onSelect();
    setOverlay('menu');
  }

  return (
    <>
      <LegRow record={record} isSelected={isSelected} onPress={handlePress} />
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
    </>
  );
}
