import { getStation } from '@/features/rail/domain/station';

import { buildDirectionsUrl } from './directions-url';

it.each([
  [
    'ios',
    '18.3.2',
    'https://maps.apple.com/?daddr=35.69274,139.77088&dirflg=w',
  ],
  [
    'ios',
    '18.4',
    'https://maps.apple.com/directions?destination=35.69274,139.77088&mode=walking',
  ],
  [
    'ios',
    '26.0',
    'https://maps.apple.com/directions?destination=35.69274,139.77088&mode=walking',
  ],
  [
    'android',
    36,
    'https://www.google.com/maps/dir/?api=1&destination=35.69274%2C139.77088&travelmode=walking',
  ],
])('links to walking directions on %s %s', (OS, Version, expectedUrl) => {
  expect(buildDirectionsUrl(getStation('kanda'), { OS, Version })).toBe(
    expectedUrl
  );
});
