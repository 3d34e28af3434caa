import { getLine, LINES } from '@/features/rail/domain/line';

import { listFeaturedStops } from './featured-stops';

it.each(LINES)('features three stops of $id', (line) => {
  expect(new Set(listFeaturedStops(line)).size).toBe(3);
});

it('features no station of the free line for a paid line', () => {
  const { stationIds } = getLine('yamanote');

  const stops = LINES.filter((line) => !line.freeTier).flatMap((line) =>
    listFeaturedStops(line)
  );

  expect(
    stops.filter(({ station }) => stationIds.includes(station.id))
  ).toEqual([]);
});
