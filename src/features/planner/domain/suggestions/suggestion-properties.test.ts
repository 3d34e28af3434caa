import * as fc from 'fast-check';

import {
  countWalkedStops,
  getLineTotals,
  isLineComplete,
  listLineTotals,
} from '@/features/challenges/domain/line-totals';
import { calculatePace } from '@/features/challenges/domain/pace';
import { listRecords } from '@/features/challenges/domain/walk';
import { LINES, TOTAL_STOP_COUNT } from '@/features/rail/domain/line';
import {
  countLegsToEnd,
  DIRECTIONS,
  getStopAfter,
  isValidRoute,
  listLegs,
  listStartStops,
  sumLegKm,
} from '@/features/rail/domain/route';

import { buildSection } from '../../../../../tests/support/build-section';
import { buildWalk } from '../../../../../tests/support/builders';
import { suggestRoutes } from './suggest-routes';

const SEED = 20270109;
const AVAILABLE_SEC_VALUES = [1800, 3600, 7200, 14400];

const starts = LINES.flatMap((line) =>
  DIRECTIONS.flatMap((direction) =>
    listStartStops(line, direction).map(({ index }) => ({
      lineId: line.id,
      direction,
      startIndex: index,
    }))
  )
);

const walksArbitrary = fc.array(
  fc
    .record({
      id: fc.uuid(),
      start: fc.constantFrom(...starts),
      legCount: fc.integer({ min: 0, max: 25 }),
      secPerKm: fc.integer({ min: 500, max: 1300 }),
      status: fc.constantFrom('paused', 'abandoned'),
    })
    .map(({ start, legCount, secPerKm, ...options }) =>
      buildWalk({
        ...start,
        ...options,
        legsDone: Math.min(legCount, countLegsToEnd(start)),
        getLegSec: (leg) => leg.distanceKm * secPerKm,
      })
    ),
  { maxLength: 40, size: 'max' }
);

const queryArbitrary = fc.record({
  availableSec: fc.constantFrom(...AVAILABLE_SEC_VALUES),
  startStationId: fc.option(
    fc.constantFrom(...LINES.flatMap((line) => line.stationIds)),
    { freq: 2 }
  ),
  isEntitled: fc.boolean(),
});

function assertForAllQueries(assertResult) {
  fc.assert(
    fc.property(walksArbitrary, queryArbitrary, (walks, query) => {
      assertResult(suggestRoutes(walks, query), walks, query);
    }),
    { seed: SEED, numRuns: 60 }
  );
}

function assertForAllSuggestions(assertSuggestion) {
  assertForAllQueries((suggestions, walks, query) =>
    suggestions.forEach((suggestion) =>
      assertSuggestion(suggestion, walks, query)
    )
  );
}

const countStamps = (walks) => countWalkedStops(listLineTotals(walks));

it('returns one to three suggestions', () => {
  assertForAllQueries((suggestions) =>
    expect([1, 2, 3]).toContain(suggestions.length)
  );
});

it('returns valid routes', () => {
  assertForAllSuggestions(({ route }) =>
    expect(isValidRoute(route)).toBe(true)
  );
});

it('marks exactly the routes that exceed the time as longer', () => {
  assertForAllSuggestions(({ route, reason }, walks, { availableSec }) => {
    const { secPerKm } = calculatePace(listRecords(walks));
    const durationSec = Math.round(sumLegKm(listLegs(route)) * secPerKm);

    expect(reason === 'longer').toBe(durationSec > availableSec);
  });
});

it('starts at the selected station', () => {
  assertForAllSuggestions(({ route }, _, { startStationId }) =>
    expect([null, getStopAfter(route, 0).station.id]).toContain(startStationId)
  );
});

it('counts the stamps that walking the route earns', () => {
  assertForAllSuggestions(({ route, newStationIds }, walks) => {
    const earnedCount =
      countStamps([...walks, buildSection(route)]) - countStamps(walks);

    expect(newStationIds).toHaveLength(earnedCount);
  });
});

it('sets finishesLine exactly if walking the route completes the line', () => {
  assertForAllSuggestions(({ route, finishesLine }, walks) => {
    const wasComplete = isLineComplete(getLineTotals(walks, route.lineId));
    const isComplete = isLineComplete(
      getLineTotals([...walks, buildSection(route)], route.lineId)
    );

    expect(finishesLine).toBe(isComplete && !wasComplete);
  });
});

it('locks at most the last suggestion', () => {
  assertForAllQueries((suggestions) =>
    expect(suggestions.slice(0, -1).filter(({ isLocked }) => isLocked)).toEqual(
      []
    )
  );
});

it.each(AVAILABLE_SEC_VALUES)(
  'completes all 12 lines by following the first suggestion for %d s',
  (availableSec) => {
    const query = { availableSec, startStationId: null, isEntitled: true };

    fc.assert(
      fc.property(walksArbitrary, (initialWalks) => {
        let walks = initialWalks;
        for (
          let step = 0;
          step < TOTAL_STOP_COUNT && countStamps(walks) < TOTAL_STOP_COUNT;
          step += 1
        ) {
          walks = [
            ...walks,
            buildSection(suggestRoutes(walks, query)[0].route, {
              ageDays: -step,
            }),
          ];
        }

        expect(listLineTotals(walks).filter(isLineComplete)).toHaveLength(12);
      }),
      { seed: SEED, numRuns: 3, examples: [[[]]], endOnFailure: true }
    );
  }
);
