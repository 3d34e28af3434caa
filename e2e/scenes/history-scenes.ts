import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { dragElement, getButton } from '../support/actions';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';

const history = buildTypicalHistory();

const SECOND_LEG = /^(Omote-sando to|表参道から)/;

const ginzaDetail = { path: '/challenges/ginza', history };

function buildDetail(options) {
  const walk = buildPacedWalk({
    id: 'sample',
    startedAt: '2027-01-07T21:00+09:00',
    ...options,
  });
  return { path: '/challenges/sample', history: buildHistory([walk]) };
}

export const SCENES = {
  'history-list': { path: '/history', history },
  'history-empty': { path: '/history' },
  'history-ten-years': { path: '/history', history: TEN_YEAR_HISTORY },
  'history-empty-filter': {
    path: '/history',
    history,
    prepare: (page) => page.getByRole('radio', { name: /Chuo|中央線/ }).click(),
  },
  'history-swiped': {
    path: '/history',
    history,
    prepare: (page) =>
      dragElement(page, getButton(page, /^(Yamanote Line|山手線),/), {
        x: -120,
      }),
  },
  'history-month': {
    path: '/history',
    history,
    presses: [/^(Walking calendar|ウォーキング)/],
  },
  'challenge-completed': {
    ...ginzaDetail,
    prepare: (page) => page.getByRole('radio').nth(3).click(),
  },
  'challenge-no-legs': buildDetail({ legsDone: 0 }),
  'challenge-one-leg': buildDetail({ legsDone: 1, startIndex: 24 }),
  'challenge-46-legs': buildDetail({ lineId: 'keihin-tohoku', legsDone: 46 }),
  'challenge-outlier': buildDetail({
    legsDone: 12,
    status: 'abandoned',
    getLegSec: (_leg, legIndex) => (legIndex === 2 ? 9 * 3600 : 900),
  }),
  'challenge-menu': { ...ginzaDetail, presses: ['common.more'] },
  'challenge-delete': {
    ...ginzaDetail,
    presses: ['common.more', 'history.deleteChallenge'],
  },
  'challenge-leg-menu': { ...ginzaDetail, presses: [SECOND_LEG] },
};
