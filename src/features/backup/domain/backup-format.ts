import * as v from 'valibot';

import { TimestampSchema, toTimestamp } from '@/core/time/timestamp';
import {
  ChallengeSchema,
  IdSchema,
} from '@/features/challenges/domain/challenge';
import { SegmentRecordSchema } from '@/features/challenges/domain/segment-record';
import { listRecords } from '@/features/challenges/domain/walk';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';

export const BACKUP_APP_ID = 'hitoeki';
export const BACKUP_VERSION = 1;

/** Any ISO 8601 timestamp with an offset, normalized to the stored format. */
const AnyTimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  v.finite(),
  v.transform(toTimestamp),
  TimestampSchema
);

export const BackupFileSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  schemaVersion: v.literal(BACKUP_VERSION),
  exportedAt: AnyTimestampSchema,
  activeChallengeId: v.nullish(IdSchema, null),
  challenges: v.array(
    v.object({
      ...ChallengeSchema.entries,
      createdAt: AnyTimestampSchema,
      segmentStartedAt: v.nullish(AnyTimestampSchema, null),
      pausedAt: v.nullish(AnyTimestampSchema, null),
      completedAt: v.nullish(AnyTimestampSchema, null),
    })
  ),
  segmentRecords: v.array(
    v.object({
      ...SegmentRecordSchema.entries,
      startedAt: AnyTimestampSchema,
      arrivedAt: AnyTimestampSchema,
    })
  ),
  arrivalNotes: v.record(v.string(), v.string()),
});

export type BackupFile = v.InferOutput<typeof BackupFileSchema>;

/** Settings are left out, so that a backup can never carry the entitlement. */
export function serializeBackup(history: WalkHistory, now: number): string {
  const file: BackupFile = {
    app: BACKUP_APP_ID,
    schemaVersion: BACKUP_VERSION,
    exportedAt: toTimestamp(now),
    activeChallengeId: history.activeChallengeId,
    challenges: history.walks.map((walk) => walk.challenge),
    segmentRecords: listRecords(history.walks),
    arrivalNotes: Object.fromEntries(history.notes),
  };
  return JSON.stringify(file, null, 2);
}
