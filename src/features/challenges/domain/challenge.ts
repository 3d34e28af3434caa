import * as v from 'valibot';

import { TimestampSchema } from '@/core/time/timestamp';
import type { Stop } from '@/features/rail/domain/line';
import { LINE_IDS } from '@/features/rail/domain/line-definition';
import {
  DIRECTIONS,
  getStopAfter,
  type Leg,
  listLegs,
} from '@/features/rail/domain/route';

/** Ids are UUIDs. Any other accepted id is also safe as a route parameter. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const ChallengeSchema = v.object({
  id: IdSchema,
  lineId: v.picklist(LINE_IDS),
  direction: v.picklist(DIRECTIONS),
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
  /** The walker answered "Still walking?" with Keep on the current leg. */
  isLongLegConfirmed: v.optional(v.boolean(), false),
  /** How many legs the last arrival recorded; 0 once it has been undone. */
  undoableLegCount: v.optional(CountSchema, 0),
});

export type Challenge = Readonly<v.InferOutput<typeof ChallengeSchema>>;

export function isChallengeOpen({ status }: Challenge): boolean {
  return status !== 'completed' && status !== 'abandoned';
}

/** Only the active challenge can be in progress. */
export function isChallengeInProgress({ status }: Challenge): boolean {
  return status === 'ready' || status === 'walking';
}

/** True until "I'm at the start" is pressed, also while paused before it. */
export function isBeforeFirstLeg(challenge: Challenge): boolean {
  return isChallengeOpen(challenge) && challenge.segmentStartedAt === null;
}

/** Returns the stop that the walker of an open challenge is heading for. */
export function getTargetStop(challenge: Challenge): Stop {
  const legCount = isBeforeFirstLeg(challenge) ? 0 : challenge.legsDone + 1;
  return getStopAfter(challenge, legCount);
}

export function listRemainingLegs(challenge: Challenge): Leg[] {
  return listLegs(challenge).slice(challenge.legsDone);
}
