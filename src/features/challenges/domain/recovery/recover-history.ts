import { fillAttachments } from '../segment-record';
import type { Walk } from '../walk';
import { createHistory, type WalkHistory } from '../walk-history';
import {
  countKnownLegs,
  type PartialHistory,
  type PartialWalk,
} from './partial-history';
import { recoverWalk, type RecoveryContext } from './recover-walk';

function isNewerThanSnapshot(stored: PartialWalk, snapshot: Walk): boolean {
  return stored.challenge
    ? stored.challenge.updatedAt > snapshot.challenge.updatedAt
    : countKnownLegs(stored) >= snapshot.records.length;
}

/** Takes each part that `stored` has lost from the older `snapshot`. */
function fillFromSnapshot(stored: PartialWalk, snapshot: Walk): PartialWalk {
  const recordsByLegIndex = new Map(stored.recordsByLegIndex);

  snapshot.records
    .slice(0, countKnownLegs(stored))
    .forEach((snapshotRecord, legIndex) => {
      const record = recordsByLegIndex.get(legIndex) ?? {
        ...snapshotRecord,
        note: null,
        photoId: null,
        ...stored.attachmentsByLegIndex.get(legIndex),
      };
      recordsByLegIndex.set(
        legIndex,
        stored.hasAllAttachments
          ? record
          : fillAttachments(record, snapshotRecord)
      );
    });
  const challenge = stored.challenge ?? snapshot.challenge;
  return { ...stored, challenge, recordsByLegIndex };
}

/**
 * Builds a valid history from the stored parts. The snapshot can be a change
 * behind, so a walk that is newer in storage wins. No walk of either is dropped.
 */
export function recoverHistory(
  partial: PartialHistory,
  snapshot: WalkHistory | null,
  context: RecoveryContext
): WalkHistory {
  const walksById = new Map(
    snapshot?.walks.map((walk) => [walk.challenge.id, walk])
  );

  for (const stored of partial.walks) {
    const snapshotWalk = walksById.get(stored.id);
    if (snapshotWalk && !isNewerThanSnapshot(stored, snapshotWalk)) continue;

    const walk = recoverWalk(
      snapshotWalk ? fillFromSnapshot(stored, snapshotWalk) : stored,
      context
    );
    if (walk) walksById.set(stored.id, walk);
  }

  const activeChallengeId =
    partial.activeChallengeId ?? snapshot?.activeChallengeId ?? null;
  return createHistory([...walksById.values()], activeChallengeId, context.now);
}
