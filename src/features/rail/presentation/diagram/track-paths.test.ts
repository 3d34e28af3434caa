import { getLine } from '../../domain/line';
import { buildSegmentPaths } from './track-paths';

const marunouchi = getLine('marunouchi');
const projectByIndex = (stationId) => [
  marunouchi.stationIds.indexOf(stationId),
  0,
];

it('draws the Honancho leg to the junction and along the branch', () => {
  const path = buildSegmentPaths(marunouchi, projectByIndex)[4];

  const curveEnds = [...path.matchAll(/M(\d+),0C[^M]*,(\d+),0(?=M|$)/g)].map(
    ([, from, to]) => `${from}-${to}`
  );
  expect(curveEnds).toEqual(['4-8', '5-6', '6-7', '7-8']);
});

it('gives two adjacent segments the same tangent at their shared station', () => {
  // The line turns by 90° at its second station, which is at (12, 0).
  const projectToCorner = (stationId) => {
    const index = marunouchi.stationIds.indexOf(stationId);
    return index === 0 ? [0, 0] : [12, 9 * (index - 1)];
  };

  const [first, second] = buildSegmentPaths(marunouchi, projectToCorner).map(
    (path) =>
      path.replace(/[\d.]+/g, (value) => Number(Number(value).toFixed(1)))
  );

  expect(first).toBe('M0,0C4,0,8.8,-2.4,12,0');
  expect(second).toBe('M12,0C14.4,1.8,12,6,12,9');
});
