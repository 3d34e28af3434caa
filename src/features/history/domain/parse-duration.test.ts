import { parseDurationSec } from './parse-duration';

it.each([
  ['plain digits', '1', '02', '3', 3723],
  ['blank fields', '', '90', '', 5400],
  ['full-width digits and spaces', '０', '１５　', ' ５', 905],
])('accepts %s', (_name, hours, minutes, seconds, expectedSec) => {
  expect(parseDurationSec({ hours, minutes, seconds })).toBe(expectedSec);
});
