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
