import { err, ok } from 'neverthrow';

import { sumBy } from '@/core/collections/sum-by';
import { AppError, type AppResult } from '@/core/errors/app-error';
import type { JsonStorage } from '@/core/storage/json-storage';
import { readCollection } from '@/core/storage/read-collection';

import { isChallengeInProgress } from '../domain/challenge';
import { isWalkConsistent, type Walk } from '../domain/walk';
import {
  countRecords,
  ensureActiveChallenge,
  removeOrphanNotes,
  type WalkHistory,
} from '../domain/walk-history';
import {
  CHALLENGES_KEY,
  decodeRecord,
  NOTES_KEY,
  RECORDS_KEY,
  type StoredChallenges,
  StoredChallengesSchema,
  StoredNotesSchema,
  type StoredRecords,
  StoredRecordsSchema,
} from './stored-format';

interface StoredHistory {
  readonly history: WalkHistory;
  readonly hasOrphanRecords: boolean;
  readonly hasOrphanNotes: boolean;
}

/** A challenge owns its first `legsDone` records. Others are uncommitted. */
function joinWalks(
  { challenges }: StoredChallenges,
  groups: StoredRecords['groups']
): Walk[] {
  const groupsById = new Map(groups.map((group) => [group.challengeId, group]));

  return challenges.map((challenge) => {
    const group = groupsById.get(challenge.id);
    const records = group?.records
      .slice(0, challenge.legsDone)
      .map((tuple) => decodeRecord(tuple, group));
    return { challenge, records: records ?? [] };
  });
}

function findInconsistency(
  walks: readonly Walk[],
  activeChallengeId: string | null
): string | undefined {
  const seenIds = new Set<string>();

  for (const walk of walks) {
    const { id, status, legsDone } = walk.challenge;
    if (seenIds.has(id)) return `challenge id "${id}" is duplicated`;
    if (!isWalkConsistent(walk)) {
      return `challenge "${id}" is inconsistent (status ${status}, legsDone ${legsDone}, recordCount ${walk.records.length})`;
    }
    if (isChallengeInProgress(walk.challenge) && id !== activeChallengeId) {
      return `challenge "${id}" is ${status}, but activeChallengeId is ${activeChallengeId}`;
    }
    seenIds.add(id);
  }
  return undefined;
}

export async function readNotes(
  storage: JsonStorage
): Promise<Pick<WalkHistory, 'notes' | 'areNotesUnreadable'>> {
  const result = await readCollection(storage, NOTES_KEY, StoredNotesSchema);
  return {
    notes: new Map(Object.entries(result.unwrapOr(null)?.notes ?? {})),
    areNotesUnreadable: result.isErr(),
  };
}

/** @returns `null` on a fresh install, or `data_unreadable` or `data_too_new`. */
export async function readHistory(
  storage: JsonStorage
): Promise<AppResult<StoredHistory | null>> {
  const [challenges, records, storedNotes] = await Promise.all([
    readCollection(storage, CHALLENGES_KEY, StoredChallengesSchema),
    readCollection(storage, RECORDS_KEY, StoredRecordsSchema),
    readNotes(storage),
  ]);
  if (challenges.isErr()) return err(challenges.error);
  if (records.isErr()) return err(records.error);
  if (challenges.value === null) {
    if (records.value === null) return ok(null);
    const message = `"${RECORDS_KEY}" exists without "${CHALLENGES_KEY}"`;
    return err(new AppError('data_unreadable', message));
  }

  const { activeChallengeId } = challenges.value;
  const groups = records.value?.groups ?? [];
  const walks = joinWalks(challenges.value, groups);
  const inconsistency = findInconsistency(walks, activeChallengeId);
  if (inconsistency) return err(new AppError('data_unreadable', inconsistency));

  const history = removeOrphanNotes(
    ensureActiveChallenge({ walks, activeChallengeId, ...storedNotes })
  );
  const storedRecordCount = sumBy(groups, (group) => group.records.length);
  return ok({
    history,
    hasOrphanRecords: storedRecordCount > countRecords(history),
    hasOrphanNotes: storedNotes.notes.size > history.notes.size,
  });
}
