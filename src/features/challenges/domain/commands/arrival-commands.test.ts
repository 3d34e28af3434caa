import {
  applyCommands,
  buildHistory,
  buildWalk,
  runCommand,
} from '../../../../../tests/support/builders';
import { getTimestamp, START_TIME } from '../../../../../tests/support/clock';
import { calculateMovingMs } from '../leg-timer';
import { recordArrival, undoArrival } from './arrival-commands';
import { abandonChallenge } from './challenge-commands';
import {
  confirmLongLeg,
  pauseChallenge,
  resumeChallenge,
} from './timer-commands';

const walk = buildWalk({ legAgeSec: 0 });
const history = buildHistory([walk]);
const arrive = recordArrival(walk.challenge);
const undo = undoArrival('yamanote');
const pause = pauseChallenge('yamanote');
const resume = resumeChallenge('yamanote');

function getTimerSec({ walks }, atSec) {
  return (
    calculateMovingMs(walks[0].challenge, START_TIME + atSec * 1000) / 1000
  );
}

describe('recordArrival', () => {
  it('is rejected within 30 s of the start of the leg', () => {
    expect(runCommand(history, arrive, { atSec: 29.999 }).error.code).toBe(
      'command_outdated'
    );
  });

  it('is rejected while "Still walking?" is unanswered', () => {
    expect(runCommand(history, arrive, { atSec: 21_601 }).error.code).toBe(
      'command_outdated'
    );
  });

  it('is rejected while paused', () => {
    const paused = applyCommands(history, [60, pause]);

    expect(runCommand(paused, arrive, { atSec: 70 }).error.code).toBe(
      'command_outdated'
    );
  });

  it('is rejected when it repeats a tap on a leg already recorded', () => {
    const arrived = applyCommands(history, [60, arrive]);

    expect(runCommand(arrived, arrive, { atSec: 600 }).error.code).toBe(
      'command_outdated'
    );
  });

  it.each([
    [60.4, 60],
    [60.5, 61],
  ])('rounds %f s to %i s', (atSec, expectedSec) => {
    const next = applyCommands(history, [atSec, arrive]);

    expect(next.walks[0].records[0].elapsedSec).toBe(expectedSec);
  });

  it('starts the next leg at the arrival, with no paused time', () => {
    const next = applyCommands(
      history,
      [10, pause],
      [20, resume],
      [60, arrive]
    );

    expect(next.walks[0].challenge).toMatchObject({
      currentIndex: 1,
      segmentStartedAt: getTimestamp(60),
      pausedMsInSegment: 0,
    });
  });
});

describe('undoArrival', () => {
  it('clears the confirmation of a long leg', () => {
    const next = applyCommands(
      history,
      [30_000, confirmLongLeg('yamanote')],
      [30_000, arrive],
      [30_010, undo]
    );

    expect(next.walks[0].challenge.confirmedMovingMs).toBe(0);
  });

  it('restores the paused time of the leg', () => {
    const next = applyCommands(
      history,
      [300, pause],
      [900, resume],
      [900, arrive],
      [910, undo]
    );

    expect(getTimerSec(next, 910)).toBe(310);
  });

  it('keeps a pause taken after the arrival', () => {
    const next = applyCommands(
      history,
      [300, arrive],
      [305, pause],
      [345, resume],
      [350, undo]
    );

    expect(getTimerSec(next, 350)).toBe(310);
  });

  it('uses the record of a format 1 arrival, which has no previousTimer', () => {
    const { challenge, records } = buildWalk({ legsDone: 1, legAgeSec: 10 });
    const migrated = {
      challenge: { ...challenge, previousTimer: null },
      records,
    };

    const next = applyCommands(buildHistory([migrated]), [0, undo]);

    expect(getTimerSec(next, 0)).toBe(610);
  });

  it.each([
    ['after 60 s', 360],
    ['when the clock is set back', 299],
  ])('is rejected %s', (_name, atSec) => {
    const arrived = applyCommands(history, [300, arrive]);

    expect(runCommand(arrived, undo, { atSec }).error.code).toBe(
      'command_outdated'
    );
  });

  it('applies the undo window to requestedAtMs', () => {
    const requestedAtMs = Date.parse(getTimestamp(359));

    const next = applyCommands(
      history,
      [300, arrive],
      [400, undoArrival('yamanote', requestedAtMs)]
    );

    expect(next.walks[0].records).toEqual([]);
  });

  it('is rejected once the challenge is abandoned', () => {
    const abandoned = applyCommands(
      history,
      [300, arrive],
      [305, abandonChallenge('yamanote')]
    );

    expect(runCommand(abandoned, undo, { atSec: 310 }).error.code).toBe(
      'command_outdated'
    );
  });

  it('does not remove an earlier arrival when repeated', () => {
    const twoQuickLegs = buildWalk({
      legsDone: 2,
      startedAt: getTimestamp(-60),
      getLegSec: () => 30,
    });
    const undone = applyCommands(buildHistory([twoQuickLegs]), [1, undo]);

    expect(runCommand(undone, undo, { atSec: 2 }).error.code).toBe(
      'command_outdated'
    );
  });

  it('makes a completed challenge active again, and pauses the other', () => {
    const completed = buildHistory([
      buildWalk({ legsDone: 30, legAgeSec: 20 }),
      buildWalk({ lineId: 'ginza', legAgeSec: 5 }),
    ]);

    const next = applyCommands(completed, [0, undo]);

    expect(next.activeChallengeId).toBe('yamanote');
    expect(next.walks.map(({ challenge }) => challenge.status)).toEqual([
      'walking',
      'paused',
    ]);
  });
});
