import { LINES } from '@/features/rail/domain/line';

import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import {
  getButton,
  pressButton,
  rejectWrites,
  setElapsedSec,
} from '../support/actions';
import { addPhotos } from '../support/photos';
import { buildCurrentWalk } from '../support/walk-scenes';

const typical = buildTypicalHistory();

const walking = buildTypicalHistory({ status: 'walking' });

function buildEarlierWalk(lineId, legsDone) {
  return buildPacedWalk({
    lineId,
    legsDone,
    status: 'abandoned',
    startedAt: '2026-12-05T06:00+09:00',
  });
}

/** Adds a photo to the leg with `recordId`. */
function addScenePhoto(scene, recordId) {
  return { ...scene, history: addPhotos(scene.history, [recordId]) };
}

async function reloadAfterBreak(page, t) {
  await getButton(page, t('challenge.resume')).waitFor();
  await setElapsedSec(page, 25 * 60);
  await page.reload();
}

const NOTE = 'Curry under the tracks, then coffee.';

const withNote = buildCurrentWalk(
  { legsDone: 1, startedAt: '2027-01-09T11:13+09:00' },
  { notes: { 'current-1': NOTE } }
);

const lastGinzaLeg = {
  lineId: 'ginza',
  legsDone: 17,
  startedAt: '2027-01-09T08:25+09:00',
};

const otherLineWalks = LINES.filter(({ id }) => id !== 'ginza').map((line) =>
  buildEarlierWalk(line.id, line.segmentKm.length)
);

export const SCENES = {
  'walk-pre-start': buildCurrentWalk({ lineId: 'ginza', status: 'ready' }),
  'walk-pre-start-section': buildCurrentWalk({
    startIndex: 1,
    legsTotal: 6,
    status: 'ready',
  }),
  'walk-walking': { history: walking },
  'walk-arrived': { history: walking, presses: ['activeWalk.arrived'] },
  'walk-arrived-repeat': {
    ...buildCurrentWalk(
      {},
      { earlierWalks: [buildEarlierWalk('yamanote', 3)] }
    ),
    presses: ['activeWalk.arrived'],
  },
  'walk-arrived-goal': {
    ...buildCurrentWalk({ lineId: 'hanzomon' }),
    settings: { weeklyGoalDays: 1 },
    presses: ['activeWalk.arrived'],
  },
  'walk-arrived-paused': addScenePhoto(
    buildCurrentWalk({
      legsDone: 1,
      status: 'paused',
      startedAt: '2027-01-09T10:50+09:00',
    }),
    'current-1'
  ),
  'walk-arrived-marked': {
    ...buildCurrentWalk({ startedAt: '2027-01-09T09:00+09:00' }),
    presses: ['activeWalk.arrived'],
  },
  'walk-paused': {
    history: walking,
    presses: ['activeWalk.pause'],
    prepare: reloadAfterBreak,
  },
  'walk-paused-overnight': buildCurrentWalk({
    lineId: 'chuo',
    legsDone: 9,
    status: 'paused',
    startedAt: '2027-01-07T09:00+09:00',
  }),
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
  'walk-long-totals': buildCurrentWalk({
    lineId: 'keihin-tohoku',
    legsDone: 32,
    status: 'paused',
    startedAt: '2027-01-08T06:00+09:00',
  }),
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
  'walk-arrived-note': withNote,
  'walk-undo-note': { ...withNote, presses: ['activeWalk.undo'] },
  'walk-line-complete': {
    ...buildCurrentWalk({ legsDone: 28, startedAt: '2027-01-09T04:15+09:00' }),
    presses: ['activeWalk.arrived'],
  },
  'walk-closing-leg': buildCurrentWalk({
    legsDone: 29,
    startedAt: '2027-01-09T04:15+09:00',
  }),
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
    ...buildCurrentWalk(lastGinzaLeg),
    presses: ['activeWalk.arrived'],
  },
  'complete-loop-photo': addScenePhoto(
    buildCurrentWalk(
      { legsDone: 30, startedAt: '2027-01-08T07:00+09:00' },
      { notes: { 'current-30': NOTE } }
    ),
    'current-30'
  ),
  'complete-all-lines': {
    ...buildCurrentWalk(lastGinzaLeg, { earlierWalks: otherLineWalks }),
    presses: ['activeWalk.arrived'],
  },
  'complete-partial': {
    ...buildCurrentWalk({ lineId: 'tozai', startIndex: 21 }),
    settings: { weeklyGoalDays: 1 },
    presses: ['activeWalk.arrived'],
  },
};
