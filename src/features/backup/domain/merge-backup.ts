import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { isChallengeOpen } from '@/features/challenges/domain/challenge';
import {
  markChallengeAbandoned,
  setLegsDone,
} from '@/features/challenges/domain/transitions';
import {
  isWalkConsistent,
  listRecords,
  type Walk,
} from '@/features/challenges/domain/walk';
import {
  countRecords,
  ensureActiveChallenge,
  removeOrphanNotes,
  type WalkHistory,
} from '@/features/challenges/domain/walk-history';

import type { Backup } from './parse-backup';

export interface Additions {
  readonly challengeCount: number;
  readonly legCount: number;
  readonly noteCount: number;
}

/**
 * Recovery can split a damaged challenge in two. This cuts `saved` before its
 * first leg that the phone holds under another challenge, so no leg is doubled.
 */
function removeMovedLegs(
  saved: Walk,
  ownerIds: ReadonlyMap<string, string>
): Walk | null {
  const { challenge, records } = saved;
  const legCount = records.findIndex(
    ({ id }) => (ownerIds.get(id) ?? challenge.id) !== challenge.id
  );
  if (legCount === -1) return saved;
  if (legCount === 0) return null;

  return {
    challenge: markChallengeAbandoned(setLegsDone(challenge, legCount)),
    records: records.slice(0, legCount),
  };
}

/** Appends the backup's legs beyond the phone's. */
function mergeWalk(local: Walk | undefined, saved: Walk): Walk {
  if (!local) return saved;
  if (saved.records.length <= local.records.length) return local;

  const staysAbandoned =
    local.challenge.status === 'abandoned' && isChallengeOpen(saved.challenge);
  return {
    challenge: staysAbandoned
      ? markChallengeAbandoned(saved.challenge)
      : saved.challenge,
    records: [...local.records, ...saved.records.slice(local.records.length)],
  };
}

function mergeNotes(history: WalkHistory, backup: Backup): WalkHistory {
  const merged = removeOrphanNotes({
    ...history,
    notes: new Map([...backup.notes, ...history.notes]),
    areNotesUnreadable: false,
  });
  const hasNewNote = [...merged.notes.keys()].some(
    (id) => !history.notes.has(id)
  );
  return hasNewNote ? merged : history;
}

/**
 * Merges by challenge id, and only adds.
 *
 * @returns `backup_legs_mismatch` if a challenge has another route on the phone.
 */
export function mergeBackup(
  history: WalkHistory,
  backup: Backup
): AppResult<WalkHistory> {
  const walksById = new Map(
    history.walks.map((walk) => [walk.challenge.id, walk])
  );

  const ownerIds = new Map(
    listRecords(history.walks).map((record) => [record.id, record.challengeId])
  );
  const savedWalks = backup.walks.flatMap(
    (walk) => removeMovedLegs(walk, ownerIds) ?? []
  );

  for (const saved of savedWalks) {
    const { id } = saved.challenge;
    const merged = mergeWalk(walksById.get(id), saved);
    if (!isWalkConsistent(merged)) {
      const message = `challenge "${id}" has a different route in the backup`;
      return err(new AppError('backup_legs_mismatch', message));
    }
    walksById.set(id, merged);
  }

  const mergedHistory = ensureActiveChallenge({
    ...history,
    walks: [...walksById.values()],
    activeChallengeId: history.activeChallengeId ?? backup.activeChallengeId,
  });
  return ok(mergeNotes(mergedHistory, backup));
}

export function countAdditions(
  before: WalkHistory,
  after: WalkHistory
): Additions {
  return {
    challengeCount: after.walks.length - before.walks.length,
    legCount: countRecords(after) - countRecords(before),
    noteCount: after.notes.size - before.notes.size,
  };
}
