import { buildHistory, generateWalks } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { pressButton, rejectWrites } from '../support/actions';
import { NOW } from '../support/open-app';

const typical = buildTypicalHistory();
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

export const TEN_YEAR_HISTORY = buildHistory([
  ...generateWalks(12_000, 7, NOW),
  buildPacedWalk({ lineId: 'yurakucho', startedAt: '2027-01-09T11:15+09:00' }),
]);

export const WALK_SCENES = {
  'home-first': { isUnlocked: false },
  'home-active': { history: typical },
  'home-walking': { history: walking, presses: ['common.back'] },
  'home-ten-years': { history: TEN_YEAR_HISTORY },
  'home-locked-challenge': {
    ...buildCurrentWalk({ lineId: 'ginza', status: 'paused' }),
    path: '/',
    isUnlocked: false,
  },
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
  'walk-pre-start': buildCurrentWalk({ lineId: 'ginza', status: 'ready' }),
  'walk-walking': { history: walking },
  'walk-arrived': { history: walking, presses: ['walk.arrived'] },
  'walk-paused': { history: walking, presses: ['walk.pause'] },
  'walk-directions': {
    history: walking,
    presses: ['walk.pause', 'walk.directions'],
  },
  'walk-long-name': buildCurrentWalk({ startIndex: 24 }),
  'walk-long-name-arrived': {
    ...buildCurrentWalk({ lineId: 'yurakucho' }),
    presses: ['walk.arrived'],
  },
  'walk-branch': buildCurrentWalk({ lineId: 'marunouchi', startIndex: 4 }),
  'walk-locked': {
    ...buildCurrentWalk({ lineId: 'keihin-tohoku' }),
    isUnlocked: false,
  },
  'walk-menu': { history: walking, presses: ['common.more'] },
  'walk-further-along': {
    history: walking,
    presses: ['common.more', 'walk.furtherAlong'],
  },
  'walk-abandon': {
    history: walking,
    presses: ['common.more', 'walk.abandon'],
  },
  'walk-abandoned': { path: '/walk/tozai', history: typical },
  'walk-long-leg': buildCurrentWalk({
    legsDone: 11,
    startedAt: '2027-01-08T17:20+09:00',
  }),
  'walk-save-failed': {
    history: walking,
    async prepare(page, t) {
      await page.getByRole('timer').waitFor();
      await rejectWrites(page);
      await pressButton(page, t('walk.arrived'));
    },
  },
  'complete-line': {
    ...buildCurrentWalk({
      lineId: 'ginza',
      legsDone: 17,
      startedAt: '2027-01-09T08:25+09:00',
    }),
    presses: ['walk.arrived'],
  },
  'complete-partial': {
    ...buildCurrentWalk({ lineId: 'tozai', startIndex: 21 }),
    presses: ['walk.arrived'],
  },
  'share-certificate': {
    path: '/walk/ginza',
    history: typical,
    presses: ['sharing.share'],
  },
  'share-record': {
    path: '/challenges/tozai',
    history: typical,
    presses: ['common.more', 'sharing.share'],
  },
};
