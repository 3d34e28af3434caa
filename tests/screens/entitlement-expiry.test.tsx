import { screen } from 'expo-router/testing-library';

import { PRODUCT_IDS } from '@/features/billing/domain/products';

import { createFakeBilling } from '../../dev/fakeBilling';
import {
  getButton,
  pressButton,
  queryButton,
  suspendApp,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC, getTimestamp } from '../support/clock';
import { renderApp } from '../support/render-app';

const EXPIRING_NOTICE =
  'Go online to keep your lines, One connection confirms your purchase.';
const EXPIRED_NOTICE =
  'Go online to reopen your lines, One connection confirms your purchase.';

function renderOwner({
  cacheAgeSec = 8 * DAY_SEC,
  mode = 'unavailable',
  purchasedProductId = PRODUCT_IDS.oneTime,
  ...options
} = {}) {
  return renderApp({
    settings: { entitlementCheckedAt: getTimestamp(-cacheAgeSec) },
    billing: createFakeBilling({ mode, purchasedProductId }),
    ...options,
  });
}

describe('Home', () => {
  it('has no notice before the last two days', async () => {
    await renderOwner({ cacheAgeSec: 5 * DAY_SEC - 1 });

    expect(queryButton(/^Go online/)).toBeNull();
  });

  it.each([
    [5 * DAY_SEC, EXPIRING_NOTICE],
    [7 * DAY_SEC, EXPIRING_NOTICE],
    [7 * DAY_SEC + 1, EXPIRED_NOTICE],
  ])('at a cache age of %i s shows "%s"', async (cacheAgeSec, expectedName) => {
    await renderOwner({ cacheAgeSec });

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  it('has no notice while the first refresh is in progress', async () => {
    await renderOwner({ mode: 'no-response' });

    expect(queryButton(/^Go online/)).toBeNull();
  });

  it('has no notice without a purchase', async () => {
    await renderOwner({ isUnlocked: false, purchasedProductId: null });

    expect(queryButton(/^Go online/)).toBeNull();
  });

  it('removes the notice once the store responds', async () => {
    const { billing } = await renderOwner();
    billing.setMode('succeed');

    await suspendApp(0);

    expect(queryButton(/^Go online/)).toBeNull();
  });

  it('opens the explanation from the notice', async () => {
    await renderOwner({ cacheAgeSec: 6 * DAY_SEC });

    await pressButton(EXPIRING_NOTICE);

    expect(screen.getByText(/under two days are left/)).toBeOnTheScreen();
  });
});

describe('after expiry', () => {
  it('Settings asks for a connection instead of a purchase', async () => {
    await renderOwner({ path: '/settings' });

    expect(getButton(EXPIRED_NOTICE)).toBeOnTheScreen();
    expect(queryButton(/^Unlock all lines/)).toBeNull();
  });

  it('the lock notice asks for a connection', async () => {
    await renderOwner({ walks: [buildWalk({ lineId: 'ginza' })] });

    expect(getButton('Arrived')).toBeOnTheScreen();
    expect(getButton(EXPIRED_NOTICE)).toBeOnTheScreen();
  });

  it('Unlock asks for a connection and shows no offers', async () => {
    await renderOwner({ path: '/unlock', mode: 'no-response' });

    expect(screen.getByText(/nothing to buy again/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Getting prices/)).toBeNull();
  });
});

describe('Check now', () => {
  it('reports an unreachable store', async () => {
    await renderOwner({ path: '/unlock' });

    await pressButton('Check now');

    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
  });

  it('opens the requested line once the store confirms', async () => {
    const { billing } = await renderOwner({ path: '/unlock?lineId=chuo' });
    billing.setMode('succeed');

    await pressButton('Check now');

    expect(screen).toHavePathname('/lines/chuo');
  });

  it('shows the offers if the subscription has ended', async () => {
    const { billing } = await renderOwner({
      path: '/unlock',
      purchasedProductId: null,
    });
    billing.setMode('succeed');

    await pressButton('Check now');

    expect(getButton('Unlock for ¥980')).toBeOnTheScreen();
  });
});
