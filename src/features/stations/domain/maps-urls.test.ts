import { getStation } from '@/features/rail/domain/station';

import { buildDirectionsUrl, buildSightSearchUrl } from './maps-urls';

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

describe('buildSightSearchUrl', () => {
  const android = { OS: 'android', Version: 36 };

  function getAndroidQuery(stationId) {
    const url = buildSightSearchUrl(getStation(stationId), android);
    return decodeURIComponent(url.split('query=')[1]);
  }

  it.each([
    [
      '18.3.2',
      'https://maps.apple.com/?q=%E5%90%89%E7%A5%A5%E5%AF%BA&sll=35.72436,139.75381',
    ],
    [
      '18.4',
      'https://maps.apple.com/search?query=%E5%90%89%E7%A5%A5%E5%AF%BA&center=35.72436,139.75381',
    ],
  ])('searches around the station on iOS %s', (Version, expectedUrl) => {
    const station = getStation('hon-komagome');

    expect(buildSightSearchUrl(station, { OS: 'ios', Version })).toBe(
      expectedUrl
    );
  });

  it('appends the station name on Android', () => {
    expect(getAndroidQuery('hon-komagome')).toBe('吉祥寺 本駒込');
  });

  it('omits a station name that the sight name contains', () => {
    expect(getAndroidQuery('ueno')).toBe('上野大仏');
  });

  it('omits an alias in parentheses', () => {
    expect(getAndroidQuery('sugamo')).toBe('高岩寺 巣鴨');
  });
});
