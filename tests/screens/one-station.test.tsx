import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  suspendApp,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC } from '../support/clock';
import { relaunchApp, renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';
import { enableOneStation, readLegSeconds } from '../support/walk-actions';

describe('One station at a time', () => {
  async function arriveAtKanda() {
    await renderApp({ path: '/lines/yamanote' });
    await pressButton('Start challenge');
    await enableOneStation();
    await pressButtons('Start from Tokyo', 'I’m at the start');
    await suspendApp(900);
    await pressButton('Arrived');
  }

  it('records the next day’s leg with Resume and Arrived', async () => {
    await arriveAtKanda();
    await suspendApp(DAY_SEC);

    await pressButton('Resume');
    await suspendApp(540);
    await pressButton('Arrived');

    expect(await readLegSeconds()).toEqual([900, 540]);
  });

  it('guards Arrived for 30 s after Resume', async () => {
    await arriveAtKanda();
    await suspendApp(DAY_SEC);

    await pressButton('Resume');

    expect(getButton('Arrived')).toBeDisabled();
    expect(screen.getByText('in 30 s')).toBeOnTheScreen();
  });

  it('shows no break length for the pause at an arrival', async () => {
    await arriveAtKanda();

    await advanceTime(25 * 60);

    expect(screen.queryByText('for 25 min')).toBeNull();
  });

  it('runs the timer again after Undo', async () => {
    await arriveAtKanda();
    await suspendApp(10);

    await pressButton('Undo');
    await suspendApp(10);

    expect(screen.getByText('15:20')).toBeOnTheScreen();
  });

  it('is turned on from the menu', async () => {
    await renderApp({ walks: [buildWalk()] });
    await pressButton('More');
    await enableOneStation();

    await pressButtons('Close', 'Arrived');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('the offer after a forgotten timer', () => {
  const walks = [buildWalk({ legAgeSec: DAY_SEC })];

  it('turns One station at a time on', async () => {
    await renderApp({ walks });

    await pressButtons('I stopped at Tokyo', 'Stop at each arrival');

    expect((await readStoredWalk()).challenge.isOneStationAtATime).toBe(true);
  });

  it('is not repeated', async () => {
    const app = await renderApp({ walks });
    await pressButtons('I’m leaving Tokyo now', 'No thanks');
    await relaunchApp(app, DAY_SEC);

    await pressButton('I stopped at Tokyo');

    expect(screen.queryByText('One station at a time?')).toBeNull();
  });

  it('does not follow Keep', async () => {
    await renderApp({ walks });

    await pressButton('Keep');

    expect(screen.queryByText('One station at a time?')).toBeNull();
  });
});

it('shows the time to go instead of a finish time on a walk that spans days', async () => {
  await renderApp({
    walks: [buildWalk({ legsDone: 1, status: 'paused', legAgeSec: DAY_SEC })],
  });

  await pressButton('Resume');

  expect(
    screen.getByText('About 4 h 15 min to go at your pace')
  ).toBeOnTheScreen();
});
