import { screen } from 'expo-router/testing-library';

import { createNativeBilling } from '@/features/billing/data/native-billing';

import { createFakeBilling } from '../../dev/fakeBilling';
import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  queryButton,
  suspendApp,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC } from '../support/clock';
import { renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';

function countLockedLines() {
  return screen.queryAllByRole('button', { name: /, Locked$/ }).length;
}

describe('locked lines', () => {
  it('are all but the Yamanote Line', async () => {
    await renderApp({ isUnlocked: false });

    expect(countLockedLines()).toBe(11);
    expect(getButton('Yamanote Line, 0 of 30 stations, 0%')).toBeOnTheScreen();
  });

  it('open Unlock', async () => {
    await renderApp({ isUnlocked: false });

    await pressButton(/^Chuo Line/);

    expect(screen).toHavePathname('/unlock');
  });

  it('open after a purchase', async () => {
    await renderApp({ isUnlocked: false });

    await pressButtons(/^Chuo Line/, 'Unlock for ¥980');

    expect(screen).toHavePathname('/lines/chuo');
  });

  it('cannot be started through a deep link', async () => {
    await renderApp({ path: '/lines/chuo', isUnlocked: false });

    expect(queryButton('Start challenge')).toBeNull();
    expect(getButton('Unlock to start')).toBeOnTheScreen();
  });
});

describe('the cached entitlement', () => {
  const renderOffline = () =>
    renderApp({ billing: createFakeBilling({ mode: 'unavailable' }) });

  it('stays valid offline at exactly 7 days', async () => {
    await renderOffline();

    await suspendApp(7 * DAY_SEC);

    expect(countLockedLines()).toBe(0);
  });

  it('expires offline just past 7 days', async () => {
    await renderOffline();

    await suspendApp(7 * DAY_SEC + 0.001);

    expect(countLockedLines()).toBe(11);
  });

  it('is not extended by a clock set back', async () => {
    await renderOffline();

    await suspendApp(-8 * DAY_SEC);

    expect(countLockedLines()).toBe(11);
  });

  it('is renewed on foreground when the store responds', async () => {
    await renderApp();

    await suspendApp(30 * DAY_SEC);

    expect(countLockedLines()).toBe(0);
  });

  it('delays no screen when the store never responds', async () => {
    const billing = {
      ...createFakeBilling(),
      getEntitlement: () => new Promise(() => {}),
    };

    await renderApp({ billing });

    expect(
      getButton('Chuo Line (Rapid), 0 of 24 stations, 0%')
    ).toBeOnTheScreen();
  });

  it('is revoked by a refund', async () => {
    const { billing } = await renderApp();

    billing.refundPurchase();
    await advanceTime(0);

    expect(countLockedLines()).toBe(11);
  });
});

describe('a challenge on a line that has become locked', () => {
  async function renderLapsedWalk(legAgeSec = 300) {
    const { billing } = await renderApp({
      walks: [buildWalk({ lineId: 'ginza', legsDone: 1, legAgeSec })],
    });
    billing.refundPurchase();
    await advanceTime(0);
  }

  it('opens Unlock at Arrived, and records nothing', async () => {
    await renderLapsedWalk();

    await pressButton('Arrived');

    expect(screen).toHavePathname('/unlock');
    expect((await readStoredWalk()).records).toHaveLength(1);
  });

  it('has its leg intact after unlocking', async () => {
    await renderLapsedWalk();
    await pressButton('Arrived');
    await advanceTime(60);

    await pressButtons('Unlock for ¥980', 'Arrived');

    expect((await readStoredWalk()).records[1]).toMatchObject({
      toStationId: 'gaiemmae',
      elapsedSec: 360,
    });
  });

  it('can be paused, but opens Unlock at Resume', async () => {
    await renderLapsedWalk();

    await pressButtons('Pause', 'Resume');

    expect(screen).toHavePathname('/unlock');
  });

  it('still allows Undo', async () => {
    await renderLapsedWalk(10);

    await pressButton('Undo');

    expect((await readStoredWalk()).records).toEqual([]);
  });
});

describe('offline', () => {
  const offline = () => ({
    isUnlocked: false,
    billing: createFakeBilling({ mode: 'unavailable' }),
  });

  it('saves a leg', async () => {
    await renderApp({ ...offline(), walks: [buildWalk()] });

    await pressButton('Arrived');

    expect((await readStoredWalk()).records).toHaveLength(1);
  });

  it('shows that the store is unavailable', async () => {
    await renderApp(offline());

    await pressButton(/^Chuo Line/);

    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
  });
});

it('grants nothing in a build without the native module', async () => {
  await renderApp({ isUnlocked: false, billing: createNativeBilling(null) });

  expect(countLockedLines()).toBe(11);
});
