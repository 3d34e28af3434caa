// The parts of format 2 that storage and backups share. It is released: never change it.
import * as v from 'valibot';

import { TimestampSchema } from '@/core/time/timestamp';
import { LINE_IDS } from '@/features/rail/domain/line-definition';
import { isStationId, type StationId } from '@/features/rail/domain/station';

/** Ids are UUIDs. Any other accepted id is also safe in a route or a file name. */
export const IdV2Schema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));

export const CountV2Schema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const TimerV2Schema = v.object({
  segmentStartedAt: TimestampSchema,
  pausedAt: v.nullable(TimestampSchema),
  pausedMsInSegment: CountV2Schema,
});

export const ChallengeV2Schema = v.object({
  id: IdV2Schema,
  lineId: v.picklist(LINE_IDS),
  direction: v.picklist(['forward', 'reverse']),
  startIndex: CountV2Schema,
  currentIndex: CountV2Schema,
  legsTotal: CountV2Schema,
  legsDone: CountV2Schema,
  status: v.picklist(['ready', 'walking', 'paused', 'completed', 'abandoned']),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  segmentStartedAt: v.nullable(TimestampSchema),
  pausedAt: v.nullable(TimestampSchema),
  pausedMsInSegment: CountV2Schema,
  completedAt: v.nullable(TimestampSchema),
  isOneStationAtATime: v.boolean(),
  confirmedMovingMs: CountV2Schema,
  undoableLegCount: CountV2Schema,
  arrivalRecordedAt: v.nullable(TimestampSchema),
  previousTimer: v.nullable(TimerV2Schema),
});

export type ChallengeV2 = v.InferOutput<typeof ChallengeV2Schema>;

/** Storage holds the index in this list. */
export const TIME_SOURCES_V2 = [
  'timer',
  'walker',
  'estimate',
  'recovery',
] as const;

export const RecordV2Schema = v.object({
  id: IdV2Schema,
  challengeId: IdV2Schema,
  lineId: v.picklist(LINE_IDS),
  fromStationId: v.custom<StationId>(isStationId),
  toStationId: v.custom<StationId>(isStationId),
  startedAt: TimestampSchema,
  arrivedAt: TimestampSchema,
  elapsedSec: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  timeSource: v.picklist(TIME_SOURCES_V2),
  distanceKm: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  kcal: CountV2Schema,
  note: v.nullable(v.string()),
  photoId: v.nullable(IdV2Schema),
});
