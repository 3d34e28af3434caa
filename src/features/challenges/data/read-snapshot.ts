import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { Snapshot } from '../domain/challenge-repository';
import { buildCompleteHistory } from '../domain/recovery/partial-history';
import { readHistory } from './read-history';
import type { SnapshotFiles } from './snapshot-files';
import type { Tables } from './storage-format-2';

interface SnapshotReading extends Snapshot {
  readonly tables: Tables;
}

/** @returns `null` if no valid snapshot exists. */
export function readSnapshot(
  files: SnapshotFiles,
  now: number
): ResultAsync<SnapshotReading | null, AppError> {
  return files.readSnapshot().map((texts) => {
    if (!texts) return null;
    const { status, tables, partial } = readHistory(texts, now);
    if (status !== 'valid') return null;
    return {
      savedAt: texts.savedAt,
      tables,
      history: buildCompleteHistory(partial, now),
    };
  });
}

/** True if the snapshot has a later commit than `tables`, which storage has lost. */
export async function isSnapshotAhead(
  files: SnapshotFiles,
  tables: Tables,
  now: number
): Promise<boolean> {
  const snapshot = await readSnapshot(files, now).unwrapOr(null);
  return (
    snapshot !== null &&
    (snapshot.tables.recordsRevision > tables.recordsRevision ||
      snapshot.tables.notesRevision > tables.notesRevision)
  );
}
