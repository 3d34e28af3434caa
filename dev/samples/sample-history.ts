import { getItem } from '@/core/collections/get-item';
import { MS_PER_DAY, toTimestamp } from '@/core/time/timestamp';
import { isChallengeInProgress } from '@/features/challenges/domain/challenge';
import type { Walk } from '@/features/challenges/domain/walk';
import {
  ensureActiveChallenge,
  type WalkHistory,
} from '@/features/challenges/domain/walk-history';
import { LINES } from '@/features/rail/domain/line';
import {
  countLegsToEnd,
  DIRECTIONS,
  listStartStops,
} from '@/features/rail/domain/route';

import { buildSampleWalk } from './sample-walk';

/** 12,000 legs span ten years. */
const MS_PER_GENERATED_LEG = 0.3 * MS_PER_DAY;

/** With its leg number, a record id is as long as a UUID. */
const GENERATED_ID_LENGTH = 34;

type NotesByRecordId = Readonly<Record<string, string>>;

function addNotes(walk: Walk, notes: NotesByRecordId): Walk {
  const records = walk.records.map((record) => ({
    ...record,
    note: notes[record.id] ?? record.note,
  }));
  return { ...walk, records };
}

export function buildHistory(
  walks: readonly Walk[],
  notes: NotesByRecordId = {}
): WalkHistory {
  const inProgress = walks.find((walk) =>
    isChallengeInProgress(walk.challenge)
  );
  return ensureActiveChallenge({
    walks: walks.map((walk) => addNotes(walk, notes)),
    activeChallengeId: inProgress?.challenge.id ?? null,
  });
}

/** A Park-Miller generator of numbers between 0 and 1. `seed` must be positive. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Generates finished walks with `legCount` legs in all, ending before `endMs`. */
export function generateWalks(
  legCount: number,
  seed: number,
  endMs: number
): Walk[] {
  const getRandom = createRandom(seed);
  const pickItem = <T>(items: readonly T[]): T =>
    getItem(items, Math.floor(getRandom() * items.length));
  const walks: Walk[] = [];

  let remainingCount = legCount;
  while (remainingCount > 0) {
    const line = pickItem(LINES);
    const direction = pickItem(DIRECTIONS);
    const route = {
      lineId: line.id,
      direction,
      startIndex: pickItem(listStartStops(line, direction)).index,
    };
    const legsDone = Math.min(countLegsToEnd(route), remainingCount);

    walks.push(
      buildSampleWalk({
        ...route,
        id: String(walks.length).padStart(GENERATED_ID_LENGTH, '0'),
        legsDone,
        status: 'abandoned',
        startedAt: toTimestamp(
          endMs - MS_PER_DAY - remainingCount * MS_PER_GENERATED_LEG
        ),
        getLegSec: (leg) => leg.distanceKm * (640 + 320 * getRandom()),
      })
    );
    remainingCount -= legsDone;
  }
  return walks;
}
