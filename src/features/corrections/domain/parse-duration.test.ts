import { parseDurationSec } from './parse-duration';

it.each([
  ['plain digits', '1', '02', 3720],
  ['blank fields', '', '90', 5400],
  ['full-width digits and spaces', ' ０', '１５　', 900],
])('accepts %s', (_name, hours, minutes, expectedSec) => {
  expect(parseDurationSec({ hours, minutes })).toBe(expectedSec);
});
