import { mergeBackup } from '@/features/backup/domain/merge-backup';
import { isWalkConsistent } from '@/features/challenges/domain/walk';

import { buildWalk } from '../../../../tests/support/builders';
import { START_TIME } from '../../../../tests/support/clock';
import { planRecovery } from './recovery-plan';

const walk = buildWalk({ legsDone: 4, status: 'paused' });
const [first, , third, fourth] = walk.records;
const fullBackup = { activeChallengeId: null, walks: [walk], notes: new Map() };

function buildPartial(challenges, records) {
  return {
    challenges,
    hasUnreadableChallenges: challenges.length === 0,
    recordsByChallengeId: new Map([['yamanote', records]]),
    notes: new Map(),
    areNotesUnreadable: false,
  };
}

describe('one unreadable leg', () => {
  const partial = buildPartial([walk.challenge], [first, null, third, fourth]);

  it('is the only leg lost', () => {
    expect(planRecovery(partial, null, START_TIME).value).toMatchObject({
      readableLegCount: 3,
      lostLegCount: 1,
    });
  });

  it('splits the challenge into two consistent ones', () => {
    const { history } = planRecovery(partial, null, START_TIME).value;

    expect(history.walks.map(isWalkConsistent)).toEqual([true, true]);
  });

  it('comes back from a later restore, which doubles no leg', () => {
    const { history } = planRecovery(partial, null, START_TIME).value;

    const { walks } = mergeBackup(history, fullBackup).value;

    expect(walks.flatMap(({ records }) => records.map(({ id }) => id))).toEqual(
      ['yamanote-1', 'yamanote-2', 'yamanote-3', 'yamanote-4']
    );
  });

  it('is reported to take its note with it', () => {
    const notes = new Map([['yamanote-2', 'Radios']]);

    expect(
      planRecovery({ ...partial, notes }, null, START_TIME).value.areNotesLost
    ).toBe(true);
  });

  it('is filled from an older backup', () => {
    const olderWalk = buildWalk({
      legsDone: 2,
      status: 'paused',
      startedAt: walk.challenge.createdAt,
    });
    const backup = {
      activeChallengeId: null,
      walks: [olderWalk],
      notes: new Map(),
    };

    expect(
      planRecovery(partial, backup, START_TIME).value.history.walks
    ).toEqual([walk]);
  });
});

it('derives the route from the legs when the challenge is unreadable', () => {
  const { records } = buildWalk({
    direction: 'reverse',
    startIndex: 1,
    legsDone: 3,
  });

  const { history } = planRecovery(
    buildPartial([], records),
    null,
    START_TIME
  ).value;

  expect(history.walks[0].challenge).toMatchObject({
    id: 'yamanote',
    direction: 'reverse',
    startIndex: 1,
    legsDone: 3,
    status: 'paused',
  });
});

it('fills a missing leg from the backup at its own position', () => {
  const partial = buildPartial([walk.challenge], [first, third, fourth]);

  expect(
    planRecovery(partial, fullBackup, START_TIME).value.history.walks
  ).toEqual([walk]);
});

it('does not reopen a damaged challenge that was abandoned', () => {
  const { challenge } = buildWalk({ legsDone: 4, status: 'abandoned' });

  const { history } = planRecovery(
    buildPartial([challenge], [first]),
    null,
    START_TIME
  ).value;

  expect(history.walks[0].challenge.status).toBe('abandoned');
});
