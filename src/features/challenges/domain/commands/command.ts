import { err } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import type { LineId } from '@/features/rail/domain/line-definition';

import { type Challenge, isChallengeInProgress } from '../challenge';
import type { Walk } from '../walk';
import {
  activateChallenge,
  ensureActiveChallenge,
  findWalk,
  removeOrphanNotes,
  replaceWalk,
  type WalkHistory,
} from '../walk-history';

export interface CommandContext {
  /** The time of the tap, in epoch milliseconds. */
  readonly now: number;
  readonly createId: () => string;
  readonly isLineLocked: (lineId: LineId) => boolean;
}

/** A use case: a pure function from the current history to the next. */
export type Command = (
  history: WalkHistory,
  context: CommandContext
) => AppResult<WalkHistory>;

export function rejectLockedLine(lineId: LineId): AppResult<never> {
  return err(new AppError('line_locked', `line "${lineId}" is locked`));
}

/** Rejects a command that no longer applies, such as a repeated tap. */
export function rejectOutdated(
  commandName: string,
  { id, status, legsDone }: Challenge
): AppResult<never> {
  const message = `${commandName} does not apply to challenge "${id}" (status ${status}, legsDone ${legsDone})`;
  return err(new AppError('command_outdated', message));
}

/**
 * Creates a command that changes one walk and then restores the history's
 * invariants: one active challenge, and no note without a leg.
 */
export function createWalkCommand(
  challengeId: string,
  updateWalk: (walk: Walk, context: CommandContext) => AppResult<Walk>
): Command {
  return (history, context) => {
    const walk = findWalk(history, challengeId);
    if (!walk) {
      const message = `challenge "${challengeId}" does not exist`;
      return err(new AppError('command_outdated', message));
    }

    return updateWalk(walk, context).map((nextWalk) => {
      const updated = replaceWalk(history, nextWalk);
      const activated = isChallengeInProgress(nextWalk.challenge)
        ? activateChallenge(updated, challengeId, context.now)
        : ensureActiveChallenge(updated);
      const hasRemovedLegs = nextWalk.records.length < walk.records.length;
      return hasRemovedLegs ? removeOrphanNotes(activated) : activated;
    });
  };
}
