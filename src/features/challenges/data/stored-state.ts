import type { Walk } from '../domain/walk';
import {
  FIRST_REVISION,
  STORAGE_KEYS,
  type StorageKey,
  type Tables,
} from './storage-format-2';

/** What storage has committed. */
export interface StoredState {
  readonly walks: readonly Walk[];
  readonly tables: Tables;
  readonly numbersById: ReadonlyMap<string, number>;
  /** No stored row has this challenge number, or a higher one. */
  readonly nextNumber: number;
  /** Keys that the next commit writes even if their rows are unchanged. */
  readonly outdatedKeys: readonly StorageKey[];
}

/** A later item of `sources` overrides an earlier one. */
export function collectNumbers(
  sources: readonly Tables[]
): Pick<StoredState, 'numbersById' | 'nextNumber'> {
  const idsByNumber = new Map<number, string>();
  let nextNumber = 0;

  for (const { routes, challenges, records, attachments } of sources) {
    for (const row of [...routes, ...challenges])
      idsByNumber.set(row[0], row[1]);
    for (const row of [...routes, ...challenges, ...records, ...attachments]) {
      nextNumber = Math.max(nextNumber, row[0] + 1);
    }
  }
  const numbersById = new Map(
    [...idsByNumber].map(([number, id]) => [id, number])
  );
  return { numbersById, nextNumber };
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
    walks: [],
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
