import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';

const typical = { path: '/find', history: buildTypicalHistory() };

const gapHistory = buildHistory(
  [
    { lineId: 'ginza', legsDone: 15 },
    { id: 'tozai-west', lineId: 'tozai', legsDone: 4 },
    { id: 'tozai-east', lineId: 'tozai', startIndex: 9, legsDone: 2 },
  ].map((options) =>
    buildPacedWalk({
      status: 'abandoned',
      startedAt: '2027-01-02T09:00+09:00',
      ...options,
    })
  )
);

function typeQuery(query) {
  return (page, t) =>
    page.getByRole('textbox', { name: t('planner.searchLabel') }).fill(query);
}

function selectStart(query) {
  return async (page, t) => {
    await typeQuery(query)(page, t);
    await page
      .getByRole('button', { name: t('planner.startFrom', { station: '' }) })
      .first()
      .click();
  };
}

function selectTime(name) {
  return (page, t) =>
    page.getByRole('radio', { name: t(`planner.time.${name}`) }).click();
}

export const SCENES = {
  'find-free': { path: '/find', isUnlocked: false },
  'find-typical': typical,
  'find-gaps': {
    path: '/find',
    history: gapHistory,
    prepare: selectTime('halfDay'),
  },
  'find-results': { ...typical, prepare: typeQuery('shin') },
  'find-no-match': { ...typical, prepare: typeQuery('Kyoto') },
  'find-start': { ...typical, prepare: selectStart('Takanawa Gateway') },
  'find-longer': {
    ...typical,
    prepare: async (page, t) => {
      await selectTime('halfHour')(page, t);
      await selectStart('Kawasaki')(page, t);
    },
  },
  'find-all-walked': { path: '/find', history: TEN_YEAR_HISTORY },
};
