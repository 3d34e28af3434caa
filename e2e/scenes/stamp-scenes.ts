import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';

const history = buildTypicalHistory();

export const SCENES = {
  'stamps-book': { path: '/stamps', history },
  'stamps-empty': { path: '/stamps' },
  'stamps-complete': { path: '/stamps', history: TEN_YEAR_HISTORY },
  'stamps-station': { path: '/stamps', history, presses: [/^JY05/] },
  'stamps-unvisited': { path: '/stamps', presses: [/^JY01/] },
};
