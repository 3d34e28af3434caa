import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';

const history = buildTypicalHistory();
const oneLegHistory = buildHistory([
  buildPacedWalk({ legsDone: 1, startedAt: '2027-01-09T09:00+09:00' }),
]);

async function scrollToEnd(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
}

export const SCENES = {
  'stamps-book': { path: '/stamps', history },
  'stamps-book-end': { path: '/stamps', history, prepare: scrollToEnd },
  'stamps-empty': { path: '/stamps' },
  'stamps-first-leg': { path: '/stamps', history: oneLegHistory },
  'stamps-complete': { path: '/stamps', history: TEN_YEAR_HISTORY },
  'stamps-line': { path: '/stamps/tozai', history },
  'stamps-line-complete': { path: '/stamps/hanzomon', history },
  'stamps-line-empty': { path: '/stamps/fukutoshin' },
};
