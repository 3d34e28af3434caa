import type { ReactNode } from 'react';

import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { NoteForm, type NoteFormProps } from './_note-form';
import { UnreadableNotesDialog } from './_unreadable-notes-dialog';

export function NoteEditor({ record, onClose }: NoteFormProps): ReactNode {
  const areNotesUnreadable = useChallengeStore(
    (state) => state.history.areNotesUnreadable
  );

  return areNotesUnreadable ? (
    <UnreadableNotesDialog onClose={onClose} />
  ) : (
    <NoteForm record={record} onClose={onClose} />
  );
}
