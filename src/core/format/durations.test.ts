import { createI18n } from '@/bootstrap/create-i18n';

import { formatDuration, formatTimer } from './durations';

it.each([
  [8, '0:08'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [93_784, '26:03:04'],
])('formats %i s on the timer as %s', (totalSec, expectedText) => {
  expect(formatTimer(totalSec)).toBe(expectedText);
});

it.each([
  [0, 'en', '0 min'],
  [45, 'en', '45 s'],
  [3600, 'en', '1 h'],
  [8340, 'en', '2 h 19 min'],
  [8340, 'ja', '2時間19分'],
])('formats %i s in %s as %s', (totalSec, language, expectedText) => {
  expect(formatDuration(totalSec, createI18n(language).t)).toBe(expectedText);
});
