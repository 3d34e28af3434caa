import {
  applyCommands,
  buildHistory,
  buildWalk,
  runCommand,
} from '../../../../../tests/support/builders';
import {
  DAY_SEC,
  HOUR_SEC,
  START_TIME,
} from '../../../../../tests/support/clock';
import { calculateMovingMs } from '../leg-timer';
import { removeLastArrival } from './correction-commands';

describe('removeLastArrival', () => {
  it('does not count the time since a challenge was completed', () => {
    const walk = buildWalk({ legsDone: 30, legAgeSec: HOUR_SEC });

    const next = applyCommands(buildHistory([walk]), [
      0,
      removeLastArrival(walk.records[29]),
    ]);

    expect(calculateMovingMs(next.walks[0].challenge, START_TIME)).toBe(
      600_000
    );
  });

  it.each([
    ['running', 2],
    ['completed', 30],
  ])('resets the timer of a %s challenge on a later day', (_name, legsDone) => {
    const walk = buildWalk({ legsDone, legAgeSec: DAY_SEC });

    const next = applyCommands(buildHistory([walk]), [
      0,
      removeLastArrival(walk.records.at(-1)),
    ]);

    expect(calculateMovingMs(next.walks[0].challenge, START_TIME)).toBe(0);
  });

  it('restores the timer of a walk that crosses midnight', () => {
    const walk = buildWalk({
      legsDone: 1,
      startedAt: '2027-01-09T23:45+09:00',
    });

    const next = applyCommands(buildHistory([walk]), [
      12 * HOUR_SEC + 300,
      removeLastArrival(walk.records[0]),
    ]);

    expect(
      calculateMovingMs(
        next.walks[0].challenge,
        Date.parse('2027-01-10T00:05+09:00')
      )
    ).toBe(1_200_000);
  });

  it('leaves an abandoned challenge abandoned', () => {
    const walk = buildWalk({ legsDone: 2, status: 'abandoned' });

    const next = applyCommands(buildHistory([walk]), [
      0,
      removeLastArrival(walk.records[1]),
    ]);

    expect(next.walks[0].challenge).toMatchObject({
      status: 'abandoned',
      legsDone: 1,
    });
  });

  it('is rejected for a leg that is not the last', () => {
    const walk = buildWalk({ legsDone: 2 });

    expect(
      runCommand(buildHistory([walk]), removeLastArrival(walk.records[0])).error
        .code
    ).toBe('command_outdated');
  });
});
