import {
  applyCommands,
  buildHistory,
  buildWalk,
  runCommand,
} from '../../../../../tests/support/builders';
import { HOUR_SEC, START_TIME } from '../../../../../tests/support/clock';
import { calculateMovingMs, isLongLegUnconfirmed } from '../leg-timer';
import { recordArrival } from './arrival-commands';
import {
  confirmLongLeg,
  pauseChallenge,
  resumeChallenge,
  startFirstLeg,
} from './timer-commands';

const pause = pauseChallenge('yamanote');
const resume = resumeChallenge('yamanote');
const ready = buildHistory([buildWalk({ status: 'ready' })]);
const walking = buildHistory([buildWalk({ legAgeSec: 0 })]);

it('resumes into ready when paused before the first leg', () => {
  const next = applyCommands(ready, [0, pause], [10, resume]);

  expect(next.walks[0].challenge.status).toBe('ready');
});

it('does not start the first leg on a locked line', () => {
  expect(
    runCommand(ready, startFirstLeg('yamanote'), { isLocked: true }).error.code
  ).toBe('line_locked');
});

it('does not restart the timer of a leg under way', () => {
  expect(runCommand(walking, startFirstLeg('yamanote')).error.code).toBe(
    'command_outdated'
  );
});

it('rejects a second pause, which would count the first as moving time', () => {
  const paused = applyCommands(walking, [10, pause]);

  expect(runCommand(paused, pause, { atSec: 50 }).error.code).toBe(
    'command_outdated'
  );
});

it('adds up several pauses', () => {
  const next = applyCommands(
    walking,
    [10, pause],
    [30, resume],
    [40, pause],
    [45, resume]
  );

  expect(next.walks[0].challenge.pausedMsInSegment).toBe(25_000);
});

it('adds no negative pause when the clock is set back', () => {
  const next = applyCommands(walking, [100, pause], [40, resume]);

  expect(next.walks[0].challenge.pausedMsInSegment).toBe(0);
});

it('measures a long leg in moving time', () => {
  const next = applyCommands(
    walking,
    [HOUR_SEC, pause],
    [20 * HOUR_SEC, resume]
  );

  expect(
    isLongLegUnconfirmed(
      next.walks[0].challenge,
      START_TIME + 21 * HOUR_SEC * 1000
    )
  ).toBe(false);
});

it('applies Keep to one leg only', () => {
  const arrive = recordArrival(walking.walks[0].challenge);

  const next = applyCommands(
    walking,
    [7 * HOUR_SEC, confirmLongLeg('yamanote')],
    [8 * HOUR_SEC, arrive]
  );

  expect(next.walks[0].challenge.confirmedMovingMs).toBe(0);
});

it('keeps the time already measured when the clock is set back during a pause', () => {
  const next = applyCommands(walking, [600, pause], [-HOUR_SEC, resume]);

  expect(
    calculateMovingMs(next.walks[0].challenge, START_TIME - HOUR_SEC * 1000)
  ).toBe(600_000);
});
