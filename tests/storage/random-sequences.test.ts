import * as fc from 'fast-check';

import { parseBackup } from '@/features/backup/domain/parse-backup';
import { restoreBackup } from '@/features/backup/domain/restore-backup';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';
import { listLineTotals } from '@/features/challenges/domain/line-totals';
import { sumTotals } from '@/features/challenges/domain/totals';
import { pauseIfInProgress } from '@/features/challenges/domain/walk';
import {
  createEmptyHistory,
  findWalk,
} from '@/features/challenges/domain/walk-history';

import { createMemoryStorage, loadHistory } from '../support/memory-storage';
import { runSequence, sequenceArbitrary } from './random-sequences';

async function assertProperty(checkSequence) {
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, (steps) =>
      checkSequence(runSequence(steps))
    ),
    { seed: 20270109, numRuns: 500 }
  );
}

/** Returns how many legs a confirmed `action` adds to the challenge of `walk`. */
function getLegCountChange(action, walk) {
  const changes = {
    arrive: 1,
    missedArrival: 2,
    pastWalk: 4,
    undo: -walk?.challenge.undoableLegCount,
    removeLast: -1,
    delete: -walk?.records.length,
  };
  return changes[action] ?? 0;
}

function listRecordIds(history) {
  return history.walks.flatMap((walk) => walk.records.map(({ id }) => id));
}

function areArrivalsOrdered({ records }) {
  return records
    .slice(1)
    .every((record, index) => records[index].arrivedAt <= record.arrivedAt);
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

// A failed cleanup is logged.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('changes the leg count only by a confirmed arrival or removal', () =>
  assertProperty(async (outcomes) => {
    for await (const outcome of outcomes) {
      const { action, challengeId, isConfirmed, previousHistory, history } =
        outcome;
      if (isConfirmed && ['restore', 'erase'].includes(action)) continue;
      const walk = findWalk(previousHistory, challengeId);

      expect(listRecordIds(history)).toHaveLength(
        listRecordIds(previousHistory).length +
          (isConfirmed ? getLegCountChange(action, walk) : 0)
      );
    }
  }));

it('removes no record in a restore or a recovery', () =>
  assertProperty(async (outcomes) => {
    for await (const { action, previousHistory, history } of outcomes) {
      if (!['restore', 'recover'].includes(action)) continue;

      expect(listRecordIds(history)).toEqual(
        expect.arrayContaining(listRecordIds(previousHistory))
      );
    }
  }));

it('puts no ordered arrivals out of order in a correction', () =>
  assertProperty(async (outcomes) => {
    for await (const { action, previousHistory, history } of outcomes) {
      if (['arrive', 'restore', 'recover'].includes(action)) continue;
      const previouslyOrdered = history.walks.filter(({ challenge }) =>
        areArrivalsOrdered(
          findWalk(previousHistory, challenge.id) ?? { records: [] }
        )
      );

      expect(
        previouslyOrdered.filter((walk) => !areArrivalsOrdered(walk))
      ).toEqual([]);
    }
  }));

it('advances updatedAt of every challenge that changes', () =>
  assertProperty(async (outcomes) => {
    for await (const { previousHistory, history } of outcomes) {
      for (const previous of previousHistory.walks) {
        const walk = findWalk(history, previous.challenge.id) ?? previous;
        if (walk.challenge.updatedAt > previous.challenge.updatedAt) continue;

        expect(walk).toEqual(previous);
      }
    }
  }));

it('never duplicates a record id', () =>
  assertProperty(async (outcomes) => {
    for await (const { history } of outcomes) {
      const ids = listRecordIds(history);

      expect(new Set(ids).size).toBe(ids.length);
    }
  }));

it('restores every export to an equal history, with its timer paused', () =>
  assertProperty(async (outcomes) => {
    for await (const { history, now } of outcomes) {
      const backup = parseBackup(serializeBackup(history, now))._unsafeUnwrap();

      expect(restoreBackup(createEmptyHistory(), backup)).toEqual({
        ...history,
        walks: history.walks.map((walk) => pauseIfInProgress(walk, now)),
      });
    }
  }));

it('has at most one challenge ready or walking', () =>
  assertProperty(async (outcomes) => {
    for await (const { history } of outcomes) {
      const inProgress = history.walks.filter(({ challenge }) =>
        ['ready', 'walking'].includes(challenge.status)
      );

      expect(inProgress.length).toBeLessThanOrEqual(1);
    }
  }));

it('has totals equal to the sum of the legs', () =>
  assertProperty(async (outcomes) => {
    for await (const { history } of outcomes) {
      const records = history.walks.flatMap((walk) => walk.records);

      expect(sumTotals(listLineTotals(history.walks))).toEqual({
        km: expect.closeTo(
          sumValues(records.map((record) => record.distanceKm))
        ),
        kcal: sumValues(records.map((record) => record.kcal)),
        sec: sumValues(records.map((record) => record.elapsedSec)),
      });
    }
  }));

it('always loads what the screen last showed', () =>
  assertProperty(async (outcomes) => {
    for await (const { displayedHistory, storedValues } of outcomes) {
      expect(await loadHistory(createMemoryStorage(storedValues))).toEqual(
        displayedHistory
      );
    }
  }));
