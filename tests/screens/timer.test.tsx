import { act, screen } from 'expo-router/testing-library';

import * as appText from '@/core/components/app-text';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  pressElement,
  setAppState,
  suspendApp,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { HOUR_SEC } from '../support/clock';
import { relaunchApp, renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';

describe('the timer', () => {
  it('leaves a pause out of the leg time', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 0 })] });
    await advanceTime(20);
    await pressButton('Pause');
    await advanceTime(60);
    await pressButton('Resume');
    await advanceTime(20);

    await pressButton('Arrived');

    expect((await readStoredWalk()).records).toMatchObject([
      { elapsedSec: 40 },
    ]);
  });

  it('keeps running while the app is closed', async () => {
    const app = await renderApp({ walks: [buildWalk({ legAgeSec: 45 })] });

    await relaunchApp(app, 120);

    expect(screen.getByText('2:45')).toBeOnTheScreen();
  });

  it('updates on return to the foreground', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 0 })] });

    await suspendApp(HOUR_SEC + 5);

    expect(screen.getByText('1:00:05')).toBeOnTheScreen();
  });

  it('keeps running after Back to Home', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButton('Back');

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Timer running')).toBeOnTheScreen();
  });

  it('has an accessible label in whole minutes', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 60 })] });

    await advanceTime(59);

    expect(getButton(/^Leg time/)).toHaveAccessibleName(
      'Leg time: 1 minute · 1.3 km north · about 16 min'
    );
  });

  it('disables Arrived while paused', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButton('Pause');

    expect(getButton('Arrived')).toBeDisabled();
  });

  it('stays paused after a double tap on Pause', async () => {
    await renderApp({ walks: [buildWalk()] });
    await pressButton('Pause');

    await pressElement(getButton('Resume'));

    expect((await readStoredWalk()).challenge.status).toBe('paused');
  });
});

describe('ticks', () => {
  it('re-render only the timer', async () => {
    const renderText = jest.spyOn(appText, 'AppText');
    await renderApp({ walks: [buildWalk({ legAgeSec: 120 })] });
    await advanceTime(1);
    renderText.mockClear();

    await advanceTime(1);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([
      '2:02',
    ]);
  });

  it('stop in the background', async () => {
    await renderApp({ walks: [buildWalk()] });
    await advanceTime(1);
    expect(jest.getTimerCount()).toBeGreaterThan(0);

    await setAppState('background');

    expect(jest.getTimerCount()).toBe(0);
  });

  it('slow to one a minute while paused, once Undo has expired', async () => {
    await renderApp({ walks: [buildWalk()] });
    await pressButtons('Arrived', 'Pause');
    await advanceTime(120);
    const startMs = Date.now();

    act(() => jest.advanceTimersToNextTimer());

    expect(Date.now() - startMs).toBe(60_000);
  });
});

describe('"Still walking?"', () => {
  const walks = [buildWalk({ legsDone: 1, legAgeSec: 14 * HOUR_SEC })];

  it('is asked when the moving time passes 6 hours', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 6 * HOUR_SEC })] });
    expect(screen.queryByText('Still walking?')).toBeNull();

    await advanceTime(1);

    expect(screen.getByText('Still walking?')).toBeOnTheScreen();
  });

  it('is not asked for 6 hours after Keep', async () => {
    const app = await renderApp({ walks });
    await pressButton('Keep');

    await relaunchApp(app, 6 * HOUR_SEC);

    expect(screen.getByText('20:00:00')).toBeOnTheScreen();
  });

  it('is asked again more than 6 hours after Keep', async () => {
    const app = await renderApp({ walks });
    await pressButton('Keep');

    await relaunchApp(app, 6 * HOUR_SEC + 1);

    expect(screen.getByText('Still walking?')).toBeOnTheScreen();
  });

  it('keeps the time so far after "Pause from now"', async () => {
    await renderApp({ walks });

    await pressButton('Pause from now');
    await advanceTime(10);

    expect(screen.getByText('14:00:00')).toBeOnTheScreen();
  });

  it('pauses at zero after "I stopped at"', async () => {
    await renderApp({ walks });

    await pressButtons('I stopped at Kanda', 'No thanks');
    await advanceTime(10);

    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });
});
