import { mergeSelection } from './merge-selection';

const parseJapanTime = (text) => Date.parse(`${text}+09:00`);

it.each([
  ['date', '2027-01-03T00:00:00', '2027-01-03T08:20:31'],
  ['time', '2000-01-01T23:15:45', '2027-01-09T23:15:00'],
  ['time', '2027-01-09T08:20:00', '2027-01-09T08:20:31'],
])(
  'merges the %s of %s into 2027-01-09T08:20:31',
  (mode, selected, expected) => {
    expect(
      mergeSelection(
        mode,
        parseJapanTime('2027-01-09T08:20:31'),
        parseJapanTime(selected)
      )
    ).toBe(parseJapanTime(expected));
  }
);
