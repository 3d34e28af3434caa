import type { Route } from '@/features/rail/domain/route';

import type { Challenge } from '../challenge';
import type { Attachments, SegmentRecord } from '../segment-record';
import { createHistory, type WalkHistory } from '../walk-history';

/** The valid stored parts of one walk. */
export interface PartialWalk {
  readonly id: string;
  readonly route: Route;
  /** `null` if the stored challenge is missing or contradicts itself. */
  readonly challenge: Challenge | null;
  /** Each record includes its attachments. */
  readonly recordsByLegIndex: ReadonlyMap<number, SegmentRecord>;
  readonly attachmentsByLegIndex: ReadonlyMap<number, Attachments>;
  /** False if a note or photo is missing, or may be. */
  readonly hasAllAttachments: boolean;
}

/** The valid parts of the stored history. */
export interface PartialHistory {
  readonly walks: readonly PartialWalk[];
  readonly activeChallengeId: string | null;
  /** False if a challenge may be missing from `walks`. */
  readonly hasAllChallenges: boolean;
}

function getLastLegIndex(walk: PartialWalk): number {
  return Math.max(
    -1,
    ...walk.recordsByLegIndex.keys(),
    ...walk.attachmentsByLegIndex.keys()
  );
}

/** Counts the challenge's legs and the records that follow them without a gap. */
export function countKnownLegs(walk: PartialWalk): number {
  let legCount = walk.challenge?.legsDone ?? getLastLegIndex(walk) + 1;
  while (walk.recordsByLegIndex.has(legCount)) legCount += 1;
  return legCount;
}

export function isWalkComplete(walk: PartialWalk): boolean {
  return (
    walk.recordsByLegIndex.size === walk.challenge?.legsDone &&
    getLastLegIndex(walk) < walk.challenge.legsDone &&
    walk.hasAllAttachments
  );
}

/** Every walk of `partial` must be complete. */
export function buildCompleteHistory(
  partial: PartialHistory,
  now: number
): WalkHistory {
  const walks = partial.walks.flatMap(({ challenge, recordsByLegIndex }) => {
    const records = Array.from(
      { length: recordsByLegIndex.size },
      (_, legIndex) => recordsByLegIndex.get(legIndex)
    ).filter((record) => record !== undefined);
    return challenge ? { challenge, records } : [];
  });
  return createHistory(walks, partial.activeChallengeId, now);
}
