import { buildWalk } from '../../../../tests/support/builders';
import { hasCompletedLine } from './earned-stamps';
import {
  calculateCompletionPercent,
  getLineTotals,
  isLineComplete,
} from './line-totals';
import { countVisitedStations } from './visits';

const firstHalf = buildWalk({
  id: 'first',
  lineId: 'ginza',
  legsDone: 9,
  status: 'abandoned',
  legAgeSec: 90_000,
});
const secondHalf = buildWalk({
  id: 'second',
  lineId: 'ginza',
  startIndex: 9,
  legsDone: 9,
});

it('sums the legs of abandoned and completed challenges', () => {
  expect(getLineTotals([firstHalf, secondHalf], 'ginza')).toMatchObject({
    km: 14.2,
    kcal: 594,
    sec: 10_800,
  });
});

it('counts only completed challenges as runs', () => {
  expect(getLineTotals([firstHalf, secondHalf], 'ginza').completedRuns).toBe(1);
});

it('does not complete the line with a run from mid-line', () => {
  expect(isLineComplete(getLineTotals([secondHalf], 'ginza'))).toBe(false);
});

it('credits the line to the challenge that reached its last station', () => {
  expect(hasCompletedLine([firstHalf, secondHalf], secondHalf)).toBe(true);
});

it('does not credit the line to a later short challenge', () => {
  const later = buildWalk({
    id: 'later',
    lineId: 'ginza',
    startIndex: 17,
    legsDone: 1,
    legAgeSec: -9000,
  });

  expect(hasCompletedLine([firstHalf, secondHalf, later], later)).toBe(false);
});

it('rounds the percentage down', () => {
  expect(
    calculateCompletionPercent(
      getLineTotals([buildWalk({ legsDone: 28 })], 'yamanote')
    )
  ).toBe(96);
});

it('marks the closing segment when the loop is walked in reverse', () => {
  const totals = getLineTotals(
    [buildWalk({ direction: 'reverse', legsDone: 2 })],
    'yamanote'
  );

  expect(totals.walkedSegmentIndices).toEqual(new Set([29, 28]));
});

it('credits the line to a later challenge that covers all of it', () => {
  const later = buildWalk({
    id: 'later',
    lineId: 'ginza',
    legsDone: 18,
    legAgeSec: -90_000,
  });

  expect(hasCompletedLine([firstHalf, secondHalf, later], later)).toBe(true);
});

it('counts the start station of a full loop once', () => {
  expect(countVisitedStations(buildWalk({ legsDone: 30 }).records)).toBe(30);
});
