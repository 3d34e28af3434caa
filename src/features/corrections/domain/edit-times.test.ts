import { recordArrival } from '@/features/challenges/domain/commands/arrival-commands';
import { resumeChallenge } from '@/features/challenges/domain/commands/timer-commands';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';

import {
  applyCommands,
  buildHistory,
  buildWalk,
} from '../../../../tests/support/builders';
import {
  DAY_SEC,
  getTimestamp,
  HOUR_SEC,
  START_TIME,
} from '../../../../tests/support/clock';
import { applyTimesEdit } from './edit-times';

function editLeg(
  walk,
  legNumber,
  { arrivalSec, elapsedSec, timeSource = 'walker' }
) {
  const edit = {
    arrivalMs: START_TIME + arrivalSec * 1000,
    elapsedSec,
    timeSource,
  };
  return applyTimesEdit(walk, walk.records[legNumber - 1].id, edit, START_TIME);
}

it('starts a running timer at the moved last arrival', () => {
  const result = editLeg(buildWalk({ legsDone: 1 }), 1, {
    arrivalSec: -300,
    elapsedSec: 420,
  });

  expect(calculateMovingMs(result.value.challenge, START_TIME)).toBe(300_000);
});

it.each([-300, -60])(
  'keeps a paused timer at zero for an arrival at %i s',
  (arrivalSec) => {
    const walk = buildWalk({ legsDone: 1, status: 'paused' });

    const result = editLeg(walk, 1, { arrivalSec, elapsedSec: 420 });

    expect(calculateMovingMs(result.value.challenge, START_TIME)).toBe(0);
  }
);

it('does not make a running timer overdue', () => {
  const result = editLeg(buildWalk({ legsDone: 1 }), 1, {
    arrivalSec: -DAY_SEC,
    elapsedSec: 600,
  });

  expect(calculateMovingMs(result.value.challenge, START_TIME)).toBe(120_000);
});

it('does not lengthen a next leg that followed a pause', () => {
  const paused = buildWalk({ legsDone: 1, status: 'paused', legAgeSec: 900 });
  const { walks } = applyCommands(
    buildHistory([paused]),
    [-500, resumeChallenge('yamanote')],
    [0, recordArrival(paused.challenge)]
  );

  const result = editLeg(walks[0], 1, { arrivalSec: -1000, elapsedSec: 500 });

  expect(result.value.records[1].elapsedSec).toBe(500);
});

it('moves completedAt with the last arrival', () => {
  const result = editLeg(buildWalk({ legsDone: 1, legsTotal: 1 }), 1, {
    arrivalSec: -DAY_SEC,
    elapsedSec: 600,
  });

  expect(result.value.challenge.completedAt).toBe(getTimestamp(-DAY_SEC));
});

it('moves createdAt with the date of the first leg', () => {
  const result = editLeg(buildWalk({ legsDone: 1 }), 1, {
    arrivalSec: -DAY_SEC,
    elapsedSec: 600,
  });

  expect(result.value.challenge.createdAt).toBe(getTimestamp(-DAY_SEC - 600));
});

it('rejects a moving time that consumes the previous leg', () => {
  const result = editLeg(buildWalk({ legsDone: 2 }), 2, {
    arrivalSec: -120,
    elapsedSec: 1200,
  });

  expect(result.error.code).toBe('duration_overlaps_previous');
});

it('rejects an arrival in the future', () => {
  const result = editLeg(buildWalk({ legsDone: 1 }), 1, {
    arrivalSec: 1,
    elapsedSec: 600,
  });

  expect(result.error.code).toBe('arrival_in_future');
});

it('leaves the previous leg unchanged when the arrival stays out of order', () => {
  const walk = buildWalk({ legsDone: 1 });
  const { walks } = applyCommands(buildHistory([walk]), [
    -HOUR_SEC,
    recordArrival(walk.challenge),
  ]);

  const result = editLeg(walks[0], 2, {
    arrivalSec: -HOUR_SEC,
    elapsedSec: 480,
  });

  expect(result.value.records).toMatchObject([
    { elapsedSec: 600, arrivedAt: getTimestamp(-120) },
    { elapsedSec: 480 },
  ]);
});

it('keeps the entered times of earlier legs, and moves them back', () => {
  const walk = buildWalk({
    legsDone: 3,
    startedAt: getTimestamp(-90),
    getLegSec: () => 30,
  });
  const first = editLeg(walk, 1, { arrivalSec: -60, elapsedSec: 960 });
  const second = editLeg(first.value, 2, { arrivalSec: -30, elapsedSec: 480 });

  const result = editLeg(second.value, 3, { arrivalSec: 0, elapsedSec: 720 });

  expect(result.value.records).toMatchObject([
    { startedAt: getTimestamp(-2160), elapsedSec: 960 },
    { startedAt: getTimestamp(-1200), elapsedSec: 480 },
    { startedAt: getTimestamp(-720), elapsedSec: 720 },
  ]);
});

it('ignores a next arrival that precedes the previous one', () => {
  const { challenge, records } = buildWalk({ legsDone: 3 });
  const walk = {
    challenge,
    records: [
      records[0],
      { ...records[1], arrivedAt: getTimestamp(DAY_SEC) },
      { ...records[2], arrivedAt: getTimestamp(-DAY_SEC) },
    ],
  };

  const result = editLeg(walk, 2, { arrivalSec: -720, elapsedSec: 600 });

  expect(result.value.records.slice(1)).toMatchObject([
    { arrivedAt: getTimestamp(-720) },
    { arrivedAt: getTimestamp(-DAY_SEC), elapsedSec: 600 },
  ]);
});

it('saves an edited recovery record as an estimate', () => {
  const result = editLeg(buildWalk({ legsDone: 1 }), 1, {
    arrivalSec: -300,
    elapsedSec: 420,
    timeSource: 'recovery',
  });

  expect(result.value.records[0].timeSource).toBe('estimate');
});

it('clears the confirmation of a next leg whose moving time changes', () => {
  const confirmedWalk = editLeg(buildWalk({ legsDone: 2 }), 2, {
    arrivalSec: -120,
    elapsedSec: 600,
  }).value;

  const result = editLeg(confirmedWalk, 1, {
    arrivalSec: -780,
    elapsedSec: 540,
  });

  expect(result.value.records[1].timeSource).toBe('timer');
});
