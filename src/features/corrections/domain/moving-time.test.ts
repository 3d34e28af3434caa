import {
  isLegOverdue,
  isLongLegUnconfirmed,
} from '@/features/challenges/domain/leg-timer';

import {
  applyCommands,
  buildHistory,
  buildWalk,
} from '../../../../tests/support/builders';
import { DAY_SEC, HOUR_SEC, START_TIME } from '../../../../tests/support/clock';
import { setMovingTime } from './moving-time';

function setDayOldTimer(movingSec) {
  const history = buildHistory([buildWalk({ legAgeSec: DAY_SEC })]);
  const next = applyCommands(history, [
    0,
    setMovingTime('yamanote', movingSec),
  ]);
  return next.walks[0].challenge;
}

it('confirms an entered time of over 6 hours', () => {
  const challenge = setDayOldTimer(7 * HOUR_SEC);

  expect(isLongLegUnconfirmed(challenge, START_TIME)).toBe(false);
});

it('confirms an entered time that is overdue', () => {
  const challenge = setDayOldTimer(HOUR_SEC);

  expect(isLegOverdue(challenge, START_TIME)).toBe(false);
});

it('keeps the 6 hour limit after an entered time that is not overdue', () => {
  const challenge = setDayOldTimer(600);

  expect(isLongLegUnconfirmed(challenge, START_TIME + 21_001_000)).toBe(true);
});
