import type { Backup } from '@/features/backup/domain/parse-backup';
import { restoreBackup } from '@/features/backup/domain/restore-backup';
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

/** Combines the valid stored parts with the snapshot, and then with `backup`. */
export function planRecovery(
  { partial, snapshot }: UnreadableData,
  backup: Backup | null,
  context: RecoveryContext
): RecoveryPlan {
  const recovered = recoverHistory(partial, snapshot?.history ?? null, context);
  const history = backup ? restoreBackup(recovered, backup) : recovered;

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
