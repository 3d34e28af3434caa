import { ok } from 'neverthrow';

import {
  type Challenge,
  hasLegTimer,
  isChallengeInProgress,
  isChallengeOpen,
} from '../challenge';
import { calculateMovingMs, getLegStartMs } from '../leg-timer';
import {
  markChallengePaused,
  markChallengePausedAtZero,
  markChallengeResumed,
  startLegTimer,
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
    return ok({ challenge: startLegTimer(challenge, context.now), records });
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

function confirmMovingTime(challenge: Challenge, now: number): Challenge {
  return { ...challenge, confirmedMovingMs: calculateMovingMs(challenge, now) };
}

/** Keep: confirms the timer's reading, which defers "Still walking?" by 6 hours. */
export function confirmLongLeg(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, { now }) =>
    hasLegTimer(challenge)
      ? ok({ challenge: confirmMovingTime(challenge, now), records })
      : rejectOutdated('confirmLongLeg', challenge)
  );
}

/** "Pause from now": confirms the timer's reading, and pauses. */
export function pauseLongLeg(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, { now }) => {
    if (challenge.status !== 'walking') {
      return rejectOutdated('pauseLongLeg', challenge);
    }
    const confirmed = confirmMovingTime(challenge, now);
    return ok({ challenge: markChallengePaused(confirmed, now), records });
  });
}

/** "I stopped at [station]": pauses with the timer at 0:00. */
export function pauseAtLegStart(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }) => {
    if (!hasLegTimer(challenge)) {
      return rejectOutdated('pauseAtLegStart', challenge);
    }
    const startMs = getLegStartMs(challenge);
    return ok({
      challenge: markChallengePausedAtZero(challenge, startMs),
      records,
    });
  });
}

/** "I'm leaving [station] now": runs the timer from 0:00. */
export function restartLeg(challengeId: string): Command {
  return createWalkCommand(challengeId, ({ challenge, records }, context) => {
    if (!hasLegTimer(challenge)) return rejectOutdated('restartLeg', challenge);
    if (
      challenge.status === 'paused' &&
      context.isLineLocked(challenge.lineId)
    ) {
      return rejectLockedLine(challenge.lineId);
    }
    return ok({ challenge: startLegTimer(challenge, context.now), records });
  });
}
