import { err } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { createStoreContext } from '@/core/state/store-context';
import type { Backup } from '@/features/backup/domain/parse-backup';
import type {
  ChallengeRepository,
  RawValues,
} from '@/features/challenges/domain/challenge-repository';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';

import { planRecovery, type RecoveryPlan } from '../domain/recovery-plan';

export interface RecoveryStore {
  /** The plan that awaits the walker's confirmation. */
  readonly plan: RecoveryPlan | null;
  readonly preparePlan: (backup: Backup | null) => Promise<AppResult<void>>;
  readonly discardPlan: () => void;
  readonly replaceHistory: (
    history: WalkHistory
  ) => Promise<AppResult<unknown>>;
  readonly readRawValues: () => Promise<RawValues>;
}

export function createRecoveryStore(
  repository: ChallengeRepository,
  reloadHistory: () => Promise<AppResult<unknown>>
): StoreApi<RecoveryStore> {
  return createStore((set) => ({
    plan: null,

    async preparePlan(backup) {
      const partial = await repository.loadPartial();
      return planRecovery(partial, backup, Date.now()).map((plan) =>
        set({ plan })
      );
    },

    discardPlan: () => set({ plan: null }),

    async replaceHistory(history) {
      const saved = await repository.overwrite(history);
      if (saved.isErr()) {
        const cause = saved.error;
        return err(
          new AppError('recovery_incomplete', cause.message, { cause })
        );
      }
      set({ plan: null });
      return reloadHistory();
    },

    readRawValues: () => repository.readRawValues(),
  }));
}

export const [RecoveryStoreContext, useRecoveryStore] =
  createStoreContext<RecoveryStore>();
