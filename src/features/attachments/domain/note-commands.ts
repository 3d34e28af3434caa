import { err } from 'neverthrow';

import { AppError } from '@/core/errors/app-error';
import {
  type Command,
  createRecordCommand,
} from '@/features/challenges/domain/commands/command';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so that an emoji or a rare kanji is not two characters. */
export function countNoteCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Sets the note of a leg. Blank `text` removes the note. */
export function saveNote(record: SegmentRecord, text: string): Command {
  const characterCount = countNoteCharacters(text);
  if (characterCount > MAX_NOTE_LENGTH) {
    const message = `text has ${characterCount} characters (limit ${MAX_NOTE_LENGTH})`;
    return () => err(new AppError('invalid_input', message));
  }
  return createRecordCommand(record, { note: text.trim() || null });
}
