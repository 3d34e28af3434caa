import { buildWalk } from '../../../../tests/support/builders';
import { START_TIME } from '../../../../tests/support/clock';
import { markChallengePaused } from './transitions';
import { ensureActiveChallenge } from './walk-history';

it('activates a challenge with legs before a later one that never began', () => {
  const begun = buildWalk({ id: 'begun', status: 'paused', legsDone: 2 });
  const ready = buildWalk({ id: 'never-began', status: 'ready' });
  const challenge = markChallengePaused(ready.challenge, START_TIME);

  const history = ensureActiveChallenge({
    walks: [begun, { ...ready, challenge }],
    activeChallengeId: null,
  });

  expect(history.activeChallengeId).toBe('begun');
});
