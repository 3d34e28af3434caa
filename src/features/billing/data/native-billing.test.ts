import { createNativeBilling } from './native-billing';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
  addNetworkStateListener: () => {},
}));

const ONE_TIME_ID = 'app.hitoeki.all_lines';
const SUBSCRIPTION_ID = 'app.hitoeki.all_lines_subscription';
const NOW = '2027-01-09T03:00:00.000Z';
const ONE_HOUR_MS = 3_600_000;
const ACTIVE = expect.objectContaining({ active: true, checkedAt: NOW });
const INACTIVE = expect.objectContaining({ active: false, checkedAt: NOW });
const STORE_UNAVAILABLE = { name: 'AppError', code: 'store_unavailable' };

const BASE_PLAN = {
  formattedPrice: '¥200',
  billingPeriod: 'P1M',
  offerId: null,
  offerToken: 'base-token',
};
const DISCOUNT = {
  ...BASE_PLAN,
  formattedPrice: '¥100',
  offerId: 'discount',
  offerToken: 'discount-token',
};

function buildPurchase(overrides = {}) {
  return {
    token: 'token-1',
    productIds: [ONE_TIME_ID],
    state: 'purchased',
    isAcknowledged: false,
    ...overrides,
  };
}

function setUpBilling({
  purchases = [],
  oneTimeOffers = [{ formattedPrice: '¥980' }],
  subscriptionOffers = [BASE_PLAN],
  purchaseResult = { status: 'completed', purchases: [buildPurchase()] },
} = {}) {
  const nativeModule = {
    queryOffers: jest.fn(async (_productId, productType) =>
      productType === 'oneTime' ? oneTimeOffers : subscriptionOffers
    ),
    queryPurchases: jest.fn().mockResolvedValue(purchases),
    launchPurchase: jest.fn().mockResolvedValue(purchaseResult),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue('synced'),
    addListener: jest.fn(),
  };
  return { nativeModule, billing: createNativeBilling(nativeModule) };
}

async function emitPurchaseUpdate(nativeModule, purchase) {
  const [, nativeListener] = nativeModule.addListener.mock.lastCall;
  nativeListener({ purchases: [purchase] });
  await jest.advanceTimersByTimeAsync(0);
}

function createUnsettledPromise() {
  return new Promise(() => {});
}

function resolveAfterDelay(value, delayMs) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

function spyOnWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('without the native module', () => {
  it.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
    'rejects %s',
    async (methodName) => {
      const billing = createNativeBilling(null);

      await expect(billing[methodName](ONE_TIME_ID)).rejects.toMatchObject(
        STORE_UNAVAILABLE
      );
    }
  );

  it('accepts and removes a listener', () => {
    const billing = createNativeBilling(null);

    const removeListener = billing.addEntitlementListener(jest.fn());

    expect(removeListener).not.toThrow();
  });
});

describe('getOffers', () => {
  it('lists the store prices with the one-time offer first', async () => {
    const { billing } = setUpBilling();

    expect(await billing.getOffers()).toEqual([
      { kind: 'oneTime', productId: ONE_TIME_ID, price: '¥980' },
      {
        kind: 'subscription',
        productId: SUBSCRIPTION_ID,
        price: '¥200',
        period: { unit: 'month', count: 1 },
      },
    ]);
  });

  it('lists the base plan price instead of a discount', async () => {
    const { billing } = setUpBilling({
      subscriptionOffers: [DISCOUNT, BASE_PLAN],
    });

    const [, subscription] = await billing.getOffers();

    expect(subscription.price).toBe('¥200');
  });

  it('omits a product that the store does not sell', async () => {
    const { billing } = setUpBilling({ subscriptionOffers: [] });

    expect(await billing.getOffers()).toMatchObject([{ kind: 'oneTime' }]);
  });

  it('rejects when the store sells neither product', async () => {
    const { billing } = setUpBilling({
      oneTimeOffers: [],
      subscriptionOffers: [],
    });

    await expect(billing.getOffers()).rejects.toMatchObject(STORE_UNAVAILABLE);
  });

  it('rejects a subscription without a period', async () => {
    const { billing } = setUpBilling({
      subscriptionOffers: [{ formattedPrice: '¥200' }],
    });

    await expect(billing.getOffers()).rejects.toMatchObject(STORE_UNAVAILABLE);
  });

  it('keeps the native error as the cause', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryOffers.mockRejectedValue(new Error('NETWORK_ERROR'));

    await expect(billing.getOffers()).rejects.toHaveProperty(
      'cause.message',
      'NETWORK_ERROR'
    );
  });
});

