// The parts of format 1 that storage and backups share. It is released: never change it.
import * as v from 'valibot';

import { MS_PER_HOUR, TimestampSchema } from '@/core/time/timestamp';
import { LINE_IDS } from '@/features/rail/domain/line-definition';

import type { ChallengeV2 } from './format-2';

export const IdV1Schema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const ChallengeV1Schema = v.object({
  id: IdV1Schema,
  lineId: v.picklist(LINE_IDS),
  direction: v.picklist(['forward', 'reverse']),
  startIndex: CountSchema,
  currentIndex: CountSchema,
  legsTotal: CountSchema,
  legsDone: CountSchema,
  status: v.picklist(['ready', 'walking', 'paused', 'completed', 'abandoned']),
  createdAt: TimestampSchema,
  segmentStartedAt: v.nullable(TimestampSchema),
  pausedAt: v.nullable(TimestampSchema),
  pausedMsInSegment: CountSchema,
  completedAt: v.nullable(TimestampSchema),
  isLongLegConfirmed: v.optional(v.boolean(), false),
  undoableLegCount: v.optional(CountSchema, 0),
});

export const RecordV1Schema = v.object({
  id: IdV1Schema,
  challengeId: IdV1Schema,
  lineId: v.picklist(LINE_IDS),
  fromStationId: v.string(),
  toStationId: v.string(),
  startedAt: TimestampSchema,
  arrivedAt: TimestampSchema,
  elapsedSec: v.pipe(CountSchema, v.minValue(1)),
  distanceKm: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  kcal: CountSchema,
});

/** @param updatedAt - format 1 has no time of the last change, so the caller sets it. */
export function migrateChallenge(
  { isLongLegConfirmed, ...fields }: v.InferOutput<typeof ChallengeV1Schema>,
  updatedAt: string
): ChallengeV2 {
  const lastArrivalAt = fields.completedAt ?? fields.segmentStartedAt;
  return {
    ...fields,
    updatedAt,
    isOneStationAtATime: false,
    confirmedMovingMs: isLongLegConfirmed ? 6 * MS_PER_HOUR : 0,
    arrivalRecordedAt: fields.undoableLegCount > 0 ? lastArrivalAt : null,
    previousTimer: null,
  };
}
