import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import type { LineId } from '@/features/rail/domain/line-definition';

import { type Challenge, isChallengeInProgress } from '../challenge';
import type { Attachments, LegTimes, SegmentRecord } from '../segment-record';
import { markChallengeUpdated } from '../transitions';
import type { Walk } from '../walk';
import {
  activateChallenge,
  ensureActiveChallenge,
  findWalk,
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
 * Creates a command that changes one walk, advances its `updatedAt`, and leaves
 * one challenge active.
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

    return updateWalk(walk, context).map(({ challenge, records }) => {
      const nextHistory = replaceWalk(history, {
        challenge: markChallengeUpdated(challenge, context.now),
        records,
      });
      return isChallengeInProgress(challenge)
        ? activateChallenge(nextHistory, challengeId, context.now)
        : ensureActiveChallenge(nextHistory);
    });
  };
}

/** Creates a command that sets `changes` on the stored version of `record`. */
export function createRecordCommand(
  record: Pick<SegmentRecord, 'id' | 'challengeId'>,
  changes: Partial<LegTimes & Attachments>
): Command {
  return createWalkCommand(record.challengeId, ({ challenge, records }) => {
    if (!records.some(({ id }) => id === record.id)) {
      return rejectOutdated(`a change of record "${record.id}"`, challenge);
    }
    return ok({
      challenge,
      records: records.map((current) =>
        current.id === record.id ? { ...current, ...changes } : current
      ),
    });
  });
}
