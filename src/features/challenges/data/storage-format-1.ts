// Storage format 1. It is released: never change it.
import * as v from 'valibot';

import { IdV1Schema, RecordV1Schema } from '../domain/format-1';

const record = RecordV1Schema.entries;

/** Items are validated one by one. A missing list reads as one invalid item. */
const ItemsSchema = v.fallback(v.array(v.unknown()), [null]);

export const ChallengesKeyV1Schema = v.object({
  schemaVersion: v.literal(1),
  activeChallengeId: v.fallback(v.nullable(IdV1Schema), null),
  challenges: ItemsSchema,
});

export const RecordsKeyV1Schema = v.object({
  schemaVersion: v.literal(1),
  groups: ItemsSchema,
});

export const RecordGroupV1Schema = v.object({
  challengeId: record.challengeId,
  lineId: record.lineId,
  records: ItemsSchema,
});

export const RecordTupleV1Schema = v.tuple([
  record.id,
  record.fromStationId,
  record.toStationId,
  record.startedAt,
  record.arrivedAt,
  record.elapsedSec,
  record.distanceKm,
  record.kcal,
]);

export const NotesKeyV1Schema = v.object({
  schemaVersion: v.literal(1),
  /** Text by record id. */
  notes: v.record(v.string(), v.unknown()),
});

export type RecordGroupV1 = v.InferOutput<typeof RecordGroupV1Schema>;
export type RecordTupleV1 = v.InferOutput<typeof RecordTupleV1Schema>;
