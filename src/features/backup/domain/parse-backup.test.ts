import { buildHistory, buildWalk } from '../../../../tests/support/builders';
import { getTimestamp, START_TIME } from '../../../../tests/support/clock';
import { parseBackup } from './parse-backup';
import { serializeBackup } from './serialize-backup';
import { serializeCsv } from './serialize-csv';

const history = buildHistory([buildWalk({ legsDone: 3 })], {
  'yamanote-1': 'Curry\nand books',
});
const text = serializeBackup(history, START_TIME);
const file = JSON.parse(text);

function replaceFields(changes) {
  return JSON.stringify({ ...file, ...changes });
}

function reverseKeys(_key, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it('pauses a walking challenge as of the time of the backup', () => {
  expect(parseBackup(text).value.walks[0].challenge).toMatchObject({
    status: 'paused',
    pausedAt: getTimestamp(0),
  });
});

it.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['CRLF line ends', text.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(file, null, '\t')],
  ['reordered keys', JSON.stringify(file, reverseKeys)],
  ['unknown keys', text.replaceAll('"lineId"', '"weather": "fine", "lineId"')],
  ['an entitlement', replaceFields({ settings: { entitlementActive: true } })],
  ['timestamps without milliseconds', text.replaceAll('.000Z', 'Z')],
  [
    'a timestamp in Japan time',
    replaceFields({ exportedAt: '2027-01-09T12:00:00+09:00' }),
  ],
])('reads a file with %s the same', (_name, variant) => {
  expect(parseBackup(variant)._unsafeUnwrap()).toEqual(
    parseBackup(text)._unsafeUnwrap()
  );
});

it.each([
  ['a truncated file', text.slice(0, -20), 'backup_truncated'],
  ['an empty file', '', 'backup_truncated'],
  ['a CSV export', serializeCsv(history), 'backup_is_csv'],
  ['plain text', 'Milk, eggs\nBread, tea\n', 'backup_unrecognized'],
  ['a JPEG', '\uFFFD\uFFFD\0\u0010JFIF\0\t,\n\uFFFD', 'backup_unrecognized'],
  [
    'another app’s JSON',
    '{"schemaVersion": 9, "tracks": []}',
    'backup_unrecognized',
  ],
  ['a JSON array', '[]', 'backup_unrecognized'],
  [
    'a newer version',
    replaceFields({ schemaVersion: 3, challenges: {} }),
    'backup_too_new',
  ],
  [
    'an unknown station',
    text.replace('"kanda"', '"edo"'),
    'backup_unknown_station',
  ],
  [
    'a leg that is off the route',
    text.replace('"kanda"', '"ueno"'),
    'backup_legs_mismatch',
  ],
  [
    'a missing leg',
    replaceFields({ segmentRecords: file.segmentRecords.slice(1) }),
    'backup_legs_mismatch',
  ],
  [
    'legs without a challenge',
    replaceFields({ challenges: [] }),
    'backup_legs_mismatch',
  ],
  [
    'a repeated challenge',
    replaceFields({ challenges: [...file.challenges, ...file.challenges] }),
    'backup_legs_mismatch',
  ],
  [
    'a repeated record id',
    text.replace('"yamanote-2"', '"yamanote-1"'),
    'backup_legs_mismatch',
  ],
])('rejects %s', (_name, variant, expectedCode) => {
  expect(parseBackup(variant).error.code).toBe(expectedCode);
});

it('names the path of an invalid value', () => {
  const { error } = parseBackup(
    text.replace('"elapsedSec": 600', '"elapsedSec": -5')
  );

  expect(error.detail).toBe('segmentRecords.0.elapsedSec');
});
