import { countAttachments } from '../domain/segment-record';
import type { Walk } from '../domain/walk';
import type { WalkHistory } from '../domain/walk-history';
import { assignNumbers, getChallengeNumber } from './challenge-numbers';
import {
  encodeAttachments,
  encodeChallenge,
  encodeRecords,
  encodeRoute,
} from './rows';
import {
  type ChallengesKey,
  type NotesKey,
  type RecordsKey,
  type RowChange,
  SCHEMA_VERSIONS,
  STORAGE_KEYS,
  type StorageKey,
} from './storage-format-2';
import type { StoredState } from './stored-state';

interface CommitPlan {
  readonly values: {
    readonly segmentRecords: RecordsKey;
    readonly arrivalNotes: NotesKey;
    readonly challenges: ChallengesKey;
  };
  /** The keys to write, in order. The last is `challenges`. */
  readonly keys: readonly StorageKey[];
  readonly nextState: StoredState;
}

/** Replaces the rows of the challenges in `changedNumbers` with `nextRows`. */
function diffRows<Row extends readonly [number, ...unknown[]]>(
  storedRows: readonly Row[],
  changedNumbers: ReadonlySet<number>,
  nextRows: readonly Row[]
): RowChange<Row> {
  const oldRows = storedRows.filter((row) => changedNumbers.has(row[0]));
  const removedRows = new Set(subtractRows(oldRows, nextRows));

  return {
    kept: storedRows.filter((row) => !removedRows.has(row)),
    added: subtractRows(nextRows, oldRows),
    removed: [...removedRows],
  };
}

function subtractRows<Row>(
  rows: readonly Row[],
  others: readonly Row[]
): Row[] {
  const otherTexts = new Set(others.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !otherTexts.has(JSON.stringify(row)));
}

function hasChange({ added, removed }: RowChange<unknown>): boolean {
  return added.length + removed.length > 0;
}

function subtractWalks(
  walks: readonly Walk[],
  others: readonly Walk[]
): Walk[] {
  const otherSet = new Set(others);
  return walks.filter((walk) => !otherSet.has(walk));
}

/**
 * Plans the writes from `state` to `history`. A changed key holds both its old
 * and its new revision, and `challenges` commits by naming the new one.
 */
export function planCommit(
  state: StoredState,
  history: WalkHistory
): CommitPlan {
  const { tables } = state;
  const numbering = assignNumbers(state, history.walks);
  const getNumber = (walk: Walk): number =>
    getChallengeNumber(numbering, walk.challenge.id);

  // Walks are immutable, so only those that are not in both lists can differ.
  const newWalks = subtractWalks(history.walks, state.history.walks);
  const oldWalks = subtractWalks(state.history.walks, history.walks);
  const changedNumbers = new Set([...newWalks, ...oldWalks].map(getNumber));

  const routes = diffRows(
    tables.routes,
    changedNumbers,
    newWalks.map((walk) => encodeRoute(getNumber(walk), walk.challenge))
  );
  const records = diffRows(
    tables.records,
    changedNumbers,
    newWalks.flatMap((walk) => encodeRecords(getNumber(walk), walk.records))
  );
  const attachments = diffRows(
    tables.attachments,
    changedNumbers,
    newWalks.flatMap((walk) => encodeAttachments(getNumber(walk), walk.records))
  );
  const changes = {
    segmentRecords: [routes, records],
    arrivalNotes: [attachments],
    challenges: [],
  };
  const isChanged = (key: StorageKey): boolean => changes[key].some(hasChange);

  const commit = {
    recordsRevision:
      tables.recordsRevision + (isChanged('segmentRecords') ? 1 : 0),
    notesRevision: tables.notesRevision + (isChanged('arrivalNotes') ? 1 : 0),
    activeChallengeId: history.activeChallengeId,
    challenges: history.walks.map((walk) =>
      encodeChallenge(
        getNumber(walk),
        walk.challenge,
        countAttachments(walk.records)
      )
    ),
  };

  return {
    values: {
      segmentRecords: {
        schemaVersion: SCHEMA_VERSIONS.segmentRecords,
        oldRevision: tables.recordsRevision,
        newRevision: commit.recordsRevision,
        routes,
        records,
      },
      arrivalNotes: {
        schemaVersion: SCHEMA_VERSIONS.arrivalNotes,
        oldRevision: tables.notesRevision,
        newRevision: commit.notesRevision,
        attachments,
      },
      challenges: { schemaVersion: SCHEMA_VERSIONS.challenges, ...commit },
    },
    keys: STORAGE_KEYS.filter(
      (key) =>
        key === 'challenges' ||
        isChanged(key) ||
        state.outdatedKeys.includes(key)
    ),
    nextState: {
      history,
      ...numbering,
      tables: {
        ...commit,
        routes: routes.kept.concat(routes.added),
        records: records.kept.concat(records.added),
        attachments: attachments.kept.concat(attachments.added),
      },
      outdatedKeys: STORAGE_KEYS.filter((key) =>
        changes[key].some(({ removed }) => removed.length > 0)
      ),
    },
  };
}

/** Returns the text of every key, each with only its committed revision. */
export function serializeState(state: StoredState): Record<StorageKey, string> {
  const { values } = planCommit(state, state.history);
  return {
    segmentRecords: JSON.stringify(values.segmentRecords),
    arrivalNotes: JSON.stringify(values.arrivalNotes),
    challenges: JSON.stringify(values.challenges),
  };
}
