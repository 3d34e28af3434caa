import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { TextField } from '@/core/components/text-field';
import { Dialog } from '@/core/overlays/dialog';
import { FormDialog } from '@/core/overlays/form-dialog';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import {
  countNoteCharacters,
  MAX_NOTE_LENGTH,
  saveNote,
} from '../domain/note-commands';

const FIELD_HEIGHT = 132;
const SHORT_SCREEN_FIELD_HEIGHT = 72;

interface NoteEditorProps {
  readonly record: SegmentRecord;
  readonly onClose: () => void;
}

export function NoteEditor({ record, onClose }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const { isShort } = useScreenSize();
  const runCommand = useRunCommand();
  const savedText = record.note ?? '';
  const [text, setText] = useState(savedText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const characterCount = countNoteCharacters(text);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;

  async function handleSave(): Promise<void> {
    if (isTooLong) return;
    if (await runCommand(saveNote(record, text))) onClose();
  }

  function handleDismiss(): void {
    if (text.trim() === savedText) onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Dialog
        title={t('notes.discardTitle')}
        message={t('notes.discardMessage')}
        onDismiss={resumeEditing}
      >
        <Button
          label={t('notes.keepEditing')}
          size="regular"
          onPress={resumeEditing}
        />
        <Button
          label={t('notes.discard')}
          variant="danger"
          size="regular"
          onPress={onClose}
        />
      </Dialog>
    );
  }

  return (
    <FormDialog
      title={getStationName(record.toStationId)}
      confirmLabel={t('common.save')}
      errorMessage={
        isTooLong ? t('notes.tooLong', { max: MAX_NOTE_LENGTH }) : null
      }
      onConfirm={handleSave}
      onDismiss={handleDismiss}
    >
      <TextField
        label={t('notes.field')}
        counter={`${characterCount} / ${MAX_NOTE_LENGTH}`}
        placeholder={t('notes.placeholder')}
        defaultValue={text}
        onChangeText={setText}
        isInvalid={isTooLong}
        autoFocus
        multiline
        textAlignVertical="top"
        style={{ height: isShort ? SHORT_SCREEN_FIELD_HEIGHT : FIELD_HEIGHT }}
      />
    </FormDialog>
  );
}
