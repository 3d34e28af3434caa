import {
  calculateAxisMaxMinutes,
  getElapsedMinutes,
  listLabelledIndices,
  listLongestOutliers,
} from './chart-axis';

function buildRecords(legMinutes) {
  return legMinutes.map((minutes) => ({
    elapsedSec: minutes * 60,
    distanceKm: 1,
  }));
}

describe('calculateAxisMaxMinutes', () => {
  it.each([
    ['covers the longest leg', [15, 22], 30],
    ['covers the 5 km/h mark of a fast leg', [1], 20],
    ['excludes a 9-hour leg among 15-minute legs', [15, 540, 15], 20],
    ['covers a single 9-hour leg', [540], 540],
  ])('%s', (_name, legMinutes, expectedMax) => {
    expect(calculateAxisMaxMinutes(buildRecords(legMinutes))).toBe(expectedMax);
  });
});

describe('listLongestOutliers', () => {
  it('returns the three longest of four in descending order', () => {
    const records = buildRecords([15, 15, 15, 15, 15, 90, 200, 80, 120]);

    expect(listLongestOutliers(records).map(getElapsedMinutes)).toEqual([
      200, 120, 90,
    ]);
  });

  it('excludes a leg that equals the axis maximum', () => {
    expect(listLongestOutliers(buildRecords([15, 20]))).toEqual([]);
  });
});

describe('listLabelledIndices', () => {
  it.each([
    [1, [0]],
    [2, [0, 1]],
    [4, [0, 3]],
    [5, [0, 2, 4]],
    [10, [0, 4, 9]],
  ])('labels %i bars at %j', (barCount, expectedIndices) => {
    expect(listLabelledIndices(barCount)).toEqual(expectedIndices);
  });
});
