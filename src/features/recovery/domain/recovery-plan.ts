import { ok } from 'neverthrow';

import { sumBy } from '@/core/collections/sum-by';
import type { AppResult } from '@/core/errors/app-error';
import { mergeBackup } from '@/features/backup/domain/merge-backup';
import type { Backup } from '@/features/backup/domain/parse-backup';
import {
  type Challenge,
  isChallengeInProgress,
  isChallengeOpen,
} from '@/features/challenges/domain/challenge';
import type { PartialHistory } from '@/features/challenges/domain/challenge-repository';
import { markChallengeAbandoned } from '@/features/challenges/domain/transitions';
import {
  isRecordOfLeg,
  isWalkConsistent,
  listRecords,
  type Walk,
} from '@/features/challenges/domain/walk';
import {
  activateChallenge,
  countRecords,
  ensureActiveChallenge,
  removeOrphanNotes,
  type WalkHistory,
} from '@/features/challenges/domain/walk-history';
import { countLegs } from '@/features/rail/domain/route';

import { rebuildWalks } from './rebuild-walks';

export interface RecoveryPlan {
  readonly history: WalkHistory;
  readonly readableLegCount: number;
  readonly backupLegCount: number;
  /** `null` if the challenges, which hold the leg counts, are unreadable. */
  readonly lostLegCount: number | null;
  readonly areNotesLost: boolean;
}

interface RecoveredChallenge {
  readonly walks: readonly Walk[];
  readonly lostLegCount: number;
}

/** Only the last part of a challenge that was still open can be resumed. */
function abandonInterruptedWalks(
  walks: readonly Walk[],
  original: Challenge | undefined
): Walk[] {
  const resumableWalk =
    original?.status === 'abandoned' ? undefined : walks.at(-1);
  return walks.map((walk) =>
    walk !== resumableWalk && isChallengeOpen(walk.challenge)
      ? { ...walk, challenge: markChallengeAbandoned(walk.challenge) }
      : walk
  );
}

/** Takes each leg from the phone if it is readable, and else from the backup. */
function recoverChallenge(
  id: string,
  partial: PartialHistory,
  backup: Backup | null
): RecoveredChallenge {
  const challenge = partial.challenges.find((item) => item.id === id);
  const storedRecords = partial.recordsByChallengeId.get(id) ?? [];
  const savedWalk = backup?.walks.find((walk) => walk.challenge.id === id);
  const legCount = challenge
    ? Math.min(challenge.legsDone, countLegs(challenge))
    : storedRecords.length;
  const knownChallenge = challenge ?? savedWalk?.challenge;
  const slots = Array.from({ length: legCount }, (_, legIndex) => {
    const storedRecord = knownChallenge
      ? storedRecords.find(
          (record) => record && isRecordOfLeg(record, knownChallenge, legIndex)
        )
      : storedRecords[legIndex];
    return storedRecord ?? savedWalk?.records[legIndex] ?? null;
  });

  const records = slots.filter((record) => record !== null);
  if (
    knownChallenge &&
    isWalkConsistent({ challenge: knownChallenge, records })
  ) {
    return { walks: [{ challenge: knownChallenge, records }], lostLegCount: 0 };
  }

  const walks = abandonInterruptedWalks(rebuildWalks(slots), challenge);
  return {
    walks,
    lostLegCount: legCount - sumBy(walks, (walk) => walk.records.length),
  };
}

function buildHistory(
  walks: readonly Walk[],
  partial: PartialHistory,
  now: number
): WalkHistory {
  const history = {
    walks,
    activeChallengeId: null,
    notes: partial.notes,
    areNotesUnreadable: false,
  };
  const inProgress = walks.find((walk) =>
    isChallengeInProgress(walk.challenge)
  );
  return inProgress
    ? activateChallenge(history, inProgress.challenge.id, now)
    : ensureActiveChallenge(history);
}

function countReadableLegs(
  history: WalkHistory,
  partial: PartialHistory
): number {
  const storedIds = new Set(
    [...partial.recordsByChallengeId.values()]
      .flat()
      .map((record) => record?.id)
  );
  return listRecords(history.walks).filter((record) => storedIds.has(record.id))
    .length;
}

/** Keeps every readable leg, and adds what `backup` has beyond them. */
export function planRecovery(
  partial: PartialHistory,
  backup: Backup | null,
  now: number
): AppResult<RecoveryPlan> {
  const ids = new Set([
    ...partial.challenges.map((challenge) => challenge.id),
    ...partial.recordsByChallengeId.keys(),
  ]);
  const recovered = [...ids].map((id) => recoverChallenge(id, partial, backup));
  const localHistory = buildHistory(
    recovered.flatMap((item) => item.walks),
    partial,
    now
  );
  const merged = backup ? mergeBackup(localHistory, backup) : ok(localHistory);

  return merged.map((history) => {
    const keptNotes = removeOrphanNotes(history).notes;
    const readableLegCount = countReadableLegs(history, partial);
    return {
      history,
      readableLegCount,
      backupLegCount: countRecords(history) - readableLegCount,
      lostLegCount: partial.hasUnreadableChallenges
        ? null
        : sumBy(recovered, (item) => item.lostLegCount),
      areNotesLost:
        partial.areNotesUnreadable ||
        [...partial.notes.keys()].some((id) => !keptNotes.has(id)),
    };
  });
}
