import type { Walk } from '@/features/challenges/domain/walk';

/** Gives each record of `recordIds` the `photoId` `photo-<record id>`. */
export function addPhotoIds(
  walks: readonly Walk[],
  recordIds: readonly string[]
): Walk[] {
  const recordIdSet = new Set(recordIds);
  return walks.map((walk) => ({
    ...walk,
    records: walk.records.map((record) =>
      recordIdSet.has(record.id)
        ? { ...record, photoId: `photo-${record.id}` }
        : record
    ),
  }));
}
