import { getItem } from '@/core/collections/get-item';
import { MS_PER_SECOND, toTimestamp } from '@/core/time/timestamp';
import { STANDARD_SEC_PER_KM } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';

import type { Challenge } from '../challenge';
import type { CommandContext } from '../commands/command';
import {
  createRecord,
  fillAttachments,
  type SegmentRecord,
} from '../segment-record';
import {
  createChallenge,
  markChallengeAbandoned,
  markChallengePaused,
  markChallengeUpdated,
  setLegsDone,
  startNextLeg,
} from '../transitions';
import type { Walk } from '../walk';
import { countKnownLegs, type PartialWalk } from './partial-history';

export type RecoveryContext = Pick<CommandContext, 'now' | 'createId'>;

/** Estimates a leg that ends at `arrivedAt`, and starts after the legs before it. */
function estimateRecord(
  walk: PartialWalk,
  legIndex: number,
  arrivedAt: string,
  id: string
): SegmentRecord {
  const leg = getLeg(walk.route, legIndex);
  const earlierArrivalsMs = [...walk.recordsByLegIndex]
    .filter(([index]) => index < legIndex)
    .map(([, record]) => Date.parse(record.arrivedAt));
  const estimateMs = leg.distanceKm * STANDARD_SEC_PER_KM * MS_PER_SECOND;
  const arrivalMs = Date.parse(arrivedAt);
  const startMs = Math.max(
    Math.round(arrivalMs - estimateMs),
    ...earlierArrivalsMs
  );

  const record = createRecord({ id, challengeId: walk.id }, leg, {
    startedAt: toTimestamp(startMs),
    arrivedAt,
    elapsedSec: Math.max(1, Math.round((arrivalMs - startMs) / MS_PER_SECOND)),
    timeSource: 'recovery',
  });
  return fillAttachments(record, walk.attachmentsByLegIndex.get(legIndex));
}

/** Works backward, so that a missing leg ends where the next one starts. */
function recoverRecords(
  walk: PartialWalk,
  { now, createId }: RecoveryContext
): SegmentRecord[] {
  const { challenge, recordsByLegIndex } = walk;
  const lastArrivalAt =
    challenge?.completedAt ??
    challenge?.arrivalRecordedAt ??
    challenge?.segmentStartedAt ??
    toTimestamp(now);

  const records: SegmentRecord[] = [];
  for (let legIndex = countKnownLegs(walk) - 1; legIndex >= 0; legIndex -= 1) {
    const arrivedAt = records[0]?.startedAt ?? lastArrivalAt;
    records.unshift(
      recordsByLegIndex.get(legIndex) ??
        estimateRecord(walk, legIndex, arrivedAt, createId())
    );
  }
  return records;
}

/** Builds the challenge of non-empty `records`: completed, or paused at the last. */
function rebuildChallenge(
  walk: PartialWalk,
  records: readonly SegmentRecord[]
): Challenge {
  const startMs = Date.parse(getItem(records, 0).startedAt);
  const arrivalMs = Date.parse(getItem(records, records.length - 1).arrivedAt);
  const base = {
    ...(walk.challenge ?? createChallenge(walk.id, walk.route, startMs)),
    legsTotal: Math.max(walk.route.legsTotal, records.length),
    completedAt: null,
    undoableLegCount: 0,
  };

  const challenge = startNextLeg(setLegsDone(base, records.length), arrivalMs);
  if (challenge.status === 'completed') return challenge;
  return base.status === 'abandoned'
    ? markChallengeAbandoned(challenge)
    : markChallengePaused(challenge, arrivalMs);
}

/**
 * Keeps every record, estimates each missing one, and rebuilds a challenge that
 * is missing or does not match them.
 *
 * @returns `null` if neither a challenge nor a leg is left.
 */
export function recoverWalk(
  walk: PartialWalk,
  context: RecoveryContext
): Walk | null {
  const records = recoverRecords(walk, context);
  if (walk.challenge?.legsDone === records.length) {
    return { challenge: walk.challenge, records };
  }
  if (records.length === 0) return null;
  const challenge = rebuildChallenge(walk, records);
  return { challenge: markChallengeUpdated(challenge, context.now), records };
}
