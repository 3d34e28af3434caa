import * as v from 'valibot';

import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import { SCHEMA_VERSION } from '@/core/storage/read-collection';

import { ChallengeSchema, IdSchema } from '../domain/challenge';
import {
  type SegmentRecord,
  SegmentRecordSchema,
} from '../domain/segment-record';
import type { Walk } from '../domain/walk';
import type { WalkHistory } from '../domain/walk-history';

export const CHALLENGES_KEY = 'challenges';
export const RECORDS_KEY = 'segmentRecords';
export const NOTES_KEY = 'arrivalNotes';

const recordFields = SegmentRecordSchema.entries;

/** A tuple is half the size of an object, and a value is limited to 2 MB. */
export const RecordTupleSchema = v.tuple([
  recordFields.id,
  recordFields.fromStationId,
  recordFields.toStationId,
  recordFields.startedAt,
  recordFields.arrivedAt,
  recordFields.elapsedSec,
  recordFields.distanceKm,
  recordFields.kcal,
]);

export const RecordGroupSchema = v.object({
  challengeId: recordFields.challengeId,
  lineId: recordFields.lineId,
  records: v.array(RecordTupleSchema),
});

export const StoredChallengesSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  activeChallengeId: v.nullable(IdSchema),
  challenges: v.array(ChallengeSchema),
});

export const StoredRecordsSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  groups: v.array(RecordGroupSchema),
});

export const StoredNotesSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  notes: v.record(v.string(), v.string()),
});

type RecordTuple = v.InferOutput<typeof RecordTupleSchema>;
type RecordGroup = v.InferOutput<typeof RecordGroupSchema>;
export type StoredChallenges = v.InferOutput<typeof StoredChallengesSchema>;
export type StoredRecords = v.InferOutput<typeof StoredRecordsSchema>;
type StoredNotes = v.InferOutput<typeof StoredNotesSchema>;

export function decodeRecord(
  tuple: RecordTuple,
  { challengeId, lineId }: Omit<RecordGroup, 'records'>
): SegmentRecord {
  return {
    id: tuple[0],
    challengeId,
    lineId,
    fromStationId: tuple[1],
    toStationId: tuple[2],
    startedAt: tuple[3],
    arrivedAt: tuple[4],
    elapsedSec: tuple[5],
    distanceKm: tuple[6],
    kcal: tuple[7],
  };
}

function encodeRecord(record: SegmentRecord): RecordTuple {
  return [
    record.id,
    record.fromStationId,
    record.toStationId,
    record.startedAt,
    record.arrivedAt,
    record.elapsedSec,
    record.distanceKm,
    record.kcal,
  ];
}

/** Cached, so that an arrival serializes only its own challenge again. */
const serializeGroup = memoizeByReference(
  ({ challenge, records }: Walk): string =>
    JSON.stringify({
      challengeId: challenge.id,
      lineId: challenge.lineId,
      records: records.map(encodeRecord),
    } satisfies RecordGroup)
);

export function serializeRecords(history: WalkHistory): string {
  const groups = history.walks
    .filter((walk) => walk.records.length > 0)
    .map(serializeGroup);
  return `{"schemaVersion":${SCHEMA_VERSION},"groups":[${groups.join(',')}]}`;
}

export function serializeChallenges(history: WalkHistory): string {
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    activeChallengeId: history.activeChallengeId,
    challenges: history.walks.map((walk) => walk.challenge),
  } satisfies StoredChallenges);
}

export function serializeNotes(history: WalkHistory): string {
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    notes: Object.fromEntries(history.notes),
  } satisfies StoredNotes);
}
