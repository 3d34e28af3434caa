import { createEmptyHistory, type WalkHistory } from '../domain/walk-history';
import { type ChallengeNumbering, collectNumbers } from './challenge-numbers';
import {
  FIRST_REVISION,
  STORAGE_KEYS,
  type StorageKey,
  type Tables,
} from './storage-format-2';

/** What storage has committed. */
export interface StoredState extends ChallengeNumbering {
  readonly history: WalkHistory;
  readonly tables: Tables;
  /** Keys that the next commit writes even if their rows are unchanged. */
  readonly outdatedKeys: readonly StorageKey[];
}

/**
 * Creates the state from which a commit replaces empty or unreadable storage. It
 * keeps the challenge numbers of `sources` and avoids their revisions, so that
 * an interrupted commit leaves storage invalid and its rows correctly joined.
 */
export function createReplacementState(
  sources: readonly Tables[]
): StoredState {
  const usedRevisions = sources.flatMap((tables) => [
    tables.recordsRevision,
    tables.notesRevision,
  ]);
  const revision = Math.max(FIRST_REVISION, ...usedRevisions) + 1;

  return {
    ...collectNumbers(sources),
    history: createEmptyHistory(),
    tables: {
      recordsRevision: revision,
      notesRevision: revision,
      activeChallengeId: null,
      challenges: [],
      routes: [],
      records: [],
      attachments: [],
    },
    outdatedKeys: STORAGE_KEYS,
  };
}
