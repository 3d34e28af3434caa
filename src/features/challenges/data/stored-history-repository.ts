import { err, ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import type { JsonStorage } from '@/core/storage/json-storage';

import type { HistoryRepository } from '../domain/history-repository';
import { createEmptyHistory, type WalkHistory } from '../domain/walk-history';
import { COMMIT_ORDER, type HistoryKey, planWrites } from './plan-writes';
import { readHistory } from './read-history';
import { readPartialHistory } from './read-partial-history';
import {
  CHALLENGES_KEY,
  encodeChallenges,
  encodeNotes,
  encodeRecords,
  NOTES_KEY,
  RECORDS_KEY,
} from './stored-format';

const ENCODERS = {
  [CHALLENGES_KEY]: encodeChallenges,
  [RECORDS_KEY]: encodeRecords,
  [NOTES_KEY]: encodeNotes,
};

export function createHistoryRepository(
  storage: JsonStorage
): HistoryRepository {
  let isChallengesKeyMissing = false;

  async function writeKeys(
    keys: readonly HistoryKey[],
    history: WalkHistory
  ): Promise<AppResult<void>> {
    for (const key of keys) {
      const result = await storage.writeJson(key, ENCODERS[key](history));
      if (result.isErr()) return result;
    }
    return ok();
  }

  /** A failure is only logged: the next load repeats the cleanup. */
  async function cleanUpKeys(
    keys: readonly HistoryKey[],
    history: WalkHistory
  ): Promise<void> {
    const result = await writeKeys(keys, history);
    if (result.isErr()) logError(result.error);
  }

  /** Records without `challenges` are unreadable, so that key is written first. */
  async function ensureChallengesKey(): Promise<AppResult<void>> {
    if (!isChallengesKeyMissing) return ok();
    const result = await writeKeys([CHALLENGES_KEY], createEmptyHistory());
    isChallengesKeyMissing = result.isErr();
    return result;
  }

  return {
    async load() {
      const stored = await readHistory(storage);
      if (stored.isErr()) return err(stored.error);

      if (stored.value === null) {
        isChallengesKeyMissing = true;
        const result = await ensureChallengesKey();
        if (result.isErr()) logError(result.error);
        return ok(createEmptyHistory());
      }

      const { history, hasOrphanRecords, hasOrphanNotes } = stored.value;
      if (hasOrphanRecords) await cleanUpKeys([RECORDS_KEY], history);
      if (hasOrphanNotes) await cleanUpKeys([NOTES_KEY], history);
      return ok(history);
    },

    async save(previous, next) {
      const initialization = await ensureChallengesKey();
      if (initialization.isErr()) return initialization;

      const { requiredKeys, cleanupKeys } = planWrites(previous, next);
      const commit = await writeKeys(requiredKeys, next);
      if (commit.isOk()) await cleanUpKeys(cleanupKeys, next);
      return commit;
    },

    loadPartial: () => readPartialHistory(storage),

    async readRawValues() {
      const values: Record<string, string | null> = {};
      for (const key of COMMIT_ORDER) {
        values[key] = (await storage.readText(key)).unwrapOr(null);
      }
      return values;
    },

    overwrite: (history) => writeKeys(COMMIT_ORDER, history),
  };
}
