import { ok } from 'neverthrow';

import { isChallengeInProgress, isChallengeOpen } from '../challenge';
import { calculateMovingMs } from '../leg-timer';
import {
  markChallengePaused,
  markChallengePausedAtZero,
  markChallengeResumed,
  startNextLeg,
} from '../transitions';
import {
  type Command,
  createWalkCommand,
  rejectLockedLine,
  rejectOutdated,
} from './command';

export function startFirstLeg(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, context) => {
    if (challenge.status !== 'ready') {
      return rejectOutdated('startFirstLeg', challenge);
    }
    if (context.isLineLocked(challenge.lineId)) {
      return rejectLockedLine(challenge.lineId);
    }
    return ok({ challenge: startNextLeg(challenge, context.now), records });
  });
}

export function pauseChallenge(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, { now }) =>
    isChallengeInProgress(challenge)
      ? ok({ challenge: markChallengePaused(challenge, now), records })
      : rejectOutdated('pauseChallenge', challenge)
  );
}

/** Makes an open challenge active, and restarts its timer if it is paused. */
export function resumeChallenge(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, context) => {
    if (!isChallengeOpen(challenge)) {
      return rejectOutdated('resumeChallenge', challenge);
    }
    if (context.isLineLocked(challenge.lineId)) {
      return rejectLockedLine(challenge.lineId);
    }
    return ok({
      challenge: markChallengeResumed(challenge, context.now),
      records,
    });
  });
}

/** Answers "Still walking?" with Keep. */
export function confirmLongLeg(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, { now }) =>
    challenge.status === 'walking'
      ? ok({
          challenge: {
            ...challenge,
            confirmedMovingMs: calculateMovingMs(challenge, now),
          },
          records,
        })
      : rejectOutdated('confirmLongLeg', challenge)
  );
}

/** Answers "Still walking?" with "I stopped at [station]". */
export function pauseAtLegStart(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, { now }) =>
    challenge.status === 'walking'
      ? ok({ challenge: markChallengePausedAtZero(challenge, now), records })
      : rejectOutdated('pauseAtLegStart', challenge)
  );
}
