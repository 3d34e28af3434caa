import { estimateMinutes, sumKm } from './estimates';
import { getLine, LINES, listStops, listStopsAtStation } from './line';

it('has 281 entries of 208 distinct stations', () => {
  const stationIds = LINES.flatMap((line) => line.stationIds);

  expect(stationIds).toHaveLength(281);
  expect(new Set(stationIds).size).toBe(208);
});

it('has 270 segments of 367 km', () => {
  const segmentKm = LINES.flatMap((line) => line.segmentKm);

  expect(segmentKm).toHaveLength(270);
  expect(sumKm(segmentKm)).toBe(367);
});

it('has the station count and the length of each line', () => {
  expect(
    LINES.map((line) => [line.id, line.stationIds.length, line.totalKm])
  ).toEqual([
    ['yamanote', 30, 34.5],
    ['chuo', 24, 53.1],
    ['tozai', 23, 30.8],
    ['marunouchi', 28, 30.6],
    ['ginza', 19, 14.2],
    ['hanzomon', 14, 16.8],
    ['namboku', 19, 21.3],
    ['hibiya', 22, 20.3],
    ['fukutoshin', 11, 11.9],
    ['chiyoda', 20, 24],
    ['yurakucho', 24, 28.3],
    ['keihin-tohoku', 47, 81.2],
  ]);
});

it('estimates 414 minutes for the Yamanote loop', () => {
  expect(estimateMinutes(getLine('yamanote').totalKm)).toBe(414);
});

it('gives every entry its own station code', () => {
  const codes = LINES.flatMap(listStops).map((stop) => stop.code);

  expect(new Set(codes).size).toBe(281);
});

it('lists the stop of each line at a shared station', () => {
  expect(listStopsAtStation('tokyo').map((stop) => stop.code)).toEqual([
    'JY01',
    'JC01',
    'M17',
    'JK26',
  ]);
});