describe('getEntitlement', () => {
  it.each([ONE_TIME_ID, SUBSCRIPTION_ID])(
    'is active when %s is owned',
    async (productId) => {
      const { billing } = setUpBilling({
        purchases: [buildPurchase({ productIds: [productId] })],
      });

      expect(await billing.getEntitlement()).toEqual(ACTIVE);
    }
  );

  it('is active offline when the store cache holds a purchase', async () => {
    const { billing, nativeModule } = setUpBilling({
      purchases: [buildPurchase()],
    });
    nativeModule.queryOffers.mockRejectedValue(new Error('NETWORK_ERROR'));

    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });

  it('is inactive when a reachable store reports no purchases', async () => {
    const { billing } = setUpBilling();

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  it.each(['pending', 'suspended', 'unspecified', 'inactive', 'unverified'])(
    'is inactive when the only purchase is %s',
    async (state) => {
      const { billing } = setUpBilling({
        purchases: [buildPurchase({ state })],
      });

      expect(await billing.getEntitlement()).toEqual(INACTIVE);
    }
  );

  it('is inactive when only an unknown product is owned', async () => {
    const { billing } = setUpBilling({
      purchases: [buildPurchase({ productIds: ['unknown'] })],
    });

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  it('rejects an empty purchase list when the product query fails', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryOffers.mockRejectedValue(new Error('NETWORK_ERROR'));

    await expect(billing.getEntitlement()).rejects.toMatchObject(
      STORE_UNAVAILABLE
    );
  });

  it('rejects an empty purchase list when the product query is empty', async () => {
    const { billing } = setUpBilling({
      oneTimeOffers: [],
      subscriptionOffers: [],
    });

    await expect(billing.getEntitlement()).rejects.toMatchObject(
      STORE_UNAVAILABLE
    );
  });

  it('is active when a purchase completes during the product query', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryOffers.mockImplementation(async () => {
      nativeModule.queryPurchases.mockResolvedValue([buildPurchase()]);
      return [BASE_PLAN];
    });

    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });
});

describe('purchase', () => {
  it('grants a paid purchase', async () => {
    const { billing } = setUpBilling();

    expect(await billing.purchase(ONE_TIME_ID)).toEqual({
      status: 'purchased',
      entitlement: ACTIVE,
    });
  });

  it('buys the base plan of the subscription', async () => {
    const { billing, nativeModule } = setUpBilling({
      subscriptionOffers: [DISCOUNT, BASE_PLAN],
    });

    await billing.purchase(SUBSCRIPTION_ID);

    expect(nativeModule.launchPurchase).toHaveBeenCalledWith(
      SUBSCRIPTION_ID,
      'base-token'
    );
  });

  it.each(['cancelled', 'pending'])(
    'grants nothing when the result is %s',
    async (status) => {
      const { billing } = setUpBilling({ purchaseResult: { status } });

      expect(await billing.purchase(ONE_TIME_ID)).toEqual({ status });
    }
  );

  it('is pending when the sheet completes with an unpaid purchase', async () => {
    const purchases = [buildPurchase({ state: 'pending' })];
    const { billing } = setUpBilling({
      purchaseResult: { status: 'completed', purchases },
    });

    expect(await billing.purchase(ONE_TIME_ID)).toEqual({ status: 'pending' });
  });

  it('rejects an unverified purchase', async () => {
    const purchases = [buildPurchase({ state: 'unverified' })];
    const { billing } = setUpBilling({
      purchaseResult: { status: 'completed', purchases },
    });

    await expect(billing.purchase(ONE_TIME_ID)).rejects.toMatchObject(
      STORE_UNAVAILABLE
    );
  });

  it.each(['purchased', 'pending'])(
    'reports the %s state of an already owned product',
    async (state) => {
      const { billing, nativeModule } = setUpBilling({
        purchaseResult: { status: 'alreadyOwned' },
        purchases: [buildPurchase({ state })],
      });
      nativeModule.queryPurchases.mockResolvedValueOnce([]);

      const outcome = await billing.purchase(ONE_TIME_ID);

      expect(outcome.status).toBe(state);
    }
  );

  it('rejects a product that the store does not sell', async () => {
    const { billing } = setUpBilling({ oneTimeOffers: [] });

    await expect(billing.purchase(ONE_TIME_ID)).rejects.toMatchObject(
      STORE_UNAVAILABLE
    );
  });

  it('rejects when the store declines the payment', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.launchPurchase.mockRejectedValue(
      new Error('BILLING_UNAVAILABLE')
    );

    await expect(billing.purchase(ONE_TIME_ID)).rejects.toMatchObject(
      STORE_UNAVAILABLE
    );
  });

  it('opens one payment sheet for concurrent calls', async () => {
    const { billing, nativeModule } = setUpBilling();

    await Promise.all([
      billing.purchase(ONE_TIME_ID),
      billing.purchase(ONE_TIME_ID),
    ]);

    expect(nativeModule.launchPurchase).toHaveBeenCalledTimes(1);
  });

  it('succeeds on a retry after a failure', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.launchPurchase.mockRejectedValueOnce(new Error('ERROR'));
    await Promise.allSettled([billing.purchase(ONE_TIME_ID)]);

    const outcome = await billing.purchase(ONE_TIME_ID);

    expect(outcome.status).toBe('purchased');
  });
});

