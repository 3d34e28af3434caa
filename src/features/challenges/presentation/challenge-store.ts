import { err } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import type { AppError, AppResult } from '@/core/errors/app-error';
import { createStoreContext } from '@/core/state/store-context';
import { createTaskQueue } from '@/core/state/task-queue';

import type { ChallengeRepository } from '../domain/challenge-repository';
import type { Command, CommandContext } from '../domain/commands/command';
import { createEmptyHistory, type WalkHistory } from '../domain/walk-history';

type LoadState =
  | { readonly status: 'loading' | 'ready' }
  | { readonly status: 'unreadable'; readonly error: AppError };

export interface ChallengeStore {
  readonly loadState: LoadState;
  readonly history: WalkHistory;
  readonly pendingCommandCount: number;
  readonly loadHistory: () => Promise<AppResult<WalkHistory>>;
  /** Runs after earlier commands, and changes `history` only once it is saved. */
  readonly executeCommand: (
    command: Command
  ) => Promise<AppResult<WalkHistory>>;
}

export function createChallengeStore(
  repository: ChallengeRepository,
  createCommandContext: () => CommandContext
): StoreApi<ChallengeStore> {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => {
    async function loadHistory(): Promise<AppResult<WalkHistory>> {
      const result = await repository.load();
      if (result.isOk()) {
        set({ loadState: { status: 'ready' }, history: result.value });
      } else {
        set({ loadState: { status: 'unreadable', error: result.error } });
      }
      return result;
    }

    async function applyCommand(
      command: Command,
      context: CommandContext
    ): Promise<AppResult<WalkHistory>> {
      const { loadState, history } = get();
      if (loadState.status !== 'ready') {
        throw new Error(`cannot run a command while ${loadState.status}`);
      }

      const next = command(history, context);
      if (next.isErr()) return next;
      const saved = await repository.save(history, next.value);
      if (saved.isErr()) return err(saved.error);

      set({ history: next.value });
      return next;
    }

    return {
      loadState: { status: 'loading' },
      history: createEmptyHistory(),
      pendingCommandCount: 0,

      loadHistory: () => enqueueTask(loadHistory),

      async executeCommand(command) {
        const context = createCommandContext();
        set({ pendingCommandCount: get().pendingCommandCount + 1 });
        try {
          return await enqueueTask(() => applyCommand(command, context));
        } finally {
          set({ pendingCommandCount: get().pendingCommandCount - 1 });
        }
      },
    };
  });
}

export const [ChallengeStoreContext, useChallengeStore] =
  createStoreContext<ChallengeStore>();
