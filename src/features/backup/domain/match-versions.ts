import type { Walk } from '@/features/challenges/domain/walk';

export const VERSION_SOURCES = ['local', 'backup'] as const;
export type VersionSource = (typeof VERSION_SOURCES)[number];

/**
 * One challenge in the local history and in a backup. A version has several
 * walks if the recovery of release 1.0 split it, and none if it is absent.
 */
export type Versions = Readonly<Record<VersionSource, readonly Walk[]>>;

function listIdentityKeys({ challenge, records }: Walk): string[] {
  return [`challenge ${challenge.id}`, ...records.map(({ id }) => id)];
}

/** Groups each walk of a backup with the local walks that share one of its ids. */
export function matchVersions(
  localWalks: readonly Walk[],
  backupWalks: readonly Walk[]
): Versions[] {
  const localWalksByKey = new Map(
    localWalks.flatMap((walk) =>
      listIdentityKeys(walk).map((key) => [key, walk] as const)
    )
  );
  const groupsByLocalWalk = new Map<Walk, Versions>();
  const groups = new Set<Versions>();

  for (const backupWalk of backupWalks) {
    const matches = listIdentityKeys(backupWalk).flatMap(
      (key) => localWalksByKey.get(key) ?? []
    );
    const overlaps = [
      ...new Set(matches.flatMap((walk) => groupsByLocalWalk.get(walk) ?? [])),
    ];
    const group = {
      local: [
        ...new Set([...overlaps.flatMap(({ local }) => local), ...matches]),
      ],
      backup: [...overlaps.flatMap(({ backup }) => backup), backupWalk],
    };

    for (const overlap of overlaps) groups.delete(overlap);
    for (const walk of group.local) groupsByLocalWalk.set(walk, group);
    groups.add(group);
  }
  return [...groups];
}
