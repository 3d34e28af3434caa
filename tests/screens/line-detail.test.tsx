import { screen } from 'expo-router/testing-library';

import {
  getButton,
  pressButton,
  pressButtons,
  selectOption,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';

describe('Line Detail', () => {
  it('shows the length, the estimate and the stations of the line', async () => {
    await renderApp();

    await pressButton(/^Yamanote Line/);

    expect(screen.getByText('30 stations · 34.5 km')).toBeOnTheScreen();
    expect(screen.getByText('About 414 min at 5 km/h')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^JY\d\d /)).toHaveLength(30);
  });

  it('says that a line without legs is not started', async () => {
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

  it('names the other lines at a station', async () => {
    await renderApp({ path: '/lines/yamanote' });

    expect(
      screen.getByLabelText(
        'JY03 Akihabara, Not walked yet, Change for Hibiya Line, Keihin-Tohoku Line'
      )
    ).toBeOnTheScreen();
  });

  it('says that the Honancho leg goes via Nakano-sakaue', async () => {
    await renderApp({ path: '/lines/marunouchi' });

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

  it('does not offer the last station of the direction', async () => {
    await renderApp({ path: '/lines/ginza' });

    await pressButton('Start challenge');

    expect(
      screen.getByRole('radio', { name: 'Tawaramachi' })
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Asakusa' })).toBeNull();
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
