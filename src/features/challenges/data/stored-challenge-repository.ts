import { err, ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import type { JsonStorage } from '@/core/storage/json-storage';

import type { ChallengeRepository } from '../domain/challenge-repository';
import { createEmptyHistory, type WalkHistory } from '../domain/walk-history';
import { COMMIT_ORDER, type HistoryKey, planWrites } from './plan-writes';
import { readHistory } from './read-history';
import { readPartialHistory } from './read-partial-history';
import {
  CHALLENGES_KEY,
  NOTES_KEY,
  RECORDS_KEY,
  serializeChallenges,
  serializeNotes,
  serializeRecords,
} from './stored-format';

const SERIALIZERS = {
  [CHALLENGES_KEY]: serializeChallenges,
  [RECORDS_KEY]: serializeRecords,
  [NOTES_KEY]: serializeNotes,
};

export function createChallengeRepository(
  storage: JsonStorage
): ChallengeRepository {
  let isChallengesKeyMissing = false;

  async function writeKeys(
    keys: readonly HistoryKey[],
    history: WalkHistory
  ): Promise<AppResult<void>> {
    for (const key of keys) {
      const result = await storage.writeJson(key, SERIALIZERS[key](history));
      if (result.isErr()) return result;
    }
    return ok();
  }

  /** Only logs a failure, because the stored history is valid without them. */
  async function writeOptionalKeys(
    keys: readonly HistoryKey[],
    history: WalkHistory
  ): Promise<void> {
    for (const key of keys) {
      const result = await writeKeys([key], history);
      if (result.isErr()) logError(result.error);
    }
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
      if (hasOrphanRecords) await writeOptionalKeys([RECORDS_KEY], history);
      if (hasOrphanNotes) await writeOptionalKeys([NOTES_KEY], history);
      return ok(history);
    },

    async save(previous, next) {
      const initialization = await ensureChallengesKey();
      if (initialization.isErr()) return initialization;

      const { requiredKeys, cleanupKeys, rollbackKeys } = planWrites(
        previous,
        next
      );
      const commit = await writeKeys(requiredKeys, next);
      if (commit.isOk()) await writeOptionalKeys(cleanupKeys, next);
      else await writeOptionalKeys(rollbackKeys, previous);
      return commit;
    },

    loadPartial: () => readPartialHistory(storage),

    async readRawValues() {
      const values: Record<string, string | null> = {};
      let isComplete = true;
      for (const key of COMMIT_ORDER) {
        const text = await storage.readText(key);
        if (text.isOk()) values[key] = text.value;
        else isComplete = false;
      }
      return { values, isComplete };
    },

    overwrite: (history) => writeKeys(COMMIT_ORDER, history),
  };
}