describe('restore', () => {
  it('finds a purchase that the synchronization loaded', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.queryPurchases.mockResolvedValue([buildPurchase()]);
      return 'synced';
    });

    expect(await billing.restore()).toEqual({
      status: 'checked',
      entitlement: ACTIVE,
    });
  });

  it('is inactive when there is nothing to restore', async () => {
    const { billing } = setUpBilling();

    expect(await billing.restore()).toEqual({
      status: 'checked',
      entitlement: INACTIVE,
    });
  });

  it('is cancelled when the user dismisses the sign-in prompt', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.syncPurchases.mockResolvedValue('cancelled');

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  it('rejects a cancellation that is reported while offline', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.syncPurchases.mockResolvedValue('cancelled');
    nativeModule.queryOffers.mockRejectedValue(new Error('networkError'));

    await expect(billing.restore()).rejects.toMatchObject(STORE_UNAVAILABLE);
  });

  it('rejects when the synchronization fails', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.syncPurchases.mockRejectedValue(new Error('networkError'));

    await expect(billing.restore()).rejects.toMatchObject(STORE_UNAVAILABLE);
  });
});

describe('acknowledgement', () => {
  it('acknowledges a new purchase', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.purchase(ONE_TIME_ID);

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('acknowledges a payment that completes later', async () => {
    const { nativeModule } = setUpBilling();

    await emitPurchaseUpdate(nativeModule, buildPurchase());

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it.each(['purchased', 'inactive'])(
    'acknowledges a purchase in state %s on refresh',
    async (state) => {
      const { billing, nativeModule } = setUpBilling({
        purchases: [buildPurchase({ state })],
      });

      await billing.getEntitlement();

      expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
    }
  );

  it.each([
    { state: 'pending' },
    { state: 'unverified' },
    { isAcknowledged: true },
    { productIds: ['unknown'] },
  ])('skips a purchase with %j', async (overrides) => {
    const { billing, nativeModule } = setUpBilling({
      purchases: [buildPurchase(overrides)],
    });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants a paid purchase whose acknowledgement fails', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('ERROR'));
    spyOnWarnings();

    const outcome = await billing.purchase(ONE_TIME_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome.status).toBe('purchased');
  });

  it('grants a paid purchase without waiting for its acknowledgement', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.acknowledgePurchase.mockReturnValue(createUnsettledPromise());

    const outcome = await billing.purchase(ONE_TIME_ID);

    expect(outcome.status).toBe('purchased');
  });

  it('logs a failed acknowledgement', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('ERROR'));
    const warnSpy = spyOnWarnings();

    await billing.purchase(ONE_TIME_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(warnSpy).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'acknowledgePurchase failed' })
    );
  });
});

