import { router } from 'expo-router';

import { useReportResult } from '@/core/toast/use-report-result';

import type { Command } from '../domain/commands/command';
import type { WalkHistory } from '../domain/walk-history';
import { useChallengeStore } from './challenge-store';

/**
 * The returned function resolves to the saved history, or to `null` after it has
 * handled the failure: a locked line opens Unlock, a repeated tap is ignored,
 * and any other error is shown.
 */
export function useRunCommand(): (
  command: Command
) => Promise<WalkHistory | null> {
  const executeCommand = useChallengeStore((state) => state.executeCommand);
  const reportResult = useReportResult();

  return async (command) => {
    const result = await executeCommand(command);
    const errorCode = result.isErr() ? result.error.code : null;

    if (errorCode === 'line_locked') router.navigate('/unlock');
    else if (errorCode !== 'command_outdated') reportResult(result);
    return result.unwrapOr(null);
  };
}
