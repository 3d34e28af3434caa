import { calculateAxisMaxMinutes } from './chart-axis';

it.each([
  ['covers the longest leg', [15, 22], 30],
  ['covers the 5 km/h mark of a fast leg', [1], 20],
  ['leaves out a 9-hour leg among 15-minute ones', [15, 540, 15], 20],
  ['covers a single 9-hour leg', [540], 540],
])('%s', (_name, legMinutes, expectedMax) => {
  const records = legMinutes.map((minutes) => ({
    elapsedSec: minutes * 60,
    distanceKm: 1,
  }));

  expect(calculateAxisMaxMinutes(records)).toBe(expectedMax);
});
