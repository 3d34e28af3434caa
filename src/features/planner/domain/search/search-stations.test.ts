import { LINES, listStops } from '@/features/rail/domain/line';

import { searchStations } from './search-stations';

const stops = LINES.flatMap(listStops);

describe.each([
  [
    'scripts and widths',
    {
      渋谷: 'shibuya',
      しぶや: 'shibuya',
      シブヤ: 'shibuya',
      ｼﾌﾞﾔ: 'shibuya',
      ＳＨＩＢＵＹＡ: 'shibuya',
      高輪ｹﾞｰﾄｳｪｲ: 'takanawa-gateway',
    },
  ],
  [
    'romaji systems',
    {
      sinzyuku: 'shinjuku',
      shinjyuku: 'shinjuku',
      otyanomizu: 'ochanomizu',
      tukizi: 'tsukiji',
      nedu: 'nezu',
      oohuna: 'ofuna',
      shinbashi: 'shimbashi',
      sinnbasi: 'shimbashi',
      gaienmae: 'gaiemmae',
      hacchoubori: 'hatchobori',
    },
  ],
  [
    'long vowels',
    {
      Tōkyō: 'tokyo',
      Tôkyô: 'tokyo',
      toukyou: 'tokyo',
      tohkyoh: 'tokyo',
      ootemachi: 'otemachi',
      Ohtsuka: 'otsuka',
      Ohimachi: 'oimachi',
      hiroo: 'hiro-o',
      yuurakuchou: 'yurakucho',
    },
  ],
  [
    'separators',
    {
      ' nishi  nippori ': 'nishi-nippori',
      omotesando: 'omote-sando',
      "Shin'okubo": 'shin-okubo',
      '西　日暮里': 'nishi-nippori',
    },
  ],
  [
    'station codes',
    {
      JY1: 'tokyo',
      'jy-01': 'tokyo',
      ｊｙ０１: 'tokyo',
      'g 9': 'ginza',
      mb3: 'honancho',
    },
  ],
  [
    'variant characters',
    {
      市ヶ谷: 'ichigaya',
      市谷: 'ichigaya',
      霞が関: 'kasumigaseki',
      雑司ケ谷: 'zoshigaya',
      お茶の水: 'ochanomizu',
      虎之門: 'toranomon',
      四谷: 'yotsuya',
      四ッ谷三丁目: 'yotsuya-sanchome',
      麴町: 'kojimachi',
      鴬谷: 'uguisudani',
    },
  ],
  [
    'digits in names',
    {
      新宿3丁目: 'shinjuku-sanchome',
      青山１丁目: 'aoyama-itchome',
      'hongo 3-chome': 'hongo-sanchome',
      'ginza 1 chome': 'ginza-itchome',
      麻布10番: 'azabu-juban',
    },
  ],
  [
    'affixes',
    {
      東京駅: 'tokyo',
      うえのえき: 'ueno',
      'Ueno Station': 'ueno',
      'ueno sta.': 'ueno',
      'ueno-eki': 'ueno',
      'kasumigaseki eki': 'kasumigaseki',
      JR新宿駅: 'shinjuku',
    },
  ],
  [
    'unfinished syllables',
    {
      いけｂ: 'ikebukuro',
      しんｊ: 'shinjuku',
      おｃｈ: 'ochanomizu',
      いけふ: 'ikebukuro',
      しんじゆ: 'shinjuku',
      ろっ: 'roppongi',
      nihom: 'nihombashi',
      新宿さん: 'shinjuku-sanchome',
      市ヶ: 'ichigaya',
    },
  ],
])('%s', (_, expectedIdsByQuery) => {
  it.each(Object.entries(expectedIdsByQuery))(
    'ranks "%s" as %s',
    (query, expectedId) => {
      expect(searchStations(query)[0]).toBe(expectedId);
    }
  );
});

it.each(['nameJa', 'nameKana', 'nameEn'])(
  'ranks each station first for its %s',
  (field) => {
    const unmatchedStops = stops.filter(
      ({ station }) => searchStations(station[field])[0] !== station.id
    );

    expect(unmatchedStops.map(({ station }) => station[field])).toEqual([]);
  }
);

it('ranks each station first for its code', () => {
  const unmatchedStops = stops.filter(
    ({ code, station }) => searchStations(code)[0] !== station.id
  );

  expect(unmatchedStops.map(({ code }) => code)).toEqual([]);
});

it.each(['nameJa', 'nameKana', 'nameEn'])(
  'matches every prefix of each %s',
  (field) => {
    const unmatchedPrefixes = stops.flatMap(({ station }) =>
      [...station[field]]
        .map((_, index) => station[field].slice(0, index + 1))
        .filter((prefix) => !searchStations(prefix).includes(station.id))
    );

    expect(unmatchedPrefixes).toEqual([]);
  }
);

it('orders exact, prefix and inner matches', () => {
  expect(searchStations('銀座')).toEqual([
    'ginza',
    'ginza-itchome',
    'higashi-ginza',
  ]);
});

it.each(['', ' - ', '駅', 'っ', 'Kyoto', 'JY99', '.*(', '🚃'])(
  'matches nothing for "%s"',
  (query) => {
    expect(searchStations(query)).toEqual([]);
  }
);
