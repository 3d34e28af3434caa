import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { isValidRoute, type Route } from '@/features/rail/domain/route';

import { isChallengeOpen, isReplacedByRoute } from '../challenge';
import {
  createChallenge,
  markChallengeAbandoned,
  markChallengeFinished,
} from '../transitions';
import { activateChallenge, ensureActiveChallenge } from '../walk-history';
import {
  type Command,
  type CommandContext,
  createWalkCommand,
  rejectLockedLine,
  rejectOutdated,
} from './command';

export interface StartOptions {
  readonly isOneStationAtATime?: boolean;
}

/** Rejects a `route` that is out of range or on a locked line. */
export function validateNewRoute(
  route: Route,
  { isLineLocked }: CommandContext
): AppResult<void> {
  const { lineId, direction, startIndex, legsTotal } = route;
  if (isLineLocked(lineId)) return rejectLockedLine(lineId);
  if (isValidRoute(route)) return ok();

  const message = `startIndex ${startIndex} with legsTotal ${legsTotal} is out of range for line "${lineId}" (direction ${direction})`;
  return err(new AppError('invalid_input', message));
}

/**
 * Creates a `ready` challenge and pauses the one that was active. It replaces a
 * challenge on the same line that never began.
 */
export function startChallenge(
  route: Route,
  { isOneStationAtATime = false }: StartOptions = {}
): Command {
  return (history, context) =>
    validateNewRoute(route, context).map(() => {
      const { now, createId } = context;
      const challenge = {
        ...createChallenge(createId(), route, now),
        isOneStationAtATime,
      };
      const walks = [
        ...history.walks.filter(
          (walk) => !isReplacedByRoute(walk.challenge, route)
        ),
        { challenge, records: [] },
      ];
      return activateChallenge({ ...history, walks }, challenge.id, now);
    });
}

export function setOneStationAtATime(
  challengeId: string,
  isOneStationAtATime: boolean
): Command {
  return createWalkCommand(challengeId, ({ challenge, records }) =>
    isChallengeOpen(challenge)
      ? ok({ challenge: { ...challenge, isOneStationAtATime }, records })
      : rejectOutdated('setOneStationAtATime', challenge)
  );
}

/** "Finish here": completes an open challenge at the last station reached. */
export function finishChallenge(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }) => {
    const lastRecord = records.at(-1);
    if (!isChallengeOpen(challenge) || !lastRecord) {
      return rejectOutdated('finishChallenge', challenge);
    }
    const arrivalMs = Date.parse(lastRecord.arrivedAt);
    return ok({
      challenge: markChallengeFinished(challenge, arrivalMs),
      records,
    });
  });
}

export function abandonChallenge(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }) =>
    isChallengeOpen(challenge)
      ? ok({ challenge: markChallengeAbandoned(challenge), records })
      : rejectOutdated('abandonChallenge', challenge)
  );
}

export function deleteChallenge(challengeId: string): Command {
  return (history) => {
    const walks = history.walks.filter(
      (walk) => walk.challenge.id !== challengeId
    );
    return ok(ensureActiveChallenge({ ...history, walks }));
  };
}
