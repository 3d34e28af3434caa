import { createFakeBilling } from './fakeBilling';

const ONE_TIME_ID = 'app.hitoeki.all_lines';
const NOW = '2027-01-09T03:00:00.000Z';
const INACTIVE = {
  active: false,
  checkedAt: NOW,
  hasSubscription: false,
  hasPendingPayment: false,
};
const ACTIVE = { ...INACTIVE, active: true };
const METHOD_NAMES = ['getOffers', 'purchase', 'restore', 'getEntitlement'];

function addListenerMock(billing) {
  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('createFakeBilling', () => {
  it('offers a one-time purchase and a monthly subscription', async () => {
    expect(await createFakeBilling().getOffers()).toEqual([
      { kind: 'oneTime', productId: ONE_TIME_ID, price: '¥980' },
      {
        kind: 'subscription',
        productId: 'app.hitoeki.all_lines_subscription',
        price: '¥200',
        period: { unit: 'month', count: 1 },
      },
    ]);
  });

  it('starts without an entitlement', async () => {
    expect(await createFakeBilling().getEntitlement()).toEqual(INACTIVE);
  });

  it('starts entitled when given a purchased product', async () => {
    const billing = createFakeBilling({ purchasedProductId: ONE_TIME_ID });

    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });

  it.each([
    ['succeed', { status: 'purchased', entitlement: ACTIVE }],
    ['cancel', { status: 'cancelled' }],
    ['pending', { status: 'pending' }],
  ])('resolves a purchase in %s mode', async (mode, expectedOutcome) => {
    const billing = createFakeBilling({ mode });

    expect(await billing.purchase(ONE_TIME_ID)).toEqual(expectedOutcome);
  });

  it.each(['cancel', 'pending'])('grants nothing in %s mode', async (mode) => {
    const billing = createFakeBilling({ mode });

    await billing.purchase(ONE_TIME_ID);

    expect(await billing.getEntitlement()).toMatchObject({ active: false });
  });

  it('lists the initial pending payment', async () => {
    const billing = createFakeBilling({ pendingProductId: ONE_TIME_ID });

    expect(await billing.getEntitlement()).toMatchObject({
      hasPendingPayment: true,
    });
  });

  it.each([
    ['getOffers', 'no-response'],
    ['purchase', 'sheet-open'],
  ])('never settles %s in %s mode', async (methodName, mode) => {
    const billing = createFakeBilling({ mode });
    const onSettled = jest.fn();

    billing[methodName](ONE_TIME_ID).finally(onSettled);
    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('rejects an unknown product', async () => {
    await expect(createFakeBilling().purchase('unknown')).rejects.toMatchObject(
      { code: 'store_unavailable' }
    );
  });

  it('restores the last purchase', async () => {
    const billing = createFakeBilling();
    await billing.purchase(ONE_TIME_ID);

    expect(await billing.restore()).toEqual({
      status: 'checked',
      entitlement: ACTIVE,
    });
  });

  it('cancels a restore in cancel mode', async () => {
    const billing = createFakeBilling({ mode: 'cancel' });

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  it.each(METHOD_NAMES)(
    'rejects %s in unavailable mode',
    async (methodName) => {
      const billing = createFakeBilling({ mode: 'unavailable' });

      await expect(billing[methodName](ONE_TIME_ID)).rejects.toMatchObject({
        code: 'store_unavailable',
      });
    }
  );

  it.each(METHOD_NAMES)(
    'resolves %s after 3 seconds in delay mode',
    async (methodName) => {
      const billing = createFakeBilling({ mode: 'delay' });

      const resolvedAt = billing[methodName](ONE_TIME_ID).then(() =>
        new Date().toISOString()
      );
      await jest.runAllTimersAsync();

      expect(await resolvedAt).toBe('2027-01-09T03:00:03.000Z');
    }
  );

  it('applies a new mode to later calls', async () => {
    const billing = createFakeBilling({ mode: 'unavailable' });

    billing.setMode('succeed');

    expect(await billing.getOffers()).toHaveLength(2);
  });

  it('notifies listeners when a pending purchase completes', async () => {
    const billing = createFakeBilling({ mode: 'pending' });
    const listener = addListenerMock(billing);
    await billing.purchase(ONE_TIME_ID);

    billing.completePendingPurchase();

    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  it('completes nothing when no purchase is pending', () => {
    const billing = createFakeBilling();
    const listener = addListenerMock(billing);

    billing.completePendingPurchase();

    expect(listener).not.toHaveBeenCalled();
  });

  it('notifies listeners of a refund', () => {
    const billing = createFakeBilling({ purchasedProductId: ONE_TIME_ID });
    const listener = addListenerMock(billing);

    billing.refundPurchase();

    expect(listener.mock.calls).toEqual([[INACTIVE]]);
  });

  it('does not call a removed listener', () => {
    const billing = createFakeBilling({ purchasedProductId: ONE_TIME_ID });
    const listener = jest.fn();
    const removeListener = billing.addEntitlementListener(listener);
    removeListener();

    billing.refundPurchase();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports each change of the owned product', async () => {
    const onPurchaseChange = jest.fn();
    const billing = createFakeBilling({ onPurchaseChange });

    await billing.purchase(ONE_TIME_ID);
    billing.refundPurchase();

    expect(onPurchaseChange.mock.calls).toEqual([[ONE_TIME_ID], [null]]);
  });
});
