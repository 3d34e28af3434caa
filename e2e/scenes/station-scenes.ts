import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';

const history = buildTypicalHistory();
const path = '/stamps/yamanote';

export const SCENES = {
  'station-visited': { path, history, presses: [/^JY05/] },
  'station-other-line': { path: '/stamps/chuo', history, presses: [/^JC02/] },
  'station-locked': {
    path: '/stamps/fukutoshin',
    isUnlocked: false,
    presses: [/^F13/],
  },
  'station-many-visits': {
    path,
    history: TEN_YEAR_HISTORY,
    presses: [/^JY01/],
  },
};
