import { err, ok } from 'neverthrow';

import { AppError, type AppResult } from '@/core/errors/app-error';
import { type DayNumber, getDayStartMs } from '@/core/time/japan-time';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/core/time/timestamp';
import { appendLegs } from '@/features/challenges/domain/append-legs';
import { validateNewRoute } from '@/features/challenges/domain/commands/challenge-commands';
import type {
  Command,
  CommandContext,
} from '@/features/challenges/domain/commands/command';
import { estimateDurationSec } from '@/features/challenges/domain/pace';
import {
  createChallenge,
  markChallengeUpdated,
  startLegTimer,
} from '@/features/challenges/domain/transitions';
import type { Walk } from '@/features/challenges/domain/walk';
import { listLegs, type Route, sumLegKm } from '@/features/rail/domain/route';

import { validateDuration } from './validate-times';

export const DEFAULT_START_OFFSET_MS = 12 * MS_PER_HOUR;

export interface PastWalk {
  readonly route: Route;
  readonly day: DayNumber;
  /** The start, in milliseconds after midnight in Japan, or `null` if unknown. */
  readonly startOffsetMs: number | null;
  /** `null` is the time at 5 km/h. */
  readonly durationSec: number | null;
}

interface Period {
  readonly startMs: number;
  readonly finishMs: number;
}

/** Returns noon, or earlier if the walk would otherwise end after `day` or `now`. */
function getDefaultStartMs(
  day: DayNumber,
  durationMs: number,
  now: number
): number {
  const dayStartMs = getDayStartMs(day);
  const latestFinishMs = Math.min(now, getDayStartMs(day + 1) - MS_PER_SECOND);
  return Math.max(
    dayStartMs,
    Math.min(dayStartMs + DEFAULT_START_OFFSET_MS, latestFinishMs - durationMs)
  );
}

export function planPastWalk(
  pastWalk: PastWalk,
  now: number
): AppResult<Period> {
  const { route, day, startOffsetMs } = pastWalk;
  const durationSec =
    pastWalk.durationSec ?? estimateDurationSec(sumLegKm(listLegs(route)));

  return validateDuration(durationSec).andThen(() => {
    const durationMs = durationSec * MS_PER_SECOND;
    const startMs =
      startOffsetMs === null
        ? getDefaultStartMs(day, durationMs, now)
        : getDayStartMs(day) + startOffsetMs;
    const finishMs = startMs + durationMs;
    if (finishMs <= now) return ok({ startMs, finishMs });

    const message = `finishMs ${finishMs} is after now (${now})`;
    return err(new AppError('walk_in_future', message));
  });
}

function createCompletedWalk(
  route: Route,
  { startMs, finishMs }: Period,
  { now, createId }: CommandContext
): Walk {
  const started = startLegTimer(
    createChallenge(createId(), route, startMs),
    startMs
  );
  const { challenge, records } = appendLegs(
    { challenge: started, records: [] },
    {
      legCount: route.legsTotal,
      arrivalMs: finishMs,
      timeSource: 'estimate',
      createId,
    }
  );
  return {
    challenge: { ...markChallengeUpdated(challenge, now), undoableLegCount: 0 },
    records,
  };
}

/** "I already walked this": appends a completed challenge, and changes no other. */
export function addPastWalk(pastWalk: PastWalk): Command {
  return (history, context) =>
    validateNewRoute(pastWalk.route, context)
      .andThen(() => planPastWalk(pastWalk, context.now))
      .map((period) => createCompletedWalk(pastWalk.route, period, context))
      .map((walk) => ({ ...history, walks: [...history.walks, walk] }));
}
