import { undoArrival } from '@/features/challenges/domain/commands/arrival-commands';
import { removeLastArrival } from '@/features/challenges/domain/commands/correction-commands';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';

import {
  applyCommands,
  buildHistory,
  buildWalk,
} from '../../../../tests/support/builders';
import { DAY_SEC, HOUR_SEC, START_TIME } from '../../../../tests/support/clock';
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

it('does not add a removed 5 km/h estimate to the timer', () => {
  const arrived = applyMissedArrival(buildDayOldHistory('paused'));

  const next = applyCommands(arrived, [
    0,
    removeLastArrival(arrived.walks[0].records[1]),
  ]);

  expect(readTimer(next)).toEqual({ status: 'paused', movingSec: 0 });
});
