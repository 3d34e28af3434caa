import { containsJapanese } from '@/core/theme/typography';

import { LINES } from './line';
import { getSight } from './sight';

const STATION_IDS = [...new Set(LINES.flatMap((line) => line.stationIds))];

/** Lists the ids of the stations whose sight's `field` fails `isValid`. */
function listInvalidStationIds(field, isValid) {
  return STATION_IDS.filter((id) => !isValid(getSight(id)[field]));
}

it('returns the sight of a station id', () => {
  expect(getSight('ueno')).toMatchObject({
    kind: 'monument',
    nameJa: '上野大仏',
    nameEn: 'Ueno Great Buddha',
  });
});

describe('every station', () => {
  it.each(['nameJa', 'storyJa'])('has a %s in Japanese script', (field) => {
    expect(listInvalidStationIds(field, containsJapanese)).toEqual([]);
  });

  it.each(['nameEn', 'storyEn'])('has a %s in Latin script only', (field) => {
    const isLatinOnly = (text) =>
      /^[A-Z]/.test(text) && !containsJapanese(text);

    expect(listInvalidStationIds(field, isLatinOnly)).toEqual([]);
  });

  it.each([
    ['storyJa', 75],
    ['storyEn', 165],
  ])('has a %s of at most %i characters', (field, maxLength) => {
    const isWithinLimit = (text) => text.length <= maxLength;

    expect(listInvalidStationIds(field, isWithinLimit)).toEqual([]);
  });

  it.each(['nameEn', 'storyEn'])('has a %s without ASCII quotes', (field) => {
    const hasNoAsciiQuotes = (text) => !/['"]/.test(text);

    expect(listInvalidStationIds(field, hasNoAsciiQuotes)).toEqual([]);
  });
});
