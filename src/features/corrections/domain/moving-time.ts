import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { formatClockTime } from '@/core/format/dates';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import {
  type Challenge,
  hasLegTimer,
} from '@/features/challenges/domain/challenge';
import {
  type Command,
  createWalkCommand,
  rejectOutdated,
} from '@/features/challenges/domain/commands/command';
import {
  calculateMovingMs,
  getLegStartMs,
  isLegOverdue,
} from '@/features/challenges/domain/leg-timer';
import {
  calculateOverdueSec,
  estimateDurationSec,
} from '@/features/challenges/domain/pace';
import {
  markChallengePaused,
  setLegTimer,
} from '@/features/challenges/domain/transitions';
import type { Walk } from '@/features/challenges/domain/walk';
import { getLeg } from '@/features/rail/domain/route';

import { validateDuration } from './validate-times';

const MIN_SUGGESTION_SEC = 60;

/**
 * Suggests the timer's reading at the challenge's last change, such as Resume.
 * If that is under a minute or overdue, it suggests at most the leg's estimate.
 */
export function suggestMovingSec(challenge: Challenge, now: number): number {
  const readTimerSec = (atMs: number): number =>
    millisecondsToSeconds(calculateMovingMs(challenge, atMs));
  const { distanceKm } = getLeg(challenge, challenge.legsDone);
  const lastChangeSec = readTimerSec(Date.parse(challenge.updatedAt));

  return lastChangeSec >= MIN_SUGGESTION_SEC &&
    lastChangeSec <= calculateOverdueSec(distanceKm)
    ? lastChangeSec
    : Math.min(readTimerSec(now), estimateDurationSec(distanceKm));
}

/** The current leg cannot have started before the last arrival. */
export function validateMovingTime(
  { records }: Walk,
  movingSec: number,
  now: number
): AppResult<void> {
  if (movingSec === 0) return ok();

  return validateDuration(movingSec).andThen(() => {
    const arrivedAt = records.at(-1)?.arrivedAt;
    const startMs = now - movingSec * MS_PER_SECOND;
    if (arrivedAt === undefined || startMs >= Date.parse(arrivedAt))
      return ok();

    const message = `movingSec ${movingSec} exceeds the time since arrivedAt ${arrivedAt}`;
    const detail = formatClockTime(arrivedAt);
    return err(new AppError('duration_exceeds_available', message, { detail }));
  });
}

/**
 * "I took a break": sets the timer, which stays running or paused. An overdue
 * `movingSec` counts as confirmed, so that the question is not repeated.
 */
export function setMovingTime(challengeId: string, movingSec: number): Command {
  return createWalkCommand(challengeId, (walk, { now }) => {
    const { challenge, records } = walk;
    if (!hasLegTimer(challenge))
      return rejectOutdated('setMovingTime', challenge);

    return validateMovingTime(walk, movingSec, now).map(() => {
      const movingMs = movingSec * MS_PER_SECOND;
      const startMs = Math.min(getLegStartMs(challenge), now - movingMs);
      const current =
        challenge.status === 'paused'
          ? markChallengePaused(challenge, now)
          : challenge;
      const timed = setLegTimer(current, { startMs, movingMs }, now);
      const confirmedMovingMs = isLegOverdue(timed, now) ? movingMs : 0;
      return { challenge: { ...timed, confirmedMovingMs }, records };
    });
  });
}
