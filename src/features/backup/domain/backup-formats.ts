// Backup formats 1 and 2. They are released: never change them.
import * as v from 'valibot';

import { TimestampSchema, toTimestamp } from '@/core/time/timestamp';
import {
  ChallengeV1Schema,
  IdV1Schema,
  migrateChallenge,
  RecordV1Schema,
} from '@/features/challenges/domain/format-1';
import {
  ChallengeV2Schema,
  IdV2Schema,
  RecordV2Schema,
  TimerV2Schema,
} from '@/features/challenges/domain/format-2';

export const BACKUP_APP_ID = 'hitoeki';
export const BACKUP_VERSION = 2;

/** Any ISO 8601 timestamp with an offset, normalized to the stored format. */
const AnyTimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  v.finite(),
  v.transform(toTimestamp),
  TimestampSchema
);

const OptionalTimestampSchema = v.nullish(AnyTimestampSchema, null);

const CHALLENGE_TIMESTAMPS = {
  createdAt: AnyTimestampSchema,
  segmentStartedAt: OptionalTimestampSchema,
  pausedAt: OptionalTimestampSchema,
  completedAt: OptionalTimestampSchema,
};

const RECORD_TIMESTAMPS = {
  startedAt: AnyTimestampSchema,
  arrivedAt: AnyTimestampSchema,
};

export const BackupV1Schema = v.object({
  app: v.literal(BACKUP_APP_ID),
  schemaVersion: v.literal(1),
  exportedAt: AnyTimestampSchema,
  activeChallengeId: v.nullish(IdV1Schema, null),
  challenges: v.array(
    v.object({ ...ChallengeV1Schema.entries, ...CHALLENGE_TIMESTAMPS })
  ),
  segmentRecords: v.array(
    v.object({ ...RecordV1Schema.entries, ...RECORD_TIMESTAMPS })
  ),
  arrivalNotes: v.record(v.string(), v.string()),
});

export const BackupV2Schema = v.object({
  app: v.literal(BACKUP_APP_ID),
  schemaVersion: v.literal(2),
  exportedAt: AnyTimestampSchema,
  activeChallengeId: v.nullish(IdV2Schema, null),
  challenges: v.array(
    v.object({
      ...ChallengeV2Schema.entries,
      ...CHALLENGE_TIMESTAMPS,
      updatedAt: AnyTimestampSchema,
      arrivalRecordedAt: OptionalTimestampSchema,
      previousTimer: v.nullish(
        v.object({
          ...TimerV2Schema.entries,
          segmentStartedAt: AnyTimestampSchema,
          pausedAt: OptionalTimestampSchema,
        }),
        null
      ),
    })
  ),
  segmentRecords: v.array(
    v.object({
      ...RecordV2Schema.entries,
      ...RECORD_TIMESTAMPS,
      note: v.pipe(
        v.nullish(v.string(), ''),
        v.transform((note) => (note.trim() === '' ? null : note))
      ),
      photoId: v.nullish(IdV2Schema, null),
    })
  ),
});

export type BackupV2 = v.InferOutput<typeof BackupV2Schema>;

/** The result is format 2 JSON, which {@link BackupV2Schema} then validates. */
export function migrateBackupV1(
  file: v.InferOutput<typeof BackupV1Schema>
): unknown {
  const notesById = new Map(Object.entries(file.arrivalNotes));
  return {
    ...file,
    schemaVersion: 2,
    challenges: file.challenges.map((challenge) =>
      migrateChallenge(challenge, file.exportedAt)
    ),
    segmentRecords: file.segmentRecords.map((record) => ({
      ...record,
      timeSource: 'timer',
      note: notesById.get(record.id),
    })),
  };
}
