import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { getButton } from '../support/actions';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';

const history = buildTypicalHistory();
const oneLegHistory = buildHistory([
  buildPacedWalk({ legsDone: 1, startedAt: '2027-01-09T09:00+09:00' }),
]);

function scrollToFinalSeal(page, t) {
  return page.getByText(t('stamps.finalSealHint')).scrollIntoViewIfNeeded();
}

export const SCENES = {
  'stamps-book': { path: '/stamps', history },
  'stamps-book-end': { path: '/stamps', history, prepare: scrollToFinalSeal },
  'stamps-empty': { path: '/stamps' },
  'stamps-first-leg': { path: '/stamps', history: oneLegHistory },
  'stamps-complete': { path: '/stamps', history: TEN_YEAR_HISTORY },
  'stamps-line': { path: '/stamps/tozai', history },
  'stamps-line-complete': { path: '/stamps/hanzomon', history },
  'stamps-line-long-names': {
    path: '/stamps/yamanote',
    history: TEN_YEAR_HISTORY,
    prepare: (page) => getButton(page, /^JY26/).scrollIntoViewIfNeeded(),
  },
  'stamps-line-empty': { path: '/stamps/fukutoshin' },
};
