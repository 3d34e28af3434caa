import { parse } from 'papaparse';

import { buildHistory, buildWalk } from '../../../../tests/support/builders';
import { serializeCsv } from './serialize-csv';

const walk = buildWalk({
  startIndex: 24,
  legsDone: 1,
  startedAt: '2027-01-10T07:50+09:00',
});

function exportNote(note) {
  const csv = serializeCsv(buildHistory([walk], { 'yamanote-1': note }));
  return parse(csv, { header: true }).data[0].note;
}

it('writes a byte order mark, both languages and Japan time', () => {
  expect(serializeCsv(buildHistory([walk])).split('\r\n')).toEqual([
    '\uFEFFline_ja,line_en,from_ja,from_en,to_ja,to_en,started_at_jst,arrived_at_jst,elapsed_sec,distance_km,kcal_estimate,note,challenge_id,time_is_estimate',
    '山手線,Yamanote Line,品川,Shinagawa,高輪ゲートウェイ,Takanawa Gateway,2027-01-10 07:50:00,2027-01-10 08:00:00,600,0.9,38,,yamanote,0',
  ]);
});

it.each(['rain, then sun', 'the "new" gate', 'one\ntwo', '🐼 パンダ'])(
  'keeps the note %j in one cell',
  (note) => {
    expect(exportNote(note)).toBe(note);
  }
);

it.each([
  '=1+1',
  '+81 3',
  '-2 degrees',
  '@home',
  '=A1\nsecond line',
  '＝１＋１',
])('marks the note %j as text', (note) => {
  expect(exportNote(note)).toBe(`'${note}`);
});

it.each([
  ['timer', '0'],
  ['walker', '0'],
  ['estimate', '1'],
  ['recovery', '1'],
])(
  'writes time_is_estimate for the time source %s as %s',
  (timeSource, expectedValue) => {
    const records = [{ ...walk.records[0], timeSource }];

    const csv = serializeCsv(buildHistory([{ ...walk, records }]));

    expect(parse(csv, { header: true }).data[0].time_is_estimate).toBe(
      expectedValue
    );
  }
);
