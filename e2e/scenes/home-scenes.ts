import { LINES } from '@/features/rail/domain/line';

import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { TEN_YEAR_HISTORY } from '../support/ten-year-history';
import { buildCurrentWalk } from '../support/walk-scenes';

const typical = buildTypicalHistory();

const walking = buildTypicalHistory({ status: 'walking' });

const allLines = buildHistory(
  LINES.map(({ id, segmentKm }) =>
    buildPacedWalk({
      id,
      lineId: id,
      legsDone: segmentKm.length,
      startedAt: '2026-12-05T06:00+09:00',
    })
  )
);

export const SCENES = {
  'home-first': { isUnlocked: false },
  'home-active': { history: typical },
  'home-walking': { history: walking, presses: ['common.back'] },
  'home-all-lines': { history: allLines },
  'home-ten-years': { history: TEN_YEAR_HISTORY },
  'home-seals': {
    history: TEN_YEAR_HISTORY,
    prepare: (page) => page.getByRole('button').last().scrollIntoViewIfNeeded(),
  },
  'home-locked-challenge': {
    ...buildCurrentWalk({ lineId: 'ginza', status: 'paused' }),
    path: '/',
    isUnlocked: false,
  },
};
