import { err } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import type { AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import { createStoreContext } from '@/core/state/store-context';
import { createTaskQueue } from '@/core/state/task-queue';
import type { Settings } from '@/features/stored-settings/domain/settings';

import type {
  ChallengeRepository,
  UnreadableData,
} from '../domain/challenge-repository';
import type { Command, CommandContext } from '../domain/commands/command';
import { createEmptyHistory, type WalkHistory } from '../domain/walk-history';

type LoadState =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly restoredSnapshotAt: string | null }
  | { readonly status: 'unreadable'; readonly data: UnreadableData };

const READY: LoadState = { status: 'ready', restoredSnapshotAt: null };

/** Each action runs after earlier ones, and changes `history` only once it is saved. */
export interface ChallengeStore {
  readonly loadState: LoadState;
  readonly history: WalkHistory;
  readonly pendingCommandCount: number;
  readonly createCommandContext: () => CommandContext;
  readonly loadHistory: () => Promise<LoadState>;
  readonly executeCommand: (
    command: Command
  ) => Promise<AppResult<WalkHistory>>;
  readonly replaceUnreadableData: (
    history: WalkHistory
  ) => Promise<AppResult<void>>;
  /** Erases the records, and then every photo and cached file. */
  readonly eraseHistory: () => Promise<AppResult<void>>;
  /** Does nothing until a history has loaded, and only logs a failure. */
  readonly saveSnapshot: (settings: Settings) => Promise<void>;
  readonly dismissRestoredSnapshot: () => void;
  readonly readDamagedText: () => Promise<string | null>;
}

export function createChallengeStore(
  repository: ChallengeRepository,
  createCommandContext: () => CommandContext,
  eraseFiles: () => Promise<AppResult<void>>
): StoreApi<ChallengeStore> {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => {
    async function loadHistory(): Promise<LoadState> {
      const outcome = await repository.load();
      if (outcome.status === 'ready') {
        const { history, ...loadState } = outcome;
        set({ loadState, history });
      } else {
        set({ loadState: outcome });
      }
      return get().loadState;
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
      const saveResult = await repository.save(next.value);
      if (saveResult.isErr()) return err(saveResult.error);

      set({ history: next.value });
      return next;
    }

    return {
      loadState: { status: 'loading' },
      history: createEmptyHistory(),
      pendingCommandCount: 0,
      createCommandContext,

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

      replaceUnreadableData: (history) =>
        enqueueTask(async () => {
          const result = await repository.save(history);
          return result.map(() => set({ loadState: READY, history }));
        }),

      eraseHistory: () =>
        enqueueTask(async () => {
          const result = await repository.erase();
          if (result.isErr()) return result;

          set({ loadState: READY, history: createEmptyHistory() });
          return eraseFiles();
        }),

      saveSnapshot: (settings) =>
        enqueueTask(async () => {
          if (get().loadState.status !== 'ready') return;
          (await repository.saveSnapshot(settings)).orTee(logError);
        }),

      dismissRestoredSnapshot: () => set({ loadState: READY }),
      readDamagedText: () => repository.readDamagedText(),
    };
  });
}

export const [ChallengeStoreContext, useChallengeStore] =
  createStoreContext<ChallengeStore>();
