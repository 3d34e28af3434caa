import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { dragElement, getButton, pressButton } from '../support/actions';
import { TEN_YEAR_HISTORY } from './walk-scenes';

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

export const REVIEW_SCENES = {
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
  'challenge-remove-arrival': {
    ...ginzaDetail,
    presses: ['common.more', 'challengeDetail.removeArrival'],
  },
  'challenge-leg-menu': { ...ginzaDetail, presses: [SECOND_LEG] },
  'challenge-edit-time': {
    ...ginzaDetail,
    presses: [SECOND_LEG, 'challengeDetail.editTime'],
    async prepare(page, t) {
      await page.getByRole('textbox').first().fill('3');
      await pressButton(page, t('common.save'));
    },
  },
  'note-editor': { ...ginzaDetail, presses: [SECOND_LEG, 'notes.edit'] },
  'note-discard': {
    ...ginzaDetail,
    presses: [SECOND_LEG, 'notes.edit'],
    async prepare(page, t) {
      await page.getByRole('textbox').fill('changed');
      await pressButton(page, t('common.cancel'));
    },
  },
  'note-unreadable': {
    ...ginzaDetail,
    storage: { arrivalNotes: '{' },
    presses: [SECOND_LEG, 'notes.add'],
  },
  'stamps-book': { path: '/stamps', history },
  'stamps-empty': { path: '/stamps' },
  'stamps-complete': { path: '/stamps', history: TEN_YEAR_HISTORY },
  'stamps-station': { path: '/stamps', history, presses: [/^JY05/] },
  'stamps-unvisited': { path: '/stamps', presses: [/^JY01/] },
};
