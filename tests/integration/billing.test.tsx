// Runs the app on the real billing adapter. Only the native module and
// expo-network are mocked. Each Jest project runs the cases of its own store.
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createNativeBilling } from '@/features/billing/data/native-billing';
import { PRODUCT_IDS } from '@/features/billing/domain/products';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  queryButton,
  selectOption,
  setAppState,
  suspendApp,
} from '../support/actions';
import { DAY_SEC } from '../support/clock';
import { relaunchApp, renderApp } from '../support/render-app';
import { delayNextWrite, readStoredSettings } from '../support/storage';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const ONLINE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const UNVALIDATED = { ...ONLINE, isInternetReachable: false };
const OFFLINE = {
  type: 'NONE',
  isConnected: false,
  isInternetReachable: false,
};

const PAID = {
  token: 'one-time-token',
  productIds: [PRODUCT_IDS.oneTime],
  state: 'purchased',
  isAcknowledged: false,
};
const PENDING = { ...PAID, state: 'pending' };
const SUBSCRIPTION = {
  ...PAID,
  token: 'subscription-token',
  productIds: [PRODUCT_IDS.subscription],
};

const OFFERS = {
  oneTime: [{ formattedPrice: '¥980' }],
  subscription: [{ formattedPrice: '¥200', billingPeriod: 'P1M' }],
};

const BUY_LABEL = 'Unlock for ¥980';
const SUBSCRIBE_LABEL = 'Subscribe for ¥200/month';
const PENDING_TEXT = 'Your payment is pending';
const UNAVAILABLE_TEXT = 'Store unavailable, try again';

/** `queryOffers` succeeds on any `network`, as it does from Play's cache. */
async function renderNativeApp({
  network = ONLINE,
  purchases = [],
  ...options
} = {}) {
  getNetworkStateAsync.mockResolvedValue(network);
  const nativeModule = {
    queryOffers: jest.fn(async (_productId, type) => OFFERS[type]),
    queryPurchases: jest.fn(async () => purchases),
    launchPurchase: jest.fn(() => new Promise(() => {})),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => 'synced'),
    addListener: jest.fn(),
  };
  const billing = createNativeBilling(nativeModule);
  return { nativeModule, services: await renderApp({ billing, ...options }) };
}

function renderUnlock(options) {
  return renderNativeApp({ path: '/unlock', isUnlocked: false, ...options });
}

/** Play lists a pending payment as a purchase. The App Store lists nothing. */
async function renderPendingPayment() {
  const app = await renderUnlock();
  app.nativeModule.launchPurchase.mockImplementationOnce(async () => {
    if (Platform.OS === 'ios') return { status: 'pending' };
    app.nativeModule.queryPurchases.mockResolvedValue([PENDING]);
    return { status: 'completed', purchases: [PENDING] };
  });
  await pressButton(BUY_LABEL);
  return app;
}

async function relaunchToUnlock({ nativeModule, services }, closedSec = 60) {
  const billing = createNativeBilling(nativeModule);
  await relaunchApp({ ...services, billing }, closedSec);
  await pressButton(/^Chuo Line/);
}

async function emitPurchases(nativeModule, purchases) {
  const [, listener] = nativeModule.addListener.mock.lastCall;
  listener({ purchases });
  await advanceTime(0);
}

async function emitNetworkState(network) {
  getNetworkStateAsync.mockResolvedValue(network);
  const [listener] = addNetworkStateListener.mock.lastCall;
  listener(network);
  await advanceTime(0);
}

async function readEntitlementActive() {
  return (await readStoredSettings()).entitlementActive;
}

describe('an empty purchase list with cached products', () => {
  it.each([
    ['offline', OFFLINE],
    ['on an unvalidated network', UNVALIDATED],
  ])('keeps the entitlement %s', async (_name, network) => {
    await renderNativeApp({ network });

    expect(await readEntitlementActive()).toBe(true);
  });

  it('revokes the entitlement on a validated network', async () => {
    await renderNativeApp({ network: ONLINE });

    expect(await readEntitlementActive()).toBe(false);
  });

  it('keeps the entitlement after an offline restore', async () => {
    await renderNativeApp({ path: '/settings', network: OFFLINE });

    await pressButton('Restore purchases');

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(await readEntitlementActive()).toBe(true);
  });

  it('keeps the entitlement at the moment of reconnection', async () => {
    await renderNativeApp({ network: OFFLINE });

    await emitNetworkState(ONLINE);

    expect(await readEntitlementActive()).toBe(true);
  });

  it('offers nothing for sale offline', async () => {
    await renderUnlock({ network: OFFLINE });

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(queryButton(BUY_LABEL)).toBeNull();
  });
});

