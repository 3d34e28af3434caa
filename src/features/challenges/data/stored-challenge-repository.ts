import { ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import type { JsonStorage } from '@/core/storage/json-storage';
import { toTimestamp } from '@/core/time/timestamp';

import type {
  ChallengeRepository,
  LoadOutcome,
  UnreadableData,
} from '../domain/challenge-repository';
import { buildCompleteHistory } from '../domain/recovery/partial-history';
import { recoverHistory } from '../domain/recovery/recover-history';
import type { RecoveryContext } from '../domain/recovery/recover-walk';
import { createEmptyHistory, type WalkHistory } from '../domain/walk-history';
import { collectNumbers } from './challenge-numbers';
import { planCommit, serializeState } from './plan-commit';
import { type HistoryReading, readHistory } from './read-history';
import { isSnapshotAhead, readSnapshot } from './read-snapshot';
import type { SnapshotFiles } from './snapshot-files';
import {
  STORAGE_KEYS,
  type StorageKey,
  type StoredTexts,
} from './storage-format-2';
import { createReplacementState } from './stored-state';

async function readTexts(
  storage: JsonStorage
): Promise<{ texts: StoredTexts; isRejected: boolean }> {
  const texts: Partial<Record<StorageKey, string>> = {};
  let isRejected = false;
  for (const key of STORAGE_KEYS) {
    const result = await storage.readText(key);
    if (result.isErr()) isRejected = true;
    else if (result.value !== null) texts[key] = result.value;
  }
  return { texts, isRejected };
}

/** Calls must not overlap, and `load` comes first. */
export function createChallengeRepository(
  storage: JsonStorage,
  snapshotFiles: SnapshotFiles,
  createContext: () => RecoveryContext
): ChallengeRepository {
  let state = createReplacementState([]);
  let challengesText: string | undefined;
  /** Unreadable text that the next save replaces. */
  let damagedText: string | null = null;

  async function commitHistory(history: WalkHistory): Promise<AppResult<void>> {
    const { keys, values, nextState } = planCommit(state, history);
    for (const key of keys) {
      const text = JSON.stringify(values[key]);
      const result = await storage.writeJson(key, text);
      if (result.isErr()) {
        // iOS caches a value that it rejected, and would return it from a read.
        if (key === 'challenges' && challengesText)
          await storage.writeJson(key, challengesText);
        return result;
      }
      if (key === 'challenges') challengesText = text;
    }
    state = nextState;
    return ok();
  }

  /** Only logs a failure: storage is valid without it, and the next commit repeats it. */
  async function rewriteOutdatedKeys(): Promise<void> {
    if (state.outdatedKeys.length > 0)
      (await commitHistory(state.history)).orTee(logError);
  }

  async function saveHistory(history: WalkHistory): Promise<AppResult<void>> {
    if (damagedText !== null)
      await snapshotFiles.appendDamagedText(damagedText).orTee(logError);
    const result = await commitHistory(history);
    if (result.isOk()) damagedText = null;
    return result;
  }

  async function openHistory(): Promise<LoadOutcome> {
    await rewriteOutdatedKeys();
    return {
      status: 'ready',
      history: state.history,
      restoredSnapshotAt: null,
    };
  }

  /** Handles storage that is not valid. It writes nothing before the snapshot is read. */
  async function loadWithSnapshot(
    { status, tables, partial }: HistoryReading,
    texts: StoredTexts,
    isRejected: boolean
  ): Promise<LoadOutcome> {
    const context = createContext();
    const snapshotResult = await readSnapshot(snapshotFiles, context.now);
    const snapshot = snapshotResult.unwrapOr(null);
    const storedText = JSON.stringify(texts);
    const rejectData = (cause: UnreadableData['cause']): LoadOutcome => ({
      status: 'unreadable',
      data: { cause, partial, snapshot, storedText },
    });

    state = createReplacementState(
      snapshot ? [snapshot.tables, tables] : [tables]
    );
    damagedText = status === 'empty' ? null : storedText;

    if (status === 'tooNew') return rejectData('tooNew');
    if (isRejected || snapshotResult.isErr()) return rejectData('readRejected');
    if (status === 'empty' && !snapshot?.history.walks.length)
      return openHistory();
    if (!snapshot) return rejectData('invalid');

    const history = recoverHistory(partial, snapshot.history, context);
    if ((await saveHistory(history)).isErr()) return rejectData('invalid');
    return { status: 'ready', history, restoredSnapshotAt: snapshot.savedAt };
  }

  return {
    async load() {
      const { now } = createContext();
      const { texts, isRejected } = await readTexts(storage);
      const reading = readHistory(texts, now);
      const { status, tables, outdatedKeys, partial } = reading;
      challengesText = texts.challenges;

      // Uncommitted rows remain after an interrupted write, or a lost commit.
      const isCommitLost =
        outdatedKeys.length > 0 &&
        (await isSnapshotAhead(snapshotFiles, tables, now));
      if (isRejected || status !== 'valid' || isCommitLost) {
        return loadWithSnapshot(reading, texts, isRejected);
      }

      const history = buildCompleteHistory(partial, now);
      state = { ...collectNumbers([tables]), history, tables, outdatedKeys };
      damagedText = null;
      return openHistory();
    },

    save: saveHistory,

    async erase() {
      damagedText = null;
      const deletion = await snapshotFiles.deleteFiles();
      if (deletion.isErr()) return deletion;

      const result = await commitHistory(createEmptyHistory());
      if (result.isOk()) await rewriteOutdatedKeys();
      return result;
    },

    async saveSnapshot(settings) {
      const result = await snapshotFiles.writeSnapshot({
        ...serializeState(state),
        savedAt: toTimestamp(createContext().now),
        settings: JSON.stringify(settings),
      });
      await rewriteOutdatedKeys();
      return result;
    },

    readDamagedText: () => snapshotFiles.readDamagedText().unwrapOr(null),
  };
}
