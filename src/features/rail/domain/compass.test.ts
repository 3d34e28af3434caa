import { calculateCompassPoint } from './compass';

const ORIGIN = { lat: 35.7, lon: 139.7 };

it.each([
  [35.71, 139.7, 'north'],
  [35.71, 139.71, 'northeast'],
  [35.7, 139.71, 'east'],
  [35.69, 139.71, 'southeast'],
  [35.69, 139.7, 'south'],
  [35.69, 139.69, 'southwest'],
  [35.7, 139.69, 'west'],
  [35.71, 139.69, 'northwest'],
  [35.71, 139.699, 'north'],
])('maps %d, %d to %s', (lat, lon, expectedPoint) => {
  expect(calculateCompassPoint(ORIGIN, { lat, lon })).toBe(expectedPoint);
});

it('scales longitude by the latitude', () => {
  expect(calculateCompassPoint(ORIGIN, { lat: 35.71, lon: 139.7046 })).toBe(
    'north'
  );
});