describe('expiry', () => {
  it('asks an owner to connect after 7 days offline', async () => {
    await renderNativeApp({ network: OFFLINE });
    await suspendApp(8 * DAY_SEC);

    await pressButton(/^Chuo Line/);

    expect(getButton('Check now')).toBeOnTheScreen();
  });

  it('renews the expired cache on reconnection', async () => {
    const { nativeModule } = await renderNativeApp({ network: OFFLINE });
    await suspendApp(8 * DAY_SEC);
    await pressButton(/^Chuo Line/);
    nativeModule.queryPurchases.mockResolvedValue([PAID]);

    await emitNetworkState(ONLINE);

    expect(screen).toHavePathname('/lines/chuo');
  });

  it('queries once for repeated online events', async () => {
    const { nativeModule } = await renderNativeApp({ network: OFFLINE });
    nativeModule.queryPurchases.mockClear();

    await emitNetworkState(ONLINE);
    await emitNetworkState(ONLINE);

    expect(nativeModule.queryPurchases).toHaveBeenCalledTimes(1);
  });

  it('revokes a subscription that the store no longer lists', async () => {
    const { nativeModule } = await renderNativeApp({
      purchases: [SUBSCRIPTION],
    });
    nativeModule.queryPurchases.mockResolvedValue([]);

    await suspendApp(DAY_SEC);

    expect(await readStoredSettings()).toMatchObject({
      entitlementActive: false,
      hasSubscription: false,
    });
  });
});

describe('a purchase', () => {
  it('grants nothing and can be retried when declined', async () => {
    const { nativeModule } = await renderUnlock();
    nativeModule.launchPurchase.mockRejectedValue(new Error('declined'));

    await pressButton(BUY_LABEL);

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(getButton(BUY_LABEL)).toBeEnabled();
    expect(await readEntitlementActive()).toBe(false);
  });

  it('opens no payment sheet for an owner of the other product', async () => {
    const { nativeModule } = await renderUnlock();
    nativeModule.queryPurchases.mockResolvedValue([SUBSCRIPTION]);

    await pressButton(BUY_LABEL);

    expect(nativeModule.launchPurchase).not.toHaveBeenCalled();
    expect(await readEntitlementActive()).toBe(true);
  });
});

describe('Manage subscription', () => {
  it.each(['purchased', 'suspended'])(
    'is shown for a %s subscription',
    async (state) => {
      await renderNativeApp({
        path: '/settings',
        purchases: [{ ...SUBSCRIPTION, state }],
      });

      expect(getButton('Manage subscription')).toBeOnTheScreen();
    }
  );

  it('remains after an update that lists only the one-time product', async () => {
    const { nativeModule } = await renderNativeApp({
      path: '/settings',
      purchases: [SUBSCRIPTION],
    });

    await emitPurchases(nativeModule, [PAID]);

    expect(getButton('Manage subscription')).toBeOnTheScreen();
  });
});

