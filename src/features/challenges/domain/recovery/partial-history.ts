import type { Route } from '@/features/rail/domain/route';

import type { Challenge } from '../challenge';
import type { Attachments, SegmentRecord } from '../segment-record';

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

/** Counts the legs for which storage has any evidence. */
export function countKnownLegs(walk: PartialWalk): number {
  const lastLegIndex = Math.max(
    ...walk.recordsByLegIndex.keys(),
    ...walk.attachmentsByLegIndex.keys()
  );
  return Math.max(lastLegIndex + 1, walk.challenge?.legsDone ?? 0);
}

export function isWalkComplete(walk: PartialWalk): boolean {
  const legCount = countKnownLegs(walk);
  return (
    walk.challenge?.legsDone === legCount &&
    walk.recordsByLegIndex.size === legCount &&
    walk.hasAllAttachments
  );
}
