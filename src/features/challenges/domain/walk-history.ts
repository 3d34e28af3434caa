import { sumBy } from '@/core/collections/sum-by';
import { compareTimestamps } from '@/core/time/timestamp';

import {
  isBeforeFirstLeg,
  isChallengeInProgress,
  isChallengeOpen,
} from './challenge';
import { markChallengePaused, markChallengeUpdated } from './transitions';
import { type Walk } from './walk';

/** Everything that the walker has recorded. */
export interface WalkHistory {
  readonly walks: readonly Walk[];
  readonly activeChallengeId: string | null;
}

export function createEmptyHistory(): WalkHistory {
  return {
    walks: [],
    activeChallengeId: null,
  };
}

export function findWalk(
  history: WalkHistory,
  challengeId: string | null | undefined
): Walk | undefined {
  return history.walks.find((walk) => walk.challenge.id === challengeId);
}

export function findActiveWalk(history: WalkHistory): Walk | undefined {
  return findWalk(history, history.activeChallengeId);
}

export function countRecords(history: WalkHistory): number {
  return sumBy(history.walks, (walk) => walk.records.length);
}

export function replaceWalk(history: WalkHistory, walk: Walk): WalkHistory {
  const walks = history.walks.map((current) =>
    current.challenge.id === walk.challenge.id ? walk : current
  );
  return { ...history, walks };
}

/** Makes `challengeId` active and pauses any other challenge in progress. */
export function activateChallenge(
  history: WalkHistory,
  challengeId: string,
  now: number
): WalkHistory {
  const walks = history.walks.map((walk) => {
    const { challenge } = walk;
    if (challenge.id === challengeId || !isChallengeInProgress(challenge))
      return walk;
    return {
      ...walk,
      challenge: markChallengeUpdated(markChallengePaused(challenge, now), now),
    };
  });
  return { ...history, walks, activeChallengeId: challengeId };
}

/**
 * If no open challenge is active, activates the most recently paused one. A
 * challenge that has begun takes precedence over one that has not.
 */
export function ensureActiveChallenge(history: WalkHistory): WalkHistory {
  const activeWalk = findActiveWalk(history);
  if (activeWalk && isChallengeOpen(activeWalk.challenge)) return history;

  const lastPaused = history.walks
    .map((walk) => walk.challenge)
    .filter(isChallengeOpen)
    .sort(
      (a, b) =>
        Number(isBeforeFirstLeg(b)) - Number(isBeforeFirstLeg(a)) ||
        compareTimestamps(a.pausedAt ?? '', b.pausedAt ?? '')
    )
    .at(-1);
  return { ...history, activeChallengeId: lastPaused?.id ?? null };
}

/** Creates a history in which only the active challenge is in progress. */
export function createHistory(
  walks: readonly Walk[],
  activeChallengeId: string | null,
  now: number
): WalkHistory {
  const history = { walks, activeChallengeId };
  const inProgressIds = walks
    .filter((walk) => isChallengeInProgress(walk.challenge))
    .map((walk) => walk.challenge.id);
  const inProgressId =
    inProgressIds.find((id) => id === activeChallengeId) ??
    inProgressIds.at(-1);

  return inProgressId === undefined
    ? ensureActiveChallenge(history)
    : activateChallenge(history, inProgressId, now);
}
