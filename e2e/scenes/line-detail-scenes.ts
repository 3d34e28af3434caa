import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';

const typical = buildTypicalHistory();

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
  'picker-switch': {
    path: '/lines/ginza',
    history: typical,
    presses: ['lineDetail.start', /^Start from|から始める$/],
  },
};
