import {
  pauseChallenge,
  resumeChallenge,
} from '@/features/challenges/domain/commands/timer-commands';

import {
  applyCommands,
  buildHistory,
  buildWalk,
  runCommand,
} from '../../../../tests/support/builders';
import {
  DAY_SEC,
  getTimestamp,
  HOUR_SEC,
  START_TIME,
} from '../../../../tests/support/clock';
import { recordMissedArrival } from './missed-arrival';

function runArrival(walk, { legCount = 1, atSec = 0, isLocked = false } = {}) {
  const arrivalMs = START_TIME + atSec * 1000;
  return runCommand(
    buildHistory([walk]),
    recordMissedArrival(walk.challenge, { legCount, arrivalMs }),
    { isLocked }
  ).map((history) => history.walks[0]);
}

it('splits the timestamps of several legs by distance', () => {
  const result = runArrival(buildWalk({ legAgeSec: 2400 }), { legCount: 3 });

  expect(result.value.records).toMatchObject([
    { startedAt: getTimestamp(-2400), arrivedAt: getTimestamp(-1360) },
    { startedAt: getTimestamp(-1360), arrivedAt: getTimestamp(-800) },
    { startedAt: getTimestamp(-800), arrivedAt: getTimestamp(0) },
  ]);
});

it('uses the reading of a running timer at an earlier arrival', () => {
  const result = runArrival(buildWalk({ legAgeSec: 1200 }), { atSec: -300 });

  expect(result.value.records).toMatchObject([
    { elapsedSec: 900, timeSource: 'timer' },
  ]);
});

it('marks an earlier arrival as an estimate if the leg had a pause', () => {
  const { walks } = applyCommands(
    buildHistory([buildWalk({ legAgeSec: 2100 })]),
    [-900, pauseChallenge('yamanote')],
    [-300, resumeChallenge('yamanote')]
  );

  const result = runArrival(walks[0], { atSec: -1140 });

  expect(result.value.records[0].timeSource).toBe('estimate');
});

it.each([10, 3 * HOUR_SEC])(
  'uses 5 km/h instead of a timer at %i s',
  (legAgeSec) => {
    const result = runArrival(buildWalk({ legAgeSec }));

    expect(result.value.records).toMatchObject([
      { elapsedSec: 960, timeSource: 'estimate' },
    ]);
  }
);

it('limits an estimate to the time since the previous arrival', () => {
  const result = runArrival(
    buildWalk({ legsDone: 1, status: 'paused', legAgeSec: 300 })
  );

  expect(result.value.records[1].elapsedSec).toBe(300);
});

it('moves createdAt to a first leg on an earlier date', () => {
  const result = runArrival(buildWalk(), { atSec: -DAY_SEC });

  expect(result.value.challenge.createdAt).toBe(getTimestamp(-DAY_SEC - 960));
});

it('runs the next leg from a recent arrival', () => {
  const result = runArrival(buildWalk({ legAgeSec: 1200 }), { atSec: -300 });

  expect(result.value.challenge).toMatchObject({
    status: 'walking',
    segmentStartedAt: getTimestamp(-300),
  });
});

it('pauses at a recent arrival with isOneStationAtATime', () => {
  const { challenge, records } = buildWalk({ legAgeSec: 1200 });
  const walk = {
    challenge: { ...challenge, isOneStationAtATime: true },
    records,
  };

  const result = runArrival(walk, { atSec: -300 });

  expect(result.value.challenge.pausedAt).toBe(getTimestamp(-300));
});

it('pauses at an arrival after which the next leg would be overdue', () => {
  const result = runArrival(buildWalk({ legAgeSec: DAY_SEC }), {
    atSec: -HOUR_SEC,
  });

  expect(result.value.challenge).toMatchObject({
    status: 'paused',
    pausedAt: getTimestamp(-HOUR_SEC),
  });
});

it.each([
  ['invalid_input', { legCount: 30 }],
  ['arrival_in_future', { atSec: 1 }],
  ['arrival_before_previous', { atSec: -120 }],
  ['line_locked', { isLocked: true }],
])('is rejected with %s for %j', (expectedCode, options) => {
  expect(runArrival(buildWalk({ legsDone: 1 }), options).error.code).toBe(
    expectedCode
  );
});

it('is rejected when it repeats a tap', () => {
  const walk = buildWalk();
  const command = recordMissedArrival(walk.challenge, {
    legCount: 1,
    arrivalMs: null,
  });
  const arrived = applyCommands(buildHistory([walk]), [0, command]);

  expect(runCommand(arrived, command, { atSec: 1 }).error.code).toBe(
    'command_outdated'
  );
});
