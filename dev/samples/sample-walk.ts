import { MS_PER_SECOND } from '@/core/time/timestamp';
import { appendLegs } from '@/features/challenges/domain/append-legs';
import type { Challenge } from '@/features/challenges/domain/challenge';
import {
  createChallenge,
  markChallengeAbandoned,
  markChallengePaused,
  startNextLeg,
} from '@/features/challenges/domain/transitions';
import type { Walk } from '@/features/challenges/domain/walk';
import type { LineId } from '@/features/rail/domain/line-definition';
import {
  countLegsToEnd,
  type Direction,
  getLeg,
  type Leg,
} from '@/features/rail/domain/route';

export interface SampleWalkOptions {
  /** Record ids are `<id>-1`, `<id>-2` and so on. */
  readonly id?: string;
  readonly lineId?: LineId;
  readonly direction?: Direction;
  readonly startIndex?: number;
  /** By default, the legs to the end of the line. */
  readonly legsTotal?: number;
  /** The walk is completed if this is all of its legs. */
  readonly legsDone?: number;
  readonly status?: 'ready' | 'walking' | 'paused' | 'abandoned';
  readonly startedAt: string;
  readonly getLegSec?: (leg: Leg, legIndex: number) => number;
}

function applyStatus(
  challenge: Challenge,
  status: SampleWalkOptions['status'],
  now: number
): Challenge {
  if (challenge.status === 'completed') return challenge;
  if (status === 'abandoned') return markChallengeAbandoned(challenge);
  return status === 'paused' ? markChallengePaused(challenge, now) : challenge;
}

/** Builds a walk with the app's own transitions. A leg takes 600 s by default. */
export function buildSampleWalk({
  lineId = 'yamanote',
  id = lineId,
  direction = 'forward',
  startIndex = 0,
  legsTotal = countLegsToEnd({ lineId, direction, startIndex }),
  legsDone = 0,
  status = 'paused',
  startedAt,
  getLegSec = () => 600,
}: SampleWalkOptions): Walk {
  let now = Date.parse(startedAt);
  const created = createChallenge(
    id,
    { lineId, direction, startIndex, legsTotal },
    now
  );
  if (status === 'ready') return { challenge: created, records: [] };

  let walk: Walk = { challenge: startNextLeg(created, now), records: [] };
  for (let legIndex = 0; legIndex < legsDone; legIndex += 1) {
    now +=
      Math.round(getLegSec(getLeg(created, legIndex), legIndex)) *
      MS_PER_SECOND;
    walk = appendLegs(walk, {
      legCount: 1,
      arrivalMs: now,
      timeSource: 'timer',
      createId: () => `${id}-${legIndex + 1}`,
    });
  }
  return { ...walk, challenge: applyStatus(walk.challenge, status, now) };
}
