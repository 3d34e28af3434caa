import { screen } from 'expo-router/testing-library';

import {
  pressButton,
  pressButtons,
  queryButton,
  selectOption,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';

describe('Edit moving time', () => {
  async function openEditor() {
    await renderApp({
      path: '/challenges/yamanote',
      walks: [buildWalk({ legsDone: 2 })],
    });
    await pressButtons(/^Tokyo to Kanda/, 'Edit moving time');
  }

  it('updates the totals and the chart', async () => {
    await openEditor();

    typeText('Minutes', '4');
    await pressButton('Save');

    expect(screen.getByLabelText('Moving: 14 min')).toBeOnTheScreen();
    expect(
      screen.getByRole('radio', { name: /^Leg 1, to Kanda: 4 min/ })
    ).toBeOnTheScreen();
  });

  it.each(['0', '11', '-1', '1.5', 'ten'])(
    'rejects %s minutes and names the range',
    async (minutes) => {
      await openEditor();

      typeText('Minutes', minutes);
      await pressButton('Save');

      expect(
        screen.getByText('Enter whole numbers for a time from 0:01 to 10:00.')
      ).toBeOnTheScreen();
      expect((await readStoredWalk()).records[0].elapsedSec).toBe(600);
    }
  );
});

describe('"I’m already further along"', () => {
  async function skipToOkachimachi() {
    await renderApp({ walks: [buildWalk({ legAgeSec: 2400 })] });
    await pressButtons('More', 'I’m already further along');
    await selectOption('Okachimachi');
    await pressButton('Record 3 legs to Okachimachi');
  }

  it('splits the moving time by distance', async () => {
    await skipToOkachimachi();

    const { records } = await readStoredWalk();
    expect(records.map((record) => record.elapsedSec)).toEqual([
      1040, 560, 800,
    ]);
  });

  it('is undone as a whole', async () => {
    await skipToOkachimachi();

    await pressButton('Undo');

    expect(screen.getByLabelText(/^Next station Kanda/)).toBeOnTheScreen();
    expect(screen.getByText('40:00')).toBeOnTheScreen();
  });

  it('is not offered on the last leg', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 29 })] });

    await pressButton('More');

    expect(queryButton('I’m already further along')).toBeNull();
  });
});

describe('Remove the last arrival', () => {
  it('reopens a completed challenge as paused', async () => {
    await renderApp({
      path: '/challenges/ginza',
      walks: [buildWalk({ lineId: 'ginza', legsDone: 18 })],
    });

    await pressButtons('More', 'Remove the last arrival', 'Remove arrival');

    expect(screen.getByText('Paused · 9 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Legs: 17')).toBeOnTheScreen();
  });

  it('clears the selection of the removed leg', async () => {
    await renderApp({
      path: '/challenges/yamanote',
      walks: [buildWalk({ legsDone: 2 })],
    });
    await selectOption(/^Leg 2/);

    await pressButtons('More', 'Remove the last arrival', 'Remove arrival');

    expect(screen.getByRole('radio')).not.toBeChecked();
  });
});
