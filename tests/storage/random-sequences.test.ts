import * as fc from 'fast-check';

import { listLineTotals } from '@/features/challenges/domain/line-totals';
import { sumTotals } from '@/features/challenges/domain/totals';

import { createMemoryStorage, loadHistory } from '../support/memory-storage';
import { runSequence, sequenceArbitrary } from './random-sequences';

async function assertProperty(checkSequence) {
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, (steps) =>
      checkSequence(runSequence(steps))
    ),
    { seed: 20270109, numRuns: 1000 }
  );
}

/** Updates the leg counts of a challenge's confirmed arrivals, oldest first. */
function applyToModel(arrivals, action) {
  const earlier = arrivals.slice(0, -1);
  const outcomes = {
    arrive: [...arrivals, 1],
    furtherAlong: [...arrivals, 2],
    undo: earlier,
    removeLast: arrivals.at(-1) === 2 ? [...earlier, 1] : earlier,
    delete: [],
  };
  return outcomes[action] ?? arrivals;
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

// A failed cleanup is logged.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('neither loses nor doubles a confirmed arrival', () =>
  assertProperty(async (outcomes) => {
    const arrivalsById = {};

    for await (const {
      action,
      challengeId,
      isConfirmed,
      history,
    } of outcomes) {
      if (isConfirmed)
        arrivalsById[challengeId] = applyToModel(
          arrivalsById[challengeId] ?? [],
          action
        );

      const expectedOwners = Object.entries(arrivalsById).flatMap(
        ([id, arrivals]) => Array(sumValues(arrivals)).fill(id)
      );
      const owners = history.walks.flatMap((walk) =>
        walk.records.map((record) => record.challengeId)
      );
      expect(owners.sort()).toEqual(expectedOwners.sort());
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
