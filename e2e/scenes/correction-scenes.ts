import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { pressButton } from '../support/actions';
import { waitForSheet } from '../support/wait-for-sheet';

function buildCurrentWalk(options) {
  const walk = buildPacedWalk({
    id: 'current',
    status: 'walking',
    startedAt: '2027-01-09T11:15+09:00',
    ...options,
  });
  return { path: '/walk/current', history: buildHistory([walk]) };
}

const history = buildTypicalHistory();

const SECOND_LEG = /^(Omote-sando to|表参道から)/;

const ginzaDetail = { path: '/challenges/ginza', history };

const TIMER = /^(Leg time|この区間の歩行時間)/;

const overdue = buildCurrentWalk({
  legsDone: 11,
  startedAt: '2027-01-09T06:10+09:00',
});

const longLeg = buildCurrentWalk({
  legsDone: 11,
  startedAt: '2027-01-08T17:20+09:00',
});

const missedStation = buildCurrentWalk({
  legsDone: 2,
  startedAt: '2027-01-09T11:05:45+09:00',
  getLegSec: (_leg, legIndex) => [1409, 31][legIndex],
});

const pastWalk = {
  path: '/lines/tozai',
  presses: ['lineDetail.start', 'lineDetail.alreadyWalked'],
};

async function pickValue(page, t, labelKey, value) {
  await pressButton(page, new RegExp(`^${t(labelKey)}: `));
  await page
    .getByRole('dialog', { name: t(labelKey) })
    .locator('input')
    .fill(value);
  await pressButton(page, t('common.done'));
}

export const SCENES = {
  'fix-overdue': overdue,
  'fix-question': { ...overdue, presses: [TIMER] },
  'fix-break': { ...overdue, presses: [TIMER, 'corrections.answers.break'] },
  'fix-arrived': {
    ...overdue,
    presses: [TIMER, 'corrections.answers.arrived'],
    async prepare(page) {
      await waitForSheet(page);
      await page.getByRole('radio').nth(2).click();
    },
  },
  'fix-long-leg': longLeg,
  'fix-one-station-offer': {
    ...longLeg,
    presses: [/^I stopped at|で歩き終えた$/],
  },
  'edit-times-marked': { ...missedStation, presses: ['corrections.editTimes'] },
  'edit-times-neighbor': {
    ...missedStation,
    presses: ['corrections.editTimes'],
    async prepare(page) {
      await waitForSheet(page);
      await page.getByRole('textbox').last().fill('8');
    },
  },
  'edit-times-refused': {
    ...ginzaDetail,
    presses: [SECOND_LEG, 'corrections.editTimes'],
    prepare: (page, t) =>
      pickValue(page, t, 'corrections.arrivalTime', '10:45'),
  },
  'past-walk-form': pastWalk,
  'past-walk-date-picker': {
    ...pastWalk,
    presses: [...pastWalk.presses, /^(Date|歩いた日): /],
  },
  'past-walk-future': {
    ...pastWalk,
    prepare: (page, t) => pickValue(page, t, 'corrections.date', '2027-01-10'),
  },
  'challenge-time-marks': { ...missedStation, path: '/challenges/current' },
  'challenge-remove-arrival': {
    ...ginzaDetail,
    presses: ['common.more', 'corrections.removeArrival'],
  },
};
