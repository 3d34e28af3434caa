import { parseBillingPeriod } from './billing-period';

describe('parseBillingPeriod', () => {
  it.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P12M', { unit: 'month', count: 12 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses %s', (isoDuration, expectedPeriod) => {
    expect(parseBillingPeriod(isoDuration)).toEqual(expectedPeriod);
  });

  it.each(['', '1M', 'P0M', 'P1H', 'PT1M', 'P1Y6M'])(
    'returns null for "%s"',
    (isoDuration) => {
      expect(parseBillingPeriod(isoDuration)).toBeNull();
    }
  );
});
