import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';
import { waitForSheet } from '../support/wait-for-sheet';

const typical = buildTypicalHistory();

const tozaiSection = { path: '/lines/tozai?startIndex=6', history: typical };

async function selectOtemachi(page) {
  await waitForSheet(page);
  await page.getByRole('radio', { name: /^(Otemachi|大手町)$/ }).click();
}

export const SCENES = {
  'line-walked': { path: '/lines/yamanote', history: typical },
  'line-ten-years': { path: '/lines/keihin-tohoku', history: TEN_YEAR_HISTORY },
  'line-locked': { path: '/lines/chuo', isUnlocked: false },
  'line-branch': { path: '/lines/marunouchi' },
  'line-shared-track': { path: '/lines/fukutoshin' },
  'picker-loop': { path: '/lines/yamanote', presses: ['lineDetail.start'] },
  'picker-long-names': {
    path: '/lines/yurakucho',
    presses: ['lineDetail.start'],
  },
  'picker-section-to': { ...tozaiSection, prepare: selectOtemachi },
  'picker-section-from': {
    ...tozaiSection,
    async prepare(page) {
      await selectOtemachi(page);
      await page.getByRole('radio', { name: /^From |から$/ }).click();
    },
  },
  'picker-switch': {
    path: '/lines/ginza',
    history: typical,
    presses: ['lineDetail.start', /^Start from|から始める$/],
  },
};
