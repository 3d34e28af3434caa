// Storage format 2, as docs/data.md describes it. It is released: never change it.
import * as v from 'valibot';

import {
  ChallengeV2Schema,
  CountV2Schema,
  IdV2Schema,
  RecordV2Schema,
  TIME_SOURCES_V2,
  TimerV2Schema,
} from '../domain/format-2';

/** The keys in write order. `challenges` commits a change. */
export const STORAGE_KEYS = [
  'segmentRecords',
  'arrivalNotes',
  'challenges',
] as const;
export type StorageKey = (typeof STORAGE_KEYS)[number];

/** The text of each key. An absent or unreadable key has none. */
export type StoredTexts = Readonly<Partial<Record<StorageKey, string>>>;

export const SCHEMA_VERSIONS = {
  segmentRecords: 2,
  arrivalNotes: 2,
  challenges: 2,
} as const;

/** It has ten digits, so that a later revision never makes a key longer. */
export const FIRST_REVISION = 1_000_000_000;

const challenge = ChallengeV2Schema.entries;
const record = RecordV2Schema.entries;
const timer = TimerV2Schema.entries;

/** Every row starts with its challenge's number, which is shorter than its id. */
const NumberSchema = CountV2Schema;
const LegIndexSchema = CountV2Schema;

/** It repeats the challenge's route, so that the records alone can rebuild it. */
export const RouteRowSchema = v.tuple([
  NumberSchema,
  challenge.id,
  challenge.lineId,
  challenge.direction,
  challenge.startIndex,
  challenge.legsTotal,
]);

export const ChallengeRowSchema = v.tuple([
  ...RouteRowSchema.items,
  challenge.legsDone,
  challenge.currentIndex,
  challenge.status,
  challenge.createdAt,
  challenge.updatedAt,
  challenge.segmentStartedAt,
  challenge.pausedAt,
  challenge.pausedMsInSegment,
  challenge.completedAt,
  challenge.isOneStationAtATime,
  challenge.confirmedMovingMs,
  challenge.undoableLegCount,
  challenge.arrivalRecordedAt,
  // `previousTimer`.
  v.nullable(
    v.tuple([timer.segmentStartedAt, timer.pausedAt, timer.pausedMsInSegment])
  ),
  // The count of its attachment rows. It is null only during the migration.
  v.nullable(CountV2Schema),
]);

export const RecordRowSchema = v.tuple([
  NumberSchema,
  LegIndexSchema,
  record.id,
  record.startedAt,
  record.arrivedAt,
  record.elapsedSec,
  record.distanceKm,
  record.kcal,
  v.picklist([...TIME_SOURCES_V2.keys()]),
]);

/** A note and a photo have a row each, so that removing one adds no row. */
export const AttachmentRowSchema = v.union([
  v.tuple([NumberSchema, LegIndexSchema, v.literal('note'), v.string()]),
  v.tuple([NumberSchema, LegIndexSchema, v.literal('photoId'), IdV2Schema]),
]);

/** Rows are validated one by one. A missing list reads as one invalid row. */
const RowsSchema = v.fallback(v.array(v.unknown()), [null]);

/** `newRevision` has the kept and added rows; `oldRevision`, the kept and removed. */
const RowChangeSchema = v.fallback(
  v.object({ kept: RowsSchema, added: RowsSchema, removed: RowsSchema }),
  { kept: [null], added: [], removed: [] }
);

export const ChallengesKeySchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSIONS.challenges),
  recordsRevision: v.fallback(v.nullable(CountV2Schema), null),
  notesRevision: v.fallback(v.nullable(CountV2Schema), null),
  activeChallengeId: v.fallback(v.nullable(IdV2Schema), null),
  challenges: RowsSchema,
});

export const RecordsKeySchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSIONS.segmentRecords),
  oldRevision: v.fallback(CountV2Schema, 0),
  newRevision: v.fallback(CountV2Schema, 0),
  routes: RowChangeSchema,
  records: RowChangeSchema,
});

export const NotesKeySchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSIONS.arrivalNotes),
  oldRevision: v.fallback(CountV2Schema, 0),
  newRevision: v.fallback(CountV2Schema, 0),
  attachments: RowChangeSchema,
});

export type RouteRow = v.InferOutput<typeof RouteRowSchema>;
export type ChallengeRow = v.InferOutput<typeof ChallengeRowSchema>;
export type RecordRow = v.InferOutput<typeof RecordRowSchema>;
export type AttachmentRow = v.InferOutput<typeof AttachmentRowSchema>;
export type ChallengesKey = v.InferOutput<typeof ChallengesKeySchema>;
export type RecordsKey = v.InferOutput<typeof RecordsKeySchema>;
export type NotesKey = v.InferOutput<typeof NotesKeySchema>;

export interface RowChange<Row> {
  readonly kept: Row[];
  readonly added: Row[];
  readonly removed: Row[];
}

/** The committed rows of the three keys. */
export interface Tables {
  readonly recordsRevision: number;
  readonly notesRevision: number;
  readonly activeChallengeId: string | null;
  readonly challenges: ChallengeRow[];
  readonly routes: RouteRow[];
  readonly records: RecordRow[];
  readonly attachments: AttachmentRow[];
}
