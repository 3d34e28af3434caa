import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { pressButton, pressButtons } from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

describe('the estimate', () => {
  it('of a route is in hours and minutes', async () => {
    await renderApp({
      path: '/walk/yamanote',
      walks: [buildWalk({ status: 'ready' })],
    });

    expect(screen.getByLabelText('At 5 km/h: 6 h 54 m')).toBeOnTheScreen();
  });

  it('of a branch leg names the via station', async () => {
    await renderApp({
      walks: [buildWalk({ lineId: 'marunouchi', startIndex: 4 })],
    });

    expect(
      screen.getByText('4.3 km southwest · about 52 min via Nakano-sakaue')
    ).toBeOnTheScreen();
  });
});

describe('the finish time', () => {
  it('assumes 5 km/h before the first leg', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 0 })] });

    expect(screen.getByText('Finish around 18:54 at 5 km/h')).toBeOnTheScreen();
  });

  it('uses the pace of the legs so far', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 2 })] });

    expect(
      screen.getByText('Finish around 17:23 at your pace')
    ).toBeOnTheScreen();
  });

  it('becomes the time to go when it is over 12 hours away', async () => {
    await renderApp({
      walks: [buildWalk({ lineId: 'keihin-tohoku', legAgeSec: 0 })],
    });

    expect(
      screen.getByText('About 16 h 14 min to go at 5 km/h')
    ).toBeOnTheScreen();
  });

  it('returns to 5 km/h when the only leg is undone', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 1, legAgeSec: 10 })] });

    await pressButton('Undo');

    expect(screen.getByText(/^Finish around .* at 5 km\/h$/)).toBeOnTheScreen();
  });
});

describe('Directions', () => {
  const TOKYO_POSITION = /35\.68158(,|%2C)139\.76606/;
  const KANDA_POSITION = /35\.69274(,|%2C)139\.77088/;

  it('lead to the next station while walking', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButton('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(KANDA_POSITION)
    );
  });

  it('lead to the start station before the first leg', async () => {
    await renderApp({
      path: '/walk/yamanote',
      walks: [buildWalk({ status: 'ready' })],
    });

    await pressButton('Directions to Tokyo');

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(TOKYO_POSITION)
    );
  });

  it('can lead to the start of the leg while paused', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButtons('Pause', 'Directions', /^Directions to Tokyo/);

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(TOKYO_POSITION)
    );
  });

  it('show an error without a maps app', async () => {
    await renderApp({ walks: [buildWalk()] });
    Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));

    await pressButton('Directions');

    expect(screen.getByText(/Couldn’t open a maps app/)).toBeOnTheScreen();
  });
});
