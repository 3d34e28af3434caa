import type { AppResult } from '@/core/errors/app-error';

import type { Challenge } from './challenge';
import type { SegmentRecord } from './segment-record';
import type { WalkHistory } from './walk-history';

/** A challenge's records by leg index, with `null` for an unreadable one. */
export type PartialRecords = readonly (SegmentRecord | null)[];

/** The valid items of stored data that failed to load. They may disagree. */
export interface PartialHistory extends Pick<
  WalkHistory,
  'notes' | 'areNotesUnreadable'
> {
  readonly challenges: readonly Challenge[];
  readonly hasUnreadableChallenges: boolean;
  readonly recordsByChallengeId: ReadonlyMap<string, PartialRecords>;
}

export interface RawValues {
  /** Each key's stored text, or `null` if the key is absent. */
  readonly values: Readonly<Record<string, string | null>>;
  /** False if a read was rejected, and `values` lacks that key. */
  readonly isComplete: boolean;
}

export interface ChallengeRepository {
  /** @returns `data_unreadable` or `data_too_new`, and then writes nothing. */
  load(): Promise<AppResult<WalkHistory>>;

  /**
   * Stores `next`. After a rejection or a kill at any point, `load` returns
   * either `previous` or `next`.
   *
   * @returns `save_failed` or `storage_full` if `previous` is still stored.
   */
  save(previous: WalkHistory, next: WalkHistory): Promise<AppResult<void>>;

  /** Reads whatever is still valid after `load` failed. Writes nothing. */
  loadPartial(): Promise<PartialHistory>;

  readRawValues(): Promise<RawValues>;

  /** Replaces unreadable stored data. A failure can leave it partly replaced. */
  overwrite(history: WalkHistory): Promise<AppResult<void>>;
}
