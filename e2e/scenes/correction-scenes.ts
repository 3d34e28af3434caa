import { pressButton } from '../support/actions';
import { waitForSheet } from '../support/wait-for-sheet';
import {
  buildCurrentWalk,
  GINZA_DETAIL,
  SECOND_LEG,
  STOPPED_ANSWER,
  TIMER,
} from '../support/walk-scenes';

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

async function openPicker(page, t, labelKey) {
  await waitForSheet(page);
  await pressButton(page, new RegExp(`^${t(labelKey)}: `));
}

async function pickValue(page, t, labelKey, value) {
  await openPicker(page, t, labelKey);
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
    settings: { hasOfferedTimerReminder: true },
    presses: [STOPPED_ANSWER],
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
    ...GINZA_DETAIL,
    presses: [SECOND_LEG, 'corrections.editTimes'],
    prepare: (page, t) =>
      pickValue(page, t, 'corrections.arrivalTime', '10:45'),
  },
  'past-walk-form': pastWalk,
  'past-walk-date-picker': {
    ...pastWalk,
    prepare: (page, t) => openPicker(page, t, 'corrections.date'),
  },
  'past-walk-future': {
    ...pastWalk,
    prepare: (page, t) => pickValue(page, t, 'corrections.date', '2027-01-10'),
  },
  'challenge-time-marks': {
    ...missedStation,
    path: '/challenges/current',
    prepare: (page, t) =>
      page
        .getByText(t('corrections.marks.check'))
        .last()
        .scrollIntoViewIfNeeded(),
  },
  'challenge-remove-arrival': {
    ...GINZA_DETAIL,
    presses: ['common.more', 'corrections.removeArrival'],
  },
};
