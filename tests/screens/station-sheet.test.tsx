import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import {
  pressButton,
  pressElement,
  queryButton,
  selectOption,
  waitForTapGuard,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

const OTHER_LINE_HINT = /^Each line has its own stamp/;

/** Opens Kanda on the Yamanote Line, by default after one walk from Tokyo. */
async function openSheet(options = {}) {
  await renderApp({
    path: '/stamps/yamanote',
    walks: [buildWalk({ legsDone: 1, status: 'abandoned' })],
    ...options,
  });
  await pressButton(/^JY02 Kanda/);
}

async function pressMapsLink() {
  await waitForTapGuard();
  await pressElement(screen.getByRole('link', { name: /^Find in Maps/ }));
}

function listVisitTimes() {
  return screen
    .getAllByText(/ · (Arrived|Set off) at/)
    .map((text) => text.props.children);
}

describe('the sight', () => {
  it('is shown before the first visit', async () => {
    await openSheet({ walks: [] });

    expect(screen.getByText('Imagawa Bridge Marker')).toBeOnTheScreen();
  });

  it('is searched for by its Japanese name in the maps app', async () => {
    await openSheet();

    await pressMapsLink();

    expect(decodeURI(Linking.openURL.mock.lastCall[0])).toContain(
      '=今川橋跡碑'
    );
  });

  it('reports a missing maps app', async () => {
    await openSheet();
    Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));

    await pressMapsLink();

    expect(screen.getByText(/Couldn’t open a maps app/)).toBeOnTheScreen();
  });
});

describe('the stamps', () => {
  it('select the line of the opened stop', async () => {
    await openSheet();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Yamanote Line, earned 9 Jan 2027'
    );
  });

  it('are counted across the station’s lines', async () => {
    await openSheet();

    expect(screen.getByText('Stamped on 1 of 4 lines')).toBeOnTheScreen();
  });

  it('explain an unearned stamp on a parallel line', async () => {
    await openSheet();

    await selectOption(/^Ginza Line/);

    expect(screen.getByText(OTHER_LINE_HINT)).toHaveTextContent(
      /on the Ginza Line/
    );
  });

  it.each([
    ['an earned stamp', {}],
    ['an unvisited station', { walks: [] }],
  ])('omit the explanation for %s', async (_name, options) => {
    await openSheet(options);

    expect(screen.queryByText(OTHER_LINE_HINT)).toBeNull();
  });
});

describe('the visits', () => {
  it('include every line, newest first', async () => {
    const chuoWalk = buildWalk({
      lineId: 'chuo',
      startIndex: 1,
      legsDone: 1,
      status: 'abandoned',
      startedAt: '2026-11-03T10:00+09:00',
    });

    await openSheet({ walks: [chuoWalk, buildWalk({ legsDone: 1 })] });

    expect(listVisitTimes()).toEqual([
      'Yamanote · Arrived at 11:58',
      'Chuo · Set off at 10:00',
    ]);
  });

  it('include the note of an arrival', async () => {
    await openSheet({ notes: { 'yamanote-1': 'Curry' } });

    expect(screen.getByText('Curry')).toBeOnTheScreen();
  });

  it('mark an estimated time', async () => {
    const { challenge, records } = buildWalk({ legsDone: 1 });
    const estimatedRecord = { ...records[0], timeSource: 'estimate' };

    await openSheet({ walks: [{ challenge, records: [estimatedRecord] }] });

    expect(listVisitTimes()).toEqual([
      'Yamanote · Arrived at 11:58 (estimated)',
    ]);
  });

  it('have an empty state', async () => {
    await openSheet({ walks: [] });

    expect(
      screen.getByText('Walk to or from this station to earn its stamp.')
    ).toBeOnTheScreen();
  });
});

describe('Walk from here', () => {
  it('opens the selected line with the station’s index on it', async () => {
    await openSheet();
    await selectOption(/^Ginza Line/);
    const navigateSpy = jest.spyOn(router, 'navigate');

    await pressButton('Walk from here');

    expect(navigateSpy).toHaveBeenCalledWith('/lines/ginza?startIndex=12');
  });

  it('closes the sheet', async () => {
    await openSheet();

    await pressButton('Walk from here');

    expect(queryButton('Walk from here')).toBeNull();
  });

  it('opens Unlock for a locked line', async () => {
    await openSheet({ isUnlocked: false });
    await selectOption(/^Ginza Line/);

    await pressButton('Walk from here');

    expect(screen).toHavePathnameWithParams(
      '/unlock?lineId=ginza&startIndex=12'
    );
  });

  it('keeps the start station through a purchase', async () => {
    await openSheet({ isUnlocked: false });
    await selectOption(/^Ginza Line/);
    await pressButton('Walk from here');

    await pressButton('Unlock for ¥980');

    expect(queryButton('Start from Kanda')).toBeOnTheScreen();
  });
});
