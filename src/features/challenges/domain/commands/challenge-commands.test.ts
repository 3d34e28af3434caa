import {
  applyCommands,
  buildHistory,
  buildWalk,
  runCommand,
} from '../../../../../tests/support/builders';
import { findActiveWalk } from '../walk-history';
import {
  abandonChallenge,
  deleteChallenge,
  startChallenge,
} from './challenge-commands';

const ginzaRoute = {
  lineId: 'ginza',
  direction: 'forward',
  startIndex: 0,
  legsTotal: 18,
};

describe('startChallenge', () => {
  it.each([18, 19, -1])(
    'rejects startIndex %i on a line of 19 stations',
    (startIndex) => {
      const result = runCommand(
        buildHistory([]),
        startChallenge({ ...ginzaRoute, startIndex })
      );

      expect(result.error.code).toBe('invalid_input');
    }
  );

  it('rejects a locked line', () => {
    const result = runCommand(buildHistory([]), startChallenge(ginzaRoute), {
      isLocked: true,
    });

    expect(result.error.code).toBe('line_locked');
  });
});

it.each([
  ['abandoned', abandonChallenge],
  ['deleted', deleteChallenge],
])(
  'activates the most recently paused challenge when the active one is %s',
  (_name, createCommand) => {
    const history = buildHistory([
      buildWalk({ id: 'recent', status: 'paused', legAgeSec: 100 }),
      buildWalk({ id: 'old', status: 'paused', legAgeSec: 900 }),
      buildWalk({ id: 'active' }),
    ]);

    const next = applyCommands(history, [0, createCommand('active')]);

    expect(findActiveWalk(next).challenge).toMatchObject({
      id: 'recent',
      status: 'paused',
    });
  }
);

it('does not abandon a completed challenge', () => {
  const history = buildHistory([buildWalk({ legsDone: 30 })]);

  expect(runCommand(history, abandonChallenge('yamanote')).error.code).toBe(
    'command_outdated'
  );
});
