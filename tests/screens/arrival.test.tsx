import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  pressElement,
  queryButton,
  suspendApp,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { HOUR_SEC } from '../support/clock';
import { relaunchApp, renderApp } from '../support/render-app';
import {
  delayNextWrite,
  readStoredWalk,
  rejectNextWrite,
} from '../support/storage';

describe('Arrived', () => {
  it('records the time, the distance and the calories of the leg', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 0 })] });
    await advanceTime(60);

    await pressButton('Arrived');

    expect((await readStoredWalk()).records).toMatchObject([
      {
        fromStationId: 'tokyo',
        toStationId: 'kanda',
        elapsedSec: 60,
        distanceKm: 1.3,
        kcal: 55,
      },
    ]);
  });

  it('shows the next station and the distance to go', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButton('Arrived');

    expect(screen.getByLabelText(/^Next station Akihabara/)).toBeOnTheScreen();
    expect(screen.getByLabelText('To go: 33.2 km')).toBeOnTheScreen();
  });

  it('is announced once to a screen reader', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButton('Arrived');
    await advanceTime(90);

    const announcements = [
      ...AccessibilityInfo.announceForAccessibility.mock.calls,
      ...AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
    ].map(([text]) => text);
    expect(announcements).toEqual(['Arrived at Kanda. Next is Akihabara.']);
  });

  it('is disabled with a countdown just after the leg starts', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 0 })] });

    await advanceTime(8);

    expect(getButton('Arrived')).toBeDisabled();
    expect(screen.getByText('in 22 s')).toBeOnTheScreen();
  });

  it('is enabled after 30 s', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 0 })] });

    await advanceTime(30);

    expect(getButton('Arrived')).toBeEnabled();
  });

  it('records 1 s after the clock is set back', async () => {
    await renderApp({ walks: [buildWalk()] });
    await suspendApp(-HOUR_SEC);

    await pressButton('Arrived');

    expect((await readStoredWalk()).records).toMatchObject([{ elapsedSec: 1 }]);
  });

  it('records one arrival for two taps during a slow write', async () => {
    await renderApp({ walks: [buildWalk()] });
    delayNextWrite(45);

    await pressButton('Arrived');
    await advanceTime(40);
    await pressElement(getButton('Arrived'));
    await advanceTime(10);

    expect((await readStoredWalk()).records).toHaveLength(1);
  });
});

describe('a failed save', () => {
  it('shows an error', async () => {
    await renderApp({ walks: [buildWalk()] });
    rejectNextWrite();

    await pressButton('Arrived');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('keeps the leg', async () => {
    await renderApp({ walks: [buildWalk()] });
    rejectNextWrite();

    await pressButton('Arrived');

    expect(screen.getByLabelText(/^Next station Kanda/)).toBeOnTheScreen();
  });

  it('keeps the leg after a relaunch', async () => {
    const app = await renderApp({ walks: [buildWalk()] });
    rejectNextWrite();
    await pressButton('Arrived');

    await relaunchApp(app);

    expect(screen.getByLabelText(/^Next station Kanda/)).toBeOnTheScreen();
  });

  it('hides the error once a retry succeeds', async () => {
    await renderApp({ walks: [buildWalk()] });
    rejectNextWrite();
    await pressButton('Arrived');

    await pressButton('Arrived');

    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  });
});

describe('Undo', () => {
  it('removes the leg and its share of the totals', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 1 })] });
    await pressButton('Arrived');
    await advanceTime(10);

    await pressButton('Undo');

    expect((await readStoredWalk()).records).toHaveLength(1);
    expect(screen.getByLabelText('Distance: 1.3 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimate: 55 kcal')).toBeOnTheScreen();
  });

  it('expires after 60 s', async () => {
    await renderApp({ walks: [buildWalk()] });
    await pressButton('Arrived');

    await advanceTime(60);

    expect(queryButton('Undo')).toBeNull();
  });

  it('works while paused', async () => {
    await renderApp({ walks: [buildWalk()] });
    await pressButtons('Arrived', 'Pause');

    await pressButton('Undo');

    expect((await readStoredWalk()).challenge).toMatchObject({
      status: 'paused',
      legsDone: 0,
    });
  });

  it('works after a relaunch', async () => {
    const app = await renderApp({ walks: [buildWalk()] });
    await pressButton('Arrived');
    await relaunchApp(app, 20);

    await pressButton('Undo');

    expect(screen.getByLabelText(/^Next station Kanda/)).toBeOnTheScreen();
  });
});

describe('the last arrival', () => {
  const walks = [buildWalk({ lineId: 'ginza', legsDone: 17 })];

  it('shows the summary', async () => {
    await renderApp({ walks });

    await pressButton('Arrived');

    expect(screen.getByText('Ginza Line, walked.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Legs: 18')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 14.2 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimate: 594 kcal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Moving: 2 h 52 m')).toBeOnTheScreen();
  });

  it('lists the challenge in History as completed', async () => {
    await renderApp({ walks });

    await pressButtons('Arrived', 'Done', 'History');

    expect(getButton(/^Ginza Line, 9 Jan 2027, Completed/)).toBeOnTheScreen();
  });

  it('shows the remaining station count after a challenge from mid-line', async () => {
    await renderApp({
      walks: [buildWalk({ lineId: 'ginza', startIndex: 17 })],
    });

    await pressButton('Arrived');

    expect(screen.getByText('Challenge complete.')).toBeOnTheScreen();
    expect(
      screen.getByText('17 more stations complete the Ginza Line.')
    ).toBeOnTheScreen();
  });

  it('does not let a double tap trigger Done', async () => {
    await renderApp({ walks });
    await pressButton('Arrived');

    await pressElement(getButton('Done'));

    expect(screen).toHavePathname('/walk/ginza');
  });

  it.each([
    [59, '/walk/ginza'],
    [60, '/'],
  ])(
    'after a relaunch %i s later, opens %s',
    async (closedSec, expectedPath) => {
      const app = await renderApp({ walks });
      await pressButton('Arrived');

      await relaunchApp(app, closedSec);

      expect(screen).toHavePathname(expectedPath);
    }
  );

  it('can be undone', async () => {
    await renderApp({ walks });
    await pressButton('Arrived');

    await pressButton('Undo');

    expect(screen.getByLabelText(/^Next station Asakusa/)).toBeOnTheScreen();
  });
});
