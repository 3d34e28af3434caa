import { countLosses } from '@/features/backup/domain/compare-versions';
import type { Backup } from '@/features/backup/domain/parse-backup';
import {
  planRestore,
  restoreBackup,
} from '@/features/backup/domain/restore-backup';
import type { UnreadableData } from '@/features/challenges/domain/challenge-repository';
import { recoverHistory } from '@/features/challenges/domain/recovery/recover-history';
import type { RecoveryContext } from '@/features/challenges/domain/recovery/recover-walk';
import { listRecords } from '@/features/challenges/domain/walk';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';

export interface RecoveryPlan {
  readonly history: WalkHistory;
  /** The legs whose record was lost, and whose times are estimates. */
  readonly estimatedLegCount: number;
  /** False if storage may have held a challenge, note or photo beyond `history`. */
  readonly isComplete: boolean;
}

/** Keeps the local version wherever the backup's would replace one of its values. */
function addFromBackup(history: WalkHistory, backup: Backup): WalkHistory {
  const lossyConflicts = planRestore(history, backup).conflicts.filter(
    (conflict) =>
      Object.values(countLosses(conflict, 'backup')).some((count) => count > 0)
  );
  return restoreBackup(
    history,
    backup,
    new Map(lossyConflicts.map(({ id }) => [id, 'local']))
  );
}

/** Combines the valid stored parts with the snapshot, and then with `backup`. */
export function planRecovery(
  { partial, snapshot }: UnreadableData,
  backup: Backup | null,
  context: RecoveryContext
): RecoveryPlan {
  const recovered = recoverHistory(partial, snapshot?.history ?? null, context);
  const history = backup ? addFromBackup(recovered, backup) : recovered;

  return {
    history,
    estimatedLegCount: listRecords(history.walks).filter(
      (record) => record.timeSource === 'recovery'
    ).length,
    isComplete:
      partial.hasAllChallenges &&
      partial.walks.every((walk) => walk.hasAllAttachments),
  };
}
