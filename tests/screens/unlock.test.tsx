import { fireEvent, screen } from 'expo-router/testing-library';

import { PRODUCT_IDS } from '@/features/billing/domain/products';

import { createFakeBilling } from '../../dev/fakeBilling';
import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  selectOption,
  suspendApp,
} from '../support/actions';
import { getTimestamp } from '../support/clock';
import { renderApp } from '../support/render-app';
import { readStoredSettings, rejectNextWrite } from '../support/storage';

function renderUnlock(options) {
  return renderApp({
    path: '/unlock',
    isUnlocked: false,
    billing: createFakeBilling(options),
  });
}

async function readEntitlementActive() {
  return (await readStoredSettings()).entitlementActive;
}

/** Starts a refresh to which the store responds with `fields` after 5 seconds. */
async function startSlowRefresh(billing, fields) {
  const entitlement = { checkedAt: getTimestamp(), ...fields };
  jest
    .spyOn(billing, 'getEntitlement')
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5000, entitlement))
    );
  await suspendApp(0);
}

describe('the preview', () => {
  it('shows the stamp count and sights of the tapped line', async () => {
    await renderApp({ isUnlocked: false });

    await pressButton(/^Hibiya Line/);

    expect(
      screen.getByText(/^Hibiya Line: 22 stamps and sights/)
    ).toBeOnTheScreen();
    expect(screen.getByText('Tokyo Tower')).toBeOnTheScreen();
  });

  it.each(['/unlock', '/unlock?lineId=unknown'])(
    'covers all paid lines at %s',
    async (path) => {
      await renderApp({ path, isUnlocked: false });

      expect(screen.getByText(/251 more stamps/)).toBeOnTheScreen();
      expect(screen.getByText('Meiji Jingu Shrine')).toBeOnTheScreen();
    }
  );
});

describe('offers', () => {
  it('show a loading state while the store is slow', async () => {
    await renderUnlock({ mode: 'delay' });

    expect(screen.getByText(/^Getting prices/)).toBeOnTheScreen();
  });

  it('state that both products give the same features', async () => {
    await renderUnlock();

    expect(
      screen.getByText(/^Both unlock exactly the same features/)
    ).toBeOnTheScreen();
  });

  it('state the renewal terms with the store’s price and period', async () => {
    await renderUnlock();

    expect(
      screen.getByText(/renews automatically at ¥200\/month/)
    ).toBeOnTheScreen();
  });

  it('are skipped when a retry finds an existing purchase', async () => {
    const { billing } = await renderUnlock({
      mode: 'unavailable',
      purchasedProductId: PRODUCT_IDS.oneTime,
    });
    billing.setMode('succeed');

    await pressButton('Try again');

    expect(screen).toHavePathname('/');
  });

  it('load after a retry', async () => {
    const { billing } = await renderUnlock({ mode: 'unavailable' });
    billing.setMode('succeed');

    await pressButton('Try again');

    expect(getButton('Unlock for ¥980')).toBeOnTheScreen();
  });

  it.each([
    ['Terms of use', '/terms'],
    ['Privacy policy', '/privacy'],
  ])('link to %s', async (name, expectedPath) => {
    await renderUnlock();

    await pressButton(name);

    expect(screen).toHavePathname(expectedPath);
  });

  it('are replaced by a message when the lines are already unlocked', async () => {
    await renderApp({ path: '/unlock' });

    expect(screen.getByText('All 12 lines are unlocked')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('returns to the previous screen', async () => {
    await renderApp({ path: '/settings', isUnlocked: false });

    await pressButtons(/^Unlock all lines/, 'Unlock for ¥980');

    expect(screen).toHavePathname('/settings');
  });

  it('can be the subscription', async () => {
    const onPurchaseChange = jest.fn();
    await renderUnlock({ onPurchaseChange });
    await selectOption(/^Subscription/);

    await pressButton('Subscribe for ¥200/month');

    expect(onPurchaseChange).toHaveBeenCalledWith(PRODUCT_IDS.subscription);
  });

  it('starts once after a double tap', async () => {
    const { billing } = await renderUnlock();
    const purchase = jest.spyOn(billing, 'purchase');
    await advanceTime(1);
    const button = getButton('Unlock for ¥980');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('shows no error and grants nothing when cancelled', async () => {
    await renderUnlock({ mode: 'cancel' });

    await pressButton('Unlock for ¥980');

    expect(screen.queryByText(/try again/)).toBeNull();
    expect(await readEntitlementActive()).toBe(false);
  });

  it('shows an error when the store fails', async () => {
    const { billing } = await renderUnlock();
    billing.setMode('unavailable');

    await pressButton('Unlock for ¥980');

    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
  });

  it('grants nothing while pending', async () => {
    await renderUnlock({ mode: 'pending' });

    await pressButton('Unlock for ¥980');

    expect(screen.getByText(/^Your payment is pending/)).toBeOnTheScreen();
    expect(await readEntitlementActive()).toBe(false);
  });

  it('warns against a second payment if the pending state cannot be saved', async () => {
    await renderUnlock({ mode: 'pending' });
    rejectNextWrite();

    await pressButton('Unlock for ¥980');

    expect(screen.getByText(/so don’t pay again/)).toBeOnTheScreen();
  });

  it('stays pending after a refresh that started before it', async () => {
    const { billing } = await renderUnlock({ mode: 'pending' });
    await startSlowRefresh(billing, {
      active: false,
      hasPendingPayment: false,
    });

    await pressButton('Unlock for ¥980');
    await advanceTime(5);

    expect(screen.getByText('Your payment is pending')).toBeOnTheScreen();
  });

  it('is granted by a slow refresh that resolves after a later inactive response', async () => {
    const { billing } = await renderUnlock();
    await startSlowRefresh(billing, { active: true });

    await suspendApp(0);
    await advanceTime(5);

    expect(await readEntitlementActive()).toBe(true);
  });

  it('unlocks when the pending payment completes', async () => {
    const { billing } = await renderUnlock({ mode: 'pending' });
    await pressButton('Unlock for ¥980');

    billing.completePendingPurchase();
    await advanceTime(0);

    expect(await readEntitlementActive()).toBe(true);
  });

  it('is recovered by the next refresh if its settings write fails', async () => {
    await renderUnlock();
    rejectNextWrite();
    await pressButton('Unlock for ¥980');
    expect(screen.getByText(/^Your purchase is safe/)).toBeOnTheScreen();

    await suspendApp(5);

    expect(await readEntitlementActive()).toBe(true);
  });

  it('is not revoked by a refresh that started before it', async () => {
    const { billing } = await renderUnlock();
    await startSlowRefresh(billing, { active: false });

    await pressButton('Unlock for ¥980');
    await advanceTime(5);

    expect(await readEntitlementActive()).toBe(true);
  });
});

describe('Restore purchases', () => {
  it('shows a toast when there is nothing to restore', async () => {
    await renderUnlock();

    await pressButton('Restore purchases');

    expect(screen.getByText(/^No purchases to restore/)).toBeOnTheScreen();
  });
});
