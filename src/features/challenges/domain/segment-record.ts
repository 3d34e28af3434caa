import * as v from 'valibot';

import { TimestampSchema } from '@/core/time/timestamp';
import { LINE_IDS } from '@/features/rail/domain/line-definition';
import { isStationId, type StationId } from '@/features/rail/domain/station';

import { IdSchema } from './challenge';

const StationIdSchema = v.custom<StationId>(isStationId);

export const SegmentRecordSchema = v.object({
  id: IdSchema,
  challengeId: IdSchema,
  lineId: v.picklist(LINE_IDS),
  fromStationId: StationIdSchema,
  toStationId: StationIdSchema,
  startedAt: TimestampSchema,
  /** Earlier than `startedAt` if the clock was set back during the leg. */
  arrivedAt: TimestampSchema,
  elapsedSec: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  distanceKm: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  kcal: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});

export type SegmentRecord = Readonly<v.InferOutput<typeof SegmentRecordSchema>>;
