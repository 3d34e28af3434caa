import { screen } from 'expo-router/testing-library';

import {
  getButton,
  pressButton,
  pressButtons,
  queryButton,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC } from '../support/clock';
import { relaunchApp, renderApp } from '../support/render-app';
import { readStoredHistory, readStoredWalk } from '../support/storage';

async function readStatuses() {
  const { walks } = await readStoredHistory();
  return walks.map((walk) => walk.challenge.status);
}

describe('Stop for today', () => {
  it('resumes another day with the same next station and totals', async () => {
    const app = await renderApp({ walks: [buildWalk({ legsDone: 2 })] });
    await pressButton('Stop for today');
    await relaunchApp(app, DAY_SEC);

    await pressButton('Resume');

    expect(
      screen.getByLabelText(/^Next station Okachimachi/)
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it('stays paused when Home’s card is tapped outside Resume', async () => {
    await renderApp({ walks: [buildWalk()] });
    await pressButton('Stop for today');

    await pressButton('Open the Yamanote Line walk to Kanda');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('switching challenges', () => {
  const pausedWalk = buildWalk({ legsDone: 2, status: 'paused' });
  const startGinza = () =>
    pressButtons(/^Ginza Line/, 'Start challenge', 'Start from Shibuya');

  it('pauses the old challenge and starts the new one after confirmation', async () => {
    await renderApp({ walks: [buildWalk()] });
    await pressButton('Back');
    await startGinza();

    await pressButton('Pause it and switch');

    expect(await readStatuses()).toEqual(['paused', 'ready']);
  });

  it('shows only the new challenge on Home', async () => {
    await renderApp({ walks: [pausedWalk] });
    await startGinza();

    await pressButtons('Pause it and switch', 'Back', 'Back');

    expect(getButton(/^Open the/)).toHaveAccessibleName(
      'Open the Ginza Line walk to Shibuya'
    );
  });

  it('starts nothing after Cancel', async () => {
    await renderApp({ walks: [pausedWalk] });
    await startGinza();

    await pressButton('Cancel');

    expect(await readStatuses()).toEqual(['paused']);
  });

  it.each(['/lines/yamanote', '/challenges/yamanote', '/walk/yamanote'])(
    'returns to another challenge from %s',
    async (path) => {
      await renderApp({
        path,
        walks: [pausedWalk, buildWalk({ lineId: 'ginza' })],
      });

      await pressButtons('Resume', 'Pause it and switch');

      expect(await readStatuses()).toEqual(['walking', 'paused']);
    }
  );
});

describe('Abandon', () => {
  it('ends the challenge and keeps its legs in the totals', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 2 })] });

    await pressButtons('More', 'Abandon challenge', 'Abandon');

    expect(queryButton('Resume')).toBeNull();
    expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
  });

  it('changes nothing after Cancel', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButtons('More', 'Abandon challenge', 'Cancel');

    expect((await readStoredWalk()).challenge.status).toBe('walking');
  });
});
