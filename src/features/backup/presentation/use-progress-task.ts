import { useEffect, useRef, useState } from 'react';

import { AppError } from '@/core/errors/app-error';

import type { Progress, ReportProgress } from '../domain/progress';

export interface ProgressTask {
  /** `null` unless a task is running. */
  readonly progress: Progress | null;
  readonly isCancelling: boolean;
  readonly runTask: <T>(
    task: (reportProgress: ReportProgress, signal: AbortSignal) => Promise<T>
  ) => Promise<T>;
  /** Stops the task at its next report. Unmounting does the same. */
  readonly cancelTask: () => void;
}

/** File reads and writes are synchronous, so rendering and taps need this gap. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    isCancelling,

    async runTask(task) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setIsCancelling(false);
      setProgress({ doneCount: 0, totalCount: 0 });

      async function reportProgress(nextProgress: Progress): Promise<void> {
        if (!signal.aborted) setProgress(nextProgress);
        await yieldToEventLoop();
        if (signal.aborted)
          throw new AppError('backup_cancelled', 'signal is aborted');
      }

      return task(reportProgress, signal).finally(() => setProgress(null));
    },

    cancelTask() {
      controllerRef.current?.abort();
      setIsCancelling(true);
    },
  };
}
