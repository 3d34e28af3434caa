import { buildWalk } from '../../../../tests/support/builders';
import { findCertificateTimestamp } from './shared-records';

it('finds no certificate timestamp while one station is unwalked', () => {
  const walk = buildWalk({ lineId: 'ginza', legsDone: 17 });

  expect(findCertificateTimestamp([walk], walk)).toBeNull();
});
