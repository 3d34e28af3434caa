import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  selectOption,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';

/** The stations below the first screen render one frame after it. */
const waitForNextFrame = () => advanceTime(0.1);

describe('Line Detail', () => {
  it('shows the length, the estimate and the stations of the line', async () => {
    await renderApp();

    await pressButton(/^Yamanote Line/);
    await waitForNextFrame();

    expect(screen.getByText('30 stations · 34.5 km')).toBeOnTheScreen();
    expect(
      screen.getByText('About 414 min (6 h 54 min) at 5 km/h')
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^JY\d\d /)).toHaveLength(30);
  });

  it('labels a line without legs "Not started"', async () => {
    await renderApp({ path: '/lines/yamanote' });

    expect(screen.getByText('Not started')).toBeOnTheScreen();
  });

  it('marks the start station and each arrival as walked', async () => {
    await renderApp({
      path: '/lines/yamanote',
      walks: [buildWalk({ legsDone: 2 })],
    });

    expect(screen.getAllByLabelText(/, Walked/)).toHaveLength(3);
  });

  it('shows the stations and the distance left', async () => {
    await renderApp({
      path: '/lines/yamanote',
      walks: [buildWalk({ legsDone: 2 })],
    });

    expect(screen.getByText('27 stations and 32.5 km left')).toBeOnTheScreen();
  });

  it('shows the origin, direction and progress of an open challenge', async () => {
    await renderApp({
      path: '/lines/yamanote',
      walks: [buildWalk({ legsDone: 11 })],
    });

    expect(screen.getByText('From Otsuka to')).toBeOnTheScreen();
    expect(
      screen.getByText('Counter-clockwise · 11 of 30 legs')
    ).toBeOnTheScreen();
  });

  it('returns to a running timer with "Back to walk"', async () => {
    await renderApp({ path: '/lines/yamanote', walks: [buildWalk()] });

    await pressButton('Back to walk');

    expect(screen).toHavePathname('/walk/yamanote');
  });

  it('opens the station sheet from a row', async () => {
    await renderApp({ path: '/lines/yamanote' });

    await pressButton(/^JY03 Akihabara/);

    expect(
      screen.getByRole('heading', { name: 'Akihabara' })
    ).toBeOnTheScreen();
  });

  it('names the other lines at a station', async () => {
    await renderApp({ path: '/lines/yamanote' });

    expect(
      screen.getByLabelText(
        'JY03 Akihabara, Not walked yet, Change for Hibiya Line, Keihin-Tohoku Line'
      )
    ).toBeOnTheScreen();
  });

  it('labels the Honancho leg "via Nakano-sakaue"', async () => {
    await renderApp({ path: '/lines/marunouchi' });
    await waitForNextFrame();

    expect(
      screen.getByText('4.3 km · 52 min · via Nakano-sakaue')
    ).toBeOnTheScreen();
  });

  it('explains the shared track of the Fukutoshin Line', async () => {
    await renderApp({ path: '/lines/fukutoshin' });

    expect(screen.getByText(/walked as the Yurakucho Line/)).toBeOnTheScreen();
  });
});

describe('direction and start picker', () => {
  it('defaults to the first station in the chosen direction', async () => {
    await renderApp({ path: '/lines/ginza' });
    await pressButton('Start challenge');

    await selectOption(/^Toward Shibuya/);

    expect(getButton('Start from Asakusa')).toBeOnTheScreen();
  });

  it('marks the walked stations', async () => {
    await renderApp({
      path: '/lines/yamanote',
      walks: [buildWalk({ legsDone: 2 })],
    });

    await pressButton('Start challenge');

    expect(screen.getAllByRole('radio', { name: /, Walked$/ })).toHaveLength(3);
  });

  it('does not offer the last station of the direction', async () => {
    await renderApp({ path: '/lines/ginza' });

    await pressButton('Start challenge');

    expect(
      screen.getByRole('radio', { name: 'Tawaramachi' })
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Asakusa')).toBeNull();
  });

  it('starts a challenge with the chosen direction and station', async () => {
    await renderApp({ path: '/lines/yamanote' });
    await pressButton('Start challenge');
    await selectOption(/^Clockwise/);
    await selectOption('Ueno');

    await pressButton('Start from Ueno');

    expect(
      screen.getByLabelText('Go to Ueno. Then Okachimachi')
    ).toBeOnTheScreen();
  });

  it('starts the first leg only at "I’m at the start"', async () => {
    await renderApp({ path: '/lines/yamanote' });
    await pressButtons('Start challenge', 'Start from Tokyo');

    await pressButton('I’m at the start');

    expect((await readStoredWalk()).challenge).toMatchObject({
      status: 'walking',
      segmentStartedAt: new Date().toISOString(),
    });
  });
});

it.each(['/lines/oedo', '/walk/missing', '/challenges/missing', '/nowhere'])(
  'shows the not-found screen at %s',
  async (path) => {
    await renderApp({ path });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  }
);
