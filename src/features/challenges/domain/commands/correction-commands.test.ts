import {
  applyCommands,
  buildHistory,
  buildWalk,
  runCommand,
} from '../../../../../tests/support/builders';
import { DAY_SEC, START_TIME } from '../../../../../tests/support/clock';
import { calculateMovingMs } from '../leg-timer';
import { editLegTime, removeLastArrival } from './correction-commands';

describe('editLegTime', () => {
  const walk = buildWalk({ legsDone: 1 });

  it.each([1, 600])('accepts %i s for a leg of 600 s', (elapsedSec) => {
    const next = applyCommands(buildHistory([walk]), [
      0,
      editLegTime(walk.records[0], elapsedSec),
    ]);

    expect(next.walks[0].records[0].elapsedSec).toBe(elapsedSec);
  });

  it.each([0, 601, 1.5, NaN])(
    'rejects %d s for a leg of 600 s',
    (elapsedSec) => {
      const result = runCommand(
        buildHistory([walk]),
        editLegTime(walk.records[0], elapsedSec)
      );

      expect(result.error.code).toBe('invalid_input');
    }
  );
});

describe('removeLastArrival', () => {
  it('does not count the time since a challenge was completed', () => {
    const walk = buildWalk({ legsDone: 30, legAgeSec: DAY_SEC });

    const next = applyCommands(buildHistory([walk]), [
      0,
      removeLastArrival(walk.records[29]),
    ]);

    expect(calculateMovingMs(next.walks[0].challenge, START_TIME)).toBe(
      600_000
    );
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
