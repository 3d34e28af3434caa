import type { AppResult } from '@/core/errors/app-error';
import type { Settings } from '@/features/stored-settings/domain/settings';

import type { PartialHistory } from './recovery/partial-history';
import type { WalkHistory } from './walk-history';

export interface Snapshot {
  readonly savedAt: string;
  readonly history: WalkHistory;
}

/** Stored data that cannot be opened without the walker's choice. */
export interface UnreadableData {
  readonly cause: 'invalid' | 'readRejected' | 'tooNew';
  readonly partial: PartialHistory;
  readonly snapshot: Snapshot | null;
  /** The text of each key that could be read, as JSON. */
  readonly storedText: string;
}

export type LoadOutcome =
  | {
      readonly status: 'ready';
      readonly history: WalkHistory;
      /** The time of the snapshot that this load restored, if any. */
      readonly restoredSnapshotAt: string | null;
    }
  | { readonly status: 'unreadable'; readonly data: UnreadableData };

export interface ChallengeRepository {
  /** Restores the snapshot if storage is invalid or empty. */
  load(): Promise<LoadOutcome>;

  /**
   * Replaces the stored history, or the unreadable data. After a rejection or a
   * kill at any write, the next load sees either the old state or `history`.
   *
   * @returns `save_failed` or `storage_full` if the old state is still stored.
   */
  save(history: WalkHistory): Promise<AppResult<void>>;

  /** Deletes every copy of the records, and then stores an empty history. */
  erase(): Promise<AppResult<void>>;

  /**
   * Copies the last loaded or saved history, and `settings`, to the snapshot, and
   * purges the rows that `save` removed. Never call it while data is unreadable.
   */
  saveSnapshot(settings: Settings): Promise<AppResult<void>>;

  /** @returns the unreadable text that recoveries replaced, or `null`. */
  readDamagedText(): Promise<string | null>;
}
