import { toDayNumber } from '@/core/time/japan-time';

import { buildWalk } from '../../../../tests/support/builders';
import { findCertificateTimestamp, selectRecords } from './shared-records';

it('selects a leg across midnight by its arrival date', () => {
  const walk = buildWalk({ legsDone: 3, startedAt: '2027-01-07T23:45+09:00' });

  const records = selectRecords(walk, toDayNumber('2027-01-08T12:00+09:00'));

  expect(records.map(({ id }) => id)).toEqual(['yamanote-2', 'yamanote-3']);
});

it('finds no certificate timestamp while one station is unwalked', () => {
  const walk = buildWalk({ lineId: 'ginza', legsDone: 17 });

  expect(findCertificateTimestamp([walk], walk)).toBeNull();
});