describe('timeouts', () => {
  it.each([
    ['getOffers', 'queryOffers'],
    ['purchase', 'queryOffers'],
    ['getEntitlement', 'queryPurchases'],
    ['restore', 'queryPurchases'],
  ])('rejects %s when %s takes 15 seconds', async (methodName, queryName) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule[queryName].mockReturnValue(createUnsettledPromise());
    const onRejected = jest.fn();

    billing[methodName](ONE_TIME_ID).catch(onRejected);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onRejected).toHaveBeenCalledWith(
      expect.objectContaining(STORE_UNAVAILABLE)
    );
  });

  it('accepts a query that responds just before the timeout', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.queryPurchases.mockReturnValue(
      resolveAfterDelay([buildPurchase()], 14_999)
    );

    const entitlement = billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(15_000);

    await expect(entitlement).resolves.toMatchObject({ active: true });
  });

  it('does not time out the payment sheet', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.launchPurchase.mockReturnValue(
      resolveAfterDelay({ status: 'pending' }, ONE_HOUR_MS)
    );

    const outcome = billing.purchase(ONE_TIME_ID);
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    await expect(outcome).resolves.toEqual({ status: 'pending' });
  });

  it('does not time out the sign-in prompt', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.syncPurchases.mockReturnValue(
      resolveAfterDelay('synced', ONE_HOUR_MS)
    );

    const outcome = billing.restore();
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    await expect(outcome).resolves.toMatchObject({ status: 'checked' });
  });
});

describe('addEntitlementListener', () => {
  function setUpListener(options) {
    const { billing, nativeModule } = setUpBilling(options);
    const listener = jest.fn();
    const removeListener = billing.addEntitlementListener(listener);
    return { nativeModule, listener, removeListener };
  }

  it('grants access when a pending payment completes', async () => {
    const { nativeModule, listener } = setUpListener();

    await emitPurchaseUpdate(nativeModule, buildPurchase());

    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  it('revokes access after a refund', async () => {
    const { nativeModule, listener } = setUpListener();

    await emitPurchaseUpdate(
      nativeModule,
      buildPurchase({ state: 'inactive' })
    );

    expect(listener.mock.calls).toEqual([[INACTIVE]]);
  });

  it('keeps access after a refund when the other product is owned', async () => {
    const { nativeModule, listener } = setUpListener({
      purchases: [
        buildPurchase({ token: 'token-2', productIds: [SUBSCRIPTION_ID] }),
      ],
    });

    await emitPurchaseUpdate(
      nativeModule,
      buildPurchase({ state: 'inactive' })
    );

    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  it('does not revoke access while the store is unreachable', async () => {
    const { nativeModule, listener } = setUpListener();
    nativeModule.queryOffers.mockRejectedValue(new Error('NETWORK_ERROR'));
    spyOnWarnings();

    await emitPurchaseUpdate(
      nativeModule,
      buildPurchase({ state: 'inactive' })
    );

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a removed listener', async () => {
    const { nativeModule, listener, removeListener } = setUpListener();
    removeListener();

    await emitPurchaseUpdate(nativeModule, buildPurchase());

    expect(listener).not.toHaveBeenCalled();
  });
});
