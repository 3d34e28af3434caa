import { listRecords, type Walk } from '@/features/challenges/domain/walk';

/** Lists each `photoId` of `walks` once. */
export function listPhotoIds(walks: readonly Walk[]): string[] {
  return [
    ...new Set(listRecords(walks).flatMap(({ photoId }) => photoId ?? [])),
  ];
}

function excludeItems<T>(items: readonly T[], excluded: readonly T[]): T[] {
  const excludedSet = new Set(excluded);
  return items.filter((item) => !excludedSet.has(item));
}

/** Lists the ids that `previousWalks` references and `nextWalks` does not. */
export function listRemovedPhotoIds(
  previousWalks: readonly Walk[],
  nextWalks: readonly Walk[]
): string[] {
  // Comparing the changed walks first keeps an arrival from reading every record.
  const candidateIds = excludeItems(
    listPhotoIds(excludeItems(previousWalks, nextWalks)),
    listPhotoIds(excludeItems(nextWalks, previousWalks))
  );
  if (candidateIds.length === 0) return [];
  return excludeItems(candidateIds, listPhotoIds(nextWalks));
}
