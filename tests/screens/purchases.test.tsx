import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { PRODUCT_IDS } from '@/features/billing/domain/products';

import { createFakeBilling } from '../../dev/fakeBilling';
import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
} from '../support/actions';
import { renderApp } from '../support/render-app';

function renderSettings(billingOptions, settings = {}) {
  return renderApp({
    path: '/settings',
    isUnlocked: false,
    settings,
    billing: createFakeBilling(billingOptions),
  });
}

it('restores a purchase that the store knows', async () => {
  const { billing } = await renderSettings({
    mode: 'unavailable',
    purchasedProductId: PRODUCT_IDS.oneTime,
  });
  billing.setMode('succeed');

  await pressButton('Restore purchases');

  expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
  expect(screen.getByText('All 12 lines are unlocked')).toBeOnTheScreen();
});

it('shows a pending payment', async () => {
  await renderSettings({ pendingProductId: PRODUCT_IDS.oneTime });

  expect(getButton(/^Your payment is pending/)).toBeOnTheScreen();
});

describe('Manage subscription', () => {
  it('opens the store’s subscription page for a subscriber', async () => {
    await renderSettings({ purchasedProductId: PRODUCT_IDS.subscription });

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('/account/subscriptions')
    );
  });

  it.each([null, PRODUCT_IDS.oneTime])(
    'is hidden when the owned product is %s',
    async (purchasedProductId) => {
      await renderSettings({ purchasedProductId });

      expect(queryButton('Manage subscription')).toBeNull();
    }
  );

  it('is shown to a subscriber while the store is unavailable', async () => {
    await renderSettings(
      { mode: 'unavailable' },
      { entitlementActive: true, hasSubscription: true }
    );

    expect(getButton('Manage subscription')).toBeOnTheScreen();
  });

  it('is hidden after a refund', async () => {
    const { billing } = await renderSettings({
      purchasedProductId: PRODUCT_IDS.subscription,
    });

    billing.refundPurchase();
    await advanceTime(0);

    expect(queryButton('Manage subscription')).toBeNull();
  });
});
