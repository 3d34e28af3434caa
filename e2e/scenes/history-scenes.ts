import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { buildScheduledWalk } from '../../dev/samples/scheduled-walk';
import { getButton, pressButton } from '../support/actions';
import { addPhotos } from '../support/photos';
import { swipeHistoryRow } from '../support/swipe-history-row';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';
import { waitForSheet } from '../support/wait-for-sheet';
import { GINZA_DETAIL, SECOND_LEG } from '../support/walk-scenes';

const history = buildTypicalHistory();

const PHOTO = /^View the photo|の写真を見る$/;

function buildDetail(options) {
  const walk = buildPacedWalk({
    id: 'sample',
    startedAt: '2027-01-07T21:00+09:00',
    ...options,
  });
  return { path: '/challenges/sample', history: buildHistory([walk]) };
}

const dailyHistory = addPhotos(
  buildHistory([
    buildPacedWalk({
      lineId: 'ginza',
      legsDone: 18,
      startedAt: '2027-01-02T10:00+09:00',
    }),
    buildPacedWalk({
      lineId: 'tozai',
      startIndex: 6,
      legsTotal: 4,
      legsDone: 4,
      startedAt: '2027-01-05T18:00+09:00',
      getLegSec: (_leg, legIndex) => (legIndex === 1 ? 31 : 780),
    }),
    buildScheduledWalk([
      '2027-01-04T18:30+09:00',
      '2027-01-07T18:00+09:00',
      '2027-01-07T18:35+09:00',
      '2027-01-09T09:00+09:00',
      '2027-01-09T09:10+09:00',
      '2027-01-09T10:30+09:00',
    ]),
  ]),
  ['yamanote-2', 'yamanote-3']
);

function buildDays(daysHistory, prepareDays) {
  return {
    path: '/history',
    history: daysHistory,
    async prepare(page, t) {
      await page.getByRole('radio', { name: t('history.views.days') }).click();
      await prepareDays?.(page);
    },
  };
}

async function scrollToPhotos(page) {
  await getButton(page, PHOTO).first().waitFor();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 650);
}

export const SCENES = {
  'history-list': { path: '/history', history },
  'history-empty': { path: '/history' },
  'history-ten-years': { path: '/history', history: TEN_YEAR_HISTORY },
  'history-sections': { path: '/history', history: dailyHistory },
  'history-swiped': {
    path: '/history',
    history,
    prepare: (page) => swipeHistoryRow(page, /^(Yamanote Line|山手線),/),
  },
  'days-month': buildDays(dailyHistory),
  'days-goal': { ...buildDays(dailyHistory), settings: { weeklyGoalDays: 4 } },
  'days-cards': buildDays(dailyHistory, scrollToPhotos),
  'days-selected': buildDays(dailyHistory, (page) =>
    page.getByRole('radio', { name: /km$/ }).first().click()
  ),
  'days-empty': buildDays(buildDetail({ legsDone: 0 }).history),
  'days-month-picker': buildDays(TEN_YEAR_HISTORY, async (page) => {
    await pressButton(page, /^(January 2027|2027年1月),/);
    await waitForSheet(page);
  }),
  'challenge-one-day': buildDays(dailyHistory, (page) =>
    pressButton(page, /^(Today|今日).*→/)
  ),
  'challenge-photos-and-breaks': {
    path: '/challenges/yamanote',
    history: dailyHistory,
    prepare: scrollToPhotos,
  },
  'challenge-adjacent-outliers': buildDetail({
    lineId: 'keihin-tohoku',
    legsDone: 40,
    getLegSec: (_leg, legIndex) =>
      60 * ({ 20: 150, 21: 133, 39: 10_170 }[legIndex] ?? 15),
    startedAt: '2026-12-28T07:00+09:00',
  }),
  'challenge-abandoned-no-legs': buildDetail({
    legsDone: 0,
    status: 'abandoned',
  }),
  'challenge-completed': {
    ...GINZA_DETAIL,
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
  'challenge-table-end': {
    ...buildDetail({
      legsDone: 3,
      startIndex: 23,
      getLegSec: (_leg, legIndex) => (legIndex === 1 ? 85_000 : 900),
    }),
    prepare: (page, t) =>
      page.getByText(t('challengeDetail.tableHint')).scrollIntoViewIfNeeded(),
  },
  'challenge-menu': { ...GINZA_DETAIL, presses: ['common.more'] },
  'challenge-delete': {
    ...GINZA_DETAIL,
    presses: ['common.more', 'history.deleteChallenge'],
  },
  'challenge-delete-no-legs': {
    ...buildDetail({ legsDone: 0 }),
    presses: ['common.more', 'history.deleteChallenge'],
  },
  'challenge-leg-menu': { ...GINZA_DETAIL, presses: [SECOND_LEG] },
};
