import { buildWalk } from '../../../../tests/support/builders';
import { HOUR_SEC, START_TIME } from '../../../../tests/support/clock';
import { estimateRemainingSec } from './finish-estimate';

it('does not shorten the later legs when the current one overruns', () => {
  const walk = buildWalk({
    lineId: 'ginza',
    startIndex: 16,
    legAgeSec: HOUR_SEC,
  });

  expect(estimateRemainingSec(walk, START_TIME)).toBe(576);
});
