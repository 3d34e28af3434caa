import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { pressButton } from '../support/actions';

const walking = buildTypicalHistory({ status: 'walking' });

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

export const SCENES = {
  'walk-further-along': {
    history: walking,
    presses: ['common.more', 'activeWalk.furtherAlong'],
  },
  'walk-long-leg': buildCurrentWalk({
    legsDone: 11,
    startedAt: '2027-01-08T17:20+09:00',
  }),
  'challenge-remove-arrival': {
    ...ginzaDetail,
    presses: ['common.more', 'challengeDetail.removeArrival'],
  },
  'challenge-edit-time': {
    ...ginzaDetail,
    presses: [SECOND_LEG, 'challengeDetail.editTime'],
    async prepare(page, t) {
      await page.getByRole('textbox').first().fill('3');
      await pressButton(page, t('common.save'));
    },
  },
};
