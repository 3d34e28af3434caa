import { undoArrival } from '@/features/challenges/domain/commands/arrival-commands';
import { removeLastArrival } from '@/features/challenges/domain/commands/correction-commands';
import {
  pauseChallenge,
  resumeChallenge,
} from '@/features/challenges/domain/commands/timer-commands';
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
import { recordMissedArrival } from './missed-arrival';
import { setMovingTime } from './moving-time';

const undo = undoArrival('yamanote');

/** The arrival leaves each of these challenges in a different state. */
const CHALLENGE_VARIANTS = [
  {},
  { isOneStationAtATime: true },
  { legsTotal: 2 },
];

function buildDayOldHistory(status, fields = {}) {
  const { challenge, records } = buildWalk({
    legsDone: 1,
    legAgeSec: DAY_SEC,
    status,
  });
  return buildHistory([{ challenge: { ...challenge, ...fields }, records }]);
}

/** The timer reads 3 h: 1 h yesterday, and 2 h since Resume. */
function buildResumedHistory(fields = {}) {
  return applyCommands(
    buildDayOldHistory('walking', fields),
    [-23 * HOUR_SEC, pauseChallenge('yamanote')],
    [-2 * HOUR_SEC, resumeChallenge('yamanote')]
  );
}

function applyRemoval(history) {
  const lastRecord = history.walks[0].records.at(-1);
  return applyCommands(history, [0, removeLastArrival(lastRecord)]);
}

function applyMissedArrival(history, { legCount = 1, atSec = 0 } = {}) {
  const arrival = { legCount, arrivalMs: START_TIME + atSec * 1000 };
  return applyCommands(history, [
    0,
    recordMissedArrival(history.walks[0].challenge, arrival),
  ]);
}

function readTimer({ walks: [{ challenge }] }) {
  return {
    status: challenge.status,
    movingSec: calculateMovingMs(challenge, START_TIME) / 1000,
  };
}

describe.each(CHALLENGE_VARIANTS)('Undo in a challenge with %j', (fields) => {
  it.each([0, -2 * HOUR_SEC, 600 - DAY_SEC])(
    'restores a 24 h running timer after an arrival at %i s',
    (atSec) => {
      const history = buildDayOldHistory('walking', fields);
      const arrived = applyMissedArrival(history, { atSec });

      const next = applyCommands(arrived, [0, undo]);

      expect(readTimer(next)).toEqual({ status: 'walking', movingSec: 86_400 });
    }
  );

  it.each([0, -300, -HOUR_SEC])(
    'restores the pauses of an overdue leg after an arrival at %i s',
    (atSec) => {
      const arrived = applyMissedArrival(buildResumedHistory(fields), {
        atSec,
      });

      const next = applyCommands(arrived, [0, undo]);

      expect(readTimer(next)).toEqual({ status: 'walking', movingSec: 10_800 });
    }
  );

  it('restores every field of a paused timer', () => {
    const paused = applyCommands(buildResumedHistory(fields), [
      -HOUR_SEC,
      pauseChallenge('yamanote'),
    ]);

    const next = applyCommands(applyMissedArrival(paused), [30, undo]);

    expect(next.walks[0].challenge).toMatchObject({
      status: 'paused',
      segmentStartedAt: getTimestamp(-DAY_SEC),
      pausedAt: getTimestamp(-HOUR_SEC),
      pausedMsInSegment: 75_600_000,
    });
  });

  it.each([0, -2 * HOUR_SEC])(
    'restores a timer paused at 0:00 after an arrival at %i s',
    (atSec) => {
      const history = buildDayOldHistory('paused', fields);
      const arrived = applyMissedArrival(history, { atSec });

      const next = applyCommands(arrived, [0, undo]);

      expect(readTimer(next)).toEqual({ status: 'paused', movingSec: 0 });
    }
  );
});

it('restores the reading of a paused timer when a split is undone', () => {
  const history = applyCommands(buildDayOldHistory('paused'), [
    -HOUR_SEC,
    setMovingTime('yamanote', 1300),
  ]);
  const arrived = applyMissedArrival(history, { legCount: 2, atSec: -600 });

  const next = applyCommands(arrived, [0, undo]);

  expect(readTimer(next)).toEqual({ status: 'paused', movingSec: 1300 });
});

it('restores createdAt when a first arrival on an earlier date is undone', () => {
  const history = buildHistory([buildWalk({ legAgeSec: 120 })]);
  const arrived = applyMissedArrival(history, { atSec: -DAY_SEC });

  const next = applyCommands(arrived, [0, undo]);

  expect(next.walks[0].challenge.createdAt).toBe(getTimestamp(-120));
});

describe('removal', () => {
  it('does not add a 5 km/h estimate to the timer', () => {
    const next = applyRemoval(applyMissedArrival(buildDayOldHistory('paused')));

    expect(readTimer(next)).toEqual({ status: 'paused', movingSec: 0 });
  });

  it('does not add the shares of a split 5 km/h estimate to the timer', () => {
    const arrived = applyMissedArrival(
      buildHistory([
        buildWalk({ legsDone: 1, legAgeSec: 900, status: 'paused' }),
      ]),
      { legCount: 2 }
    );

    const next = applyRemoval(applyRemoval(arrived));

    expect(readTimer(next)).toEqual({ status: 'paused', movingSec: 0 });
  });

  it('does not add the pauses of an overdue leg to the timer', () => {
    const next = applyRemoval(applyMissedArrival(buildResumedHistory()));

    expect(readTimer(next)).toEqual({ status: 'walking', movingSec: 10_800 });
  });

  it('returns the last share of a timed split to the timer', () => {
    const history = buildHistory([buildWalk({ legAgeSec: 2400 })]);

    const next = applyRemoval(applyMissedArrival(history, { legCount: 3 }));

    expect(readTimer(next)).toEqual({ status: 'walking', movingSec: 800 });
  });
});
