import { getItem } from '@/core/collections/get-item';
import type { Walk } from '@/features/challenges/domain/walk';
import {
  ensureActiveChallenge,
  type WalkHistory,
} from '@/features/challenges/domain/walk-history';

import {
  areVersionsEqual,
  resolveVersions,
  selectDefaultSource,
} from './compare-versions';
import {
  matchVersions,
  type Versions,
  type VersionSource,
} from './match-versions';
import type { Backup } from './parse-backup';

export interface Conflict extends Versions {
  readonly id: string;
  readonly defaultSource: VersionSource;
}

export interface RestorePlan {
  /** The challenges that only the backup has. */
  readonly additions: readonly Walk[];
  /** The challenges that differ between the local history and the backup. */
  readonly conflicts: readonly Conflict[];
}

/** The version to keep, by `Conflict.id`. An absent one takes its default. */
export type RestoreChoices = ReadonlyMap<string, VersionSource>;

export function planRestore(history: WalkHistory, backup: Backup): RestorePlan {
  const groups = matchVersions(history.walks, backup.walks);

  return {
    additions: groups
      .filter((versions) => versions.local.length === 0)
      .flatMap((versions) => versions.backup),
    conflicts: groups
      .filter(
        (versions) => versions.local.length > 0 && !areVersionsEqual(versions)
      )
      .map((versions) => ({
        ...versions,
        id: getItem(versions.local, 0).challenge.id,
        defaultSource: selectDefaultSource(versions),
      })),
  };
}

export function restoreBackup(
  history: WalkHistory,
  backup: Backup,
  choices: RestoreChoices = new Map()
): WalkHistory {
  const { additions, conflicts } = planRestore(history, backup);
  const replacedWalks = new Set(conflicts.flatMap(({ local }) => local));
  const resolvedWalks = conflicts.flatMap((conflict) =>
    resolveVersions(
      conflict,
      choices.get(conflict.id) ?? conflict.defaultSource
    )
  );

  return ensureActiveChallenge({
    walks: [
      ...history.walks.filter((walk) => !replacedWalks.has(walk)),
      ...resolvedWalks,
      ...additions,
    ],
    activeChallengeId: history.activeChallengeId ?? backup.activeChallengeId,
  });
}
