import { err, ok } from 'neverthrow';

import { AppError } from '@/core/errors/app-error';
import { isValidRoute, type Route } from '@/features/rail/domain/route';

import { isChallengeOpen } from '../challenge';
import { createChallenge, markChallengeAbandoned } from '../transitions';
import { activateChallenge, ensureActiveChallenge } from '../walk-history';
import {
  type Command,
  createWalkCommand,
  rejectLockedLine,
  rejectOutdated,
} from './command';

/** Creates a `ready` challenge and pauses the one that was active. */
export function startChallenge(route: Route): Command {
  return (history, { now, createId, isLineLocked }) => {
    const { lineId, direction, startIndex, legsTotal } = route;
    if (isLineLocked(lineId)) return rejectLockedLine(lineId);

    if (!isValidRoute(route)) {
      const message = `startIndex ${startIndex} with legsTotal ${legsTotal} is out of range for line "${lineId}" (direction ${direction})`;
      return err(new AppError('invalid_input', message));
    }

    const challenge = createChallenge(createId(), route, now);
    const walks = [...history.walks, { challenge, records: [] }];
    return ok(activateChallenge({ ...history, walks }, challenge.id, now));
  };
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
