import { err, ok } from 'neverthrow';

import { AppError } from '@/core/errors/app-error';
import type { Command } from '@/features/challenges/domain/commands/command';
import { removeOrphanNotes } from '@/features/challenges/domain/walk-history';

export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so that an emoji or a rare kanji is not two characters. */
export function countNoteCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Sets the note of a leg. Blank `text` removes the note. */
export function saveNote(recordId: string, text: string): Command {
  return (history) => {
    if (history.areNotesUnreadable) {
      const message = 'saveNote would overwrite unreadable notes';
      return err(new AppError('notes_unreadable', message));
    }
    const characterCount = countNoteCharacters(text);
    if (characterCount > MAX_NOTE_LENGTH) {
      const message = `text has ${characterCount} characters (limit ${MAX_NOTE_LENGTH})`;
      return err(new AppError('invalid_input', message));
    }

    const notes = new Map(history.notes);
    if (characterCount === 0) notes.delete(recordId);
    else notes.set(recordId, text.trim());
    return ok(removeOrphanNotes({ ...history, notes }));
  };
}

export function eraseUnreadableNotes(): Command {
  return (history) =>
    ok({
      ...history,
      notes: new Map(history.notes),
      areNotesUnreadable: false,
    });
}
