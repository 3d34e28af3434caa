import { toTimestamp } from '@/core/time/timestamp';
import { listRecords } from '@/features/challenges/domain/walk';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';

import { BACKUP_APP_ID, BACKUP_VERSION, type BackupV2 } from './backup-formats';

/** Settings are omitted, so that a backup never contains the entitlement. */
export function serializeBackup(history: WalkHistory, now: number): string {
  const file: BackupV2 = {
    app: BACKUP_APP_ID,
    schemaVersion: BACKUP_VERSION,
    exportedAt: toTimestamp(now),
    activeChallengeId: history.activeChallengeId,
    challenges: history.walks.map((walk) => walk.challenge),
    segmentRecords: listRecords(history.walks),
  };
  return JSON.stringify(file, null, 2);
}