describe('a pending payment', () => {
  it('is shown after a restart', async () => {
    const app = await renderPendingPayment();

    await relaunchToUnlock(app);

    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  it('is shown after an offline restart with an empty purchase list', async () => {
    const app = await renderPendingPayment();
    app.nativeModule.queryPurchases.mockResolvedValue([]);
    await emitNetworkState(OFFLINE);

    await relaunchToUnlock(app);

    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  it('blocks an unconfirmed second payment after a restart', async () => {
    const app = await renderPendingPayment();
    await relaunchToUnlock(app);
    await selectOption(/^Subscription/);

    await pressButtons(SUBSCRIBE_LABEL, 'Cancel');

    expect(app.nativeModule.launchPurchase).toHaveBeenCalledTimes(1);
  });

  it('allows a confirmed second payment', async () => {
    const { nativeModule } = await renderPendingPayment();
    await selectOption(/^Subscription/);

    await pressButtons(SUBSCRIBE_LABEL, 'Pay again');

    expect(nativeModule.launchPurchase).toHaveBeenLastCalledWith(
      PRODUCT_IDS.subscription,
      null
    );
  });

  it('is cleared by its completion', async () => {
    const { nativeModule } = await renderPendingPayment();

    await emitPurchases(nativeModule, [PAID]);

    expect(await readStoredSettings()).toMatchObject({
      entitlementActive: true,
      paymentPendingSince: null,
    });
  });
});

if (Platform.OS === 'android') {
  describe('a pending payment on Play', () => {
    it('states the acknowledgement deadline', async () => {
      await renderPendingPayment();

      expect(screen.getByText(/within three days of paying/)).toBeOnTheScreen();
    });

    it('is cleared once it is declined', async () => {
      const { nativeModule } = await renderPendingPayment();
      nativeModule.queryPurchases.mockResolvedValue([]);

      await suspendApp(60);

      expect(screen.queryByText(PENDING_TEXT)).toBeNull();
    });

    it('remains for as long as Play lists it', async () => {
      await renderPendingPayment();

      await suspendApp(10 * DAY_SEC);

      expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
    });
  });

  describe('a Play sheet that sends no callback', () => {
    async function returnFromSheet(nativeModule, purchases) {
      await pressButton(BUY_LABEL);
      nativeModule.queryPurchases.mockResolvedValue(purchases);
      await suspendApp(60);
      await advanceTime(3);
    }

    it('allows another attempt if nothing was paid', async () => {
      const { nativeModule } = await renderUnlock();
      await returnFromSheet(nativeModule, []);

      await pressButton(BUY_LABEL);

      expect(nativeModule.launchPurchase).toHaveBeenCalledTimes(2);
      expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
    });

    it('grants a paid purchase', async () => {
      const { nativeModule } = await renderUnlock();

      await returnFromSheet(nativeModule, [PAID]);

      expect(await readEntitlementActive()).toBe(true);
    });

    it('settles as pending if the payment is pending', async () => {
      const { nativeModule } = await renderUnlock();

      await returnFromSheet(nativeModule, [PENDING]);

      expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
      expect(getButton('Restore purchases')).toBeEnabled();
    });

    it('grants and acknowledges the purchase of a late callback', async () => {
      const { nativeModule } = await renderUnlock();
      const result = { status: 'completed', purchases: [PAID] };
      nativeModule.launchPurchase.mockReturnValue(
        new Promise((resolve) => setTimeout(resolve, 30_000, result))
      );
      await returnFromSheet(nativeModule, []);

      await advanceTime(30);

      expect(await readEntitlementActive()).toBe(true);
      expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith(
        'one-time-token'
      );
    });

    it('stays unsettled if the app leaves the foreground again', async () => {
      await renderUnlock();
      await pressButton(BUY_LABEL);
      await suspendApp(60);

      await setAppState('background');
      await advanceTime(60);

      expect(getButton('Waiting for the store…')).toBeDisabled();
    });
  });
}

if (Platform.OS === 'ios') {
  describe('a pending payment on the App Store', () => {
    it('states no deadline', async () => {
      await renderPendingPayment();

      expect(screen.queryByText(/within three days/)).toBeNull();
    });

    it('survives a refresh during its settings write', async () => {
      const { nativeModule } = await renderUnlock();
      nativeModule.launchPurchase.mockResolvedValue({ status: 'pending' });
      delayNextWrite(5);
      await pressButton(BUY_LABEL);

      await suspendApp(0);
      await advanceTime(5);

      expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
    });

    it('remains for two days', async () => {
      await renderPendingPayment();

      await suspendApp(2 * DAY_SEC);

      expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
    });

    it('is cleared after two days', async () => {
      await renderPendingPayment();

      await suspendApp(2 * DAY_SEC + 1);

      expect(screen.queryByText(PENDING_TEXT)).toBeNull();
    });
  });

  describe('a StoreKit purchase', () => {
    const expiredResult = {
      status: 'completed',
      purchases: [
        { ...SUBSCRIPTION, token: 'expired-token', state: 'inactive' },
      ],
    };

    it('grants nothing for an expired transaction', async () => {
      const { nativeModule } = await renderUnlock();
      nativeModule.launchPurchase.mockResolvedValue(expiredResult);
      await selectOption(/^Subscription/);

      await pressButton(SUBSCRIBE_LABEL);

      expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
      expect(await readEntitlementActive()).toBe(false);
    });

    it('is retried once the expired transaction is finished', async () => {
      const { nativeModule } = await renderUnlock();
      nativeModule.launchPurchase.mockResolvedValue(expiredResult);
      nativeModule.acknowledgePurchase.mockImplementationOnce(async () => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        nativeModule.launchPurchase.mockResolvedValue({
          status: 'completed',
          purchases: [SUBSCRIPTION],
        });
      });
      await selectOption(/^Subscription/);

      await pressButton(SUBSCRIBE_LABEL);
      await advanceTime(1);

      expect(await readStoredSettings()).toMatchObject({
        entitlementActive: true,
        hasSubscription: true,
      });
    });

    it('stays unsettled on foreground', async () => {
      await renderUnlock();
      await pressButton(BUY_LABEL);

      await suspendApp(60);
      await advanceTime(60);

      expect(getButton('Waiting for the store…')).toBeDisabled();
    });
  });
}
