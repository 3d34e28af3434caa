import { buildHistory, generateWalks } from '../../dev/samples/sample-history';
import { buildPacedWalk } from '../../dev/samples/sample-records';
import { NOW } from './open-app';

export const TEN_YEAR_HISTORY = buildHistory([
  ...generateWalks(12_000, 7, NOW),
  buildPacedWalk({ lineId: 'yurakucho', startedAt: '2027-01-09T11:15+09:00' }),
]);
