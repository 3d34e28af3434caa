import { countRecords, type WalkHistory } from '../domain/walk-history';
import { CHALLENGES_KEY, NOTES_KEY, RECORDS_KEY } from './stored-format';

export type HistoryKey =
  typeof CHALLENGES_KEY | typeof RECORDS_KEY | typeof NOTES_KEY;

/** The order for a change that adds data: `challenges` commits it. */
export const COMMIT_ORDER: readonly HistoryKey[] = [
  RECORDS_KEY,
  NOTES_KEY,
  CHALLENGES_KEY,
];

interface WritePlan {
  /** Written in order. The change is committed when the last one is. */
  readonly requiredKeys: readonly HistoryKey[];
  /** Written after the commit, to remove data that loading already ignores. */
  readonly cleanupKeys: readonly HistoryKey[];
  /** Rewritten after a failure, because iOS caches a value that it rejected. */
  readonly rollbackKeys: readonly HistoryKey[];
}

function haveSameItems<T>(first: readonly T[], second: readonly T[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/** Lists the immutable objects that `key` stores, to compare by reference. */
function listStoredObjects(history: WalkHistory, key: HistoryKey): object[] {
  switch (key) {
    case CHALLENGES_KEY:
      return history.walks.map((walk) => walk.challenge);
    case RECORDS_KEY:
      return history.walks
        .map((walk) => walk.records)
        .filter((records) => records.length > 0);
    case NOTES_KEY:
      return [history.notes];
  }
}

/**
 * Orders the writes of a change, because iOS has no multi-key transaction.
 * A change must not both add and remove records.
 */
export function planWrites(
  previous: WalkHistory,
  next: WalkHistory
): WritePlan {
  const changedKeys = COMMIT_ORDER.filter(
    (key) =>
      !haveSameItems(
        listStoredObjects(previous, key),
        listStoredObjects(next, key)
      )
  );

  if (countRecords(next) >= countRecords(previous)) {
    const rollbackKeys = changedKeys.filter(
      (key) =>
        key === CHALLENGES_KEY ||
        (key === NOTES_KEY && !previous.areNotesUnreadable)
    );
    return { requiredKeys: changedKeys, cleanupKeys: [], rollbackKeys };
  }
  return {
    requiredKeys: [CHALLENGES_KEY],
    rollbackKeys: [CHALLENGES_KEY],
    cleanupKeys: changedKeys.filter((key) => key !== CHALLENGES_KEY),
  };
}
