import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { getButton, pressButton, rejectWrites } from '../support/actions';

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

export const SCENES = {
  'walk-pre-start': buildCurrentWalk({ lineId: 'ginza', status: 'ready' }),
  'walk-walking': { history: walking },
  'walk-arrived': { history: walking, presses: ['activeWalk.arrived'] },
  'walk-paused': { history: walking, presses: ['activeWalk.pause'] },
  'walk-directions': {
    history: walking,
    presses: ['activeWalk.pause', 'activeWalk.directions'],
  },
  'walk-long-name': buildCurrentWalk({ startIndex: 24 }),
  'walk-long-name-arrived': {
    ...buildCurrentWalk({ lineId: 'yurakucho' }),
    presses: ['activeWalk.arrived'],
  },
  'walk-branch': buildCurrentWalk({ lineId: 'marunouchi', startIndex: 4 }),
  'walk-locked': {
    ...buildCurrentWalk({ lineId: 'keihin-tohoku' }),
    isUnlocked: false,
  },
  'walk-menu': { history: walking, presses: ['common.more'] },
  'walk-abandon': {
    history: walking,
    presses: ['common.more', 'activeWalk.abandon'],
  },
  'walk-finish-here': {
    history: walking,
    presses: ['common.more', 'activeWalk.finishHere'],
  },
  'walk-undo-note': {
    history: buildHistory(
      [
        buildPacedWalk({
          legsDone: 1,
          status: 'walking',
          startedAt: '2027-01-09T11:13+09:00',
        }),
      ],
      { 'yamanote-1': 'Curry' }
    ),
    presses: ['activeWalk.undo'],
  },
  'walk-line-complete': {
    ...buildCurrentWalk({ legsDone: 28, startedAt: '2027-01-09T04:15+09:00' }),
    presses: ['activeWalk.arrived'],
  },
  'walk-abandoned': { path: '/walk/tozai', history: typical },
  'walk-save-failed': {
    history: walking,
    async prepare(page, t) {
      await getButton(page, t('activeWalk.arrived')).waitFor();
      await rejectWrites(page);
      await pressButton(page, t('activeWalk.arrived'));
    },
  },
  'complete-line': {
    ...buildCurrentWalk({
      lineId: 'ginza',
      legsDone: 17,
      startedAt: '2027-01-09T08:25+09:00',
    }),
    presses: ['activeWalk.arrived'],
  },
  'complete-partial': {
    ...buildCurrentWalk({ lineId: 'tozai', startIndex: 21 }),
    presses: ['activeWalk.arrived'],
  },
};
