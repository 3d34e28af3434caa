import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  pressElement,
  queryButton,
  selectOption,
  suspendApp,
  typeText,
  waitForTapGuard,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC, HOUR_SEC } from '../support/clock';
import { pickDate, pickTime } from '../support/fake-date-time-picker';
import { renderApp } from '../support/render-app';
import {
  readStoredHistory,
  readStoredWalk,
  rejectNextWrite,
} from '../support/storage';
import { readLegSeconds, suspendUntil, TIMER } from '../support/walk-actions';

function renderWalk(options) {
  return renderApp({
    path: '/walk/yamanote',
    walks: [buildWalk(options)],
    settings: { hasOfferedOneStation: true },
  });
}

describe('an overdue leg', () => {
  it('shows the overdue hint after twice the estimate plus 20 minutes', async () => {
    await renderWalk({ legAgeSec: 52 * 60 });
    expect(screen.queryByText('Forgot to tap? Fix the timer')).toBeNull();

    await advanceTime(1);

    expect(screen.getByText('Forgot to tap? Fix the timer')).toBeOnTheScreen();
  });

  it('does not block Arrived', async () => {
    await renderWalk({ legAgeSec: 3 * HOUR_SEC });

    await pressButton('Arrived');

    expect(await readLegSeconds()).toEqual([10_800]);
  });

  it('hides the overdue hint after Keep', async () => {
    await renderWalk({ legAgeSec: 3 * HOUR_SEC });

    await pressButtons(TIMER, 'Keep 3 h');

    expect(screen.queryByText('Forgot to tap? Fix the timer')).toBeNull();
  });
});

describe('Stop for today at 22:10, after an arrival at 19:02', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-01-09T19:02+09:00'));
    await renderWalk({ startedAt: '2027-01-09T18:46+09:00' });
    await pressButton('Arrived');
    await suspendUntil('2027-01-09T22:10');
    await pressButton('Stop for today');
  });

  it('asks what happened', () => {
    expect(
      screen.getByText(
        'The timer shows 3 h 8 min. Kanda to Akihabara takes about 8 min.'
      )
    ).toBeOnTheScreen();
  });

  it('pauses before an answer', async () => {
    expect((await readStoredWalk()).challenge.status).toBe('paused');
  });

  it.each(['I stopped at Kanda', 'Keep 3 h 8 min', 'Close'])(
    'returns Home after "%s"',
    async (name) => {
      await pressButton(name);

      expect(screen).toHavePathname('/');
    }
  );

  it('records 9 min for a 9 min walk on the next day', async () => {
    await pressButton('I stopped at Kanda');
    await suspendUntil('2027-01-10T19:00');
    await pressButton('Resume');
    await suspendApp(540);

    await pressButton('Arrived');

    expect(await readLegSeconds()).toEqual([960, 540]);
  });
});

describe('"Still walking?" on the next evening', () => {
  beforeEach(() => renderWalk({ legAgeSec: DAY_SEC }));

  it('records no leg for two taps on Arrived behind it', async () => {
    const arrived = screen.getByLabelText('Arrived', {
      includeHiddenElements: true,
    });

    await pressElement(arrived);
    await waitForTapGuard();
    await pressElement(arrived);

    expect(await readLegSeconds()).toEqual([]);
  });

  it('has no Close button', () => {
    expect(screen.getByText('Still walking?')).toBeOnTheScreen();
    expect(queryButton('Close')).toBeNull();
  });

  it('reopens when a follow-up form is closed', async () => {
    await pressButtons('I took a break', 'Close');

    expect(screen.getByText('Still walking?')).toBeOnTheScreen();
  });

  it('reopens after Undo', async () => {
    await pressButtons('Keep', 'Arrived', 'Undo');

    expect(screen.getByText('Still walking?')).toBeOnTheScreen();
  });
});

describe('a 7 min walk after a forgotten timer', () => {
  beforeEach(() => renderWalk({ legsDone: 3, legAgeSec: DAY_SEC }));

  it('is recorded as an estimate by "I already arrived" while paused', async () => {
    await pressButton('I stopped at Okachimachi');
    await suspendApp(420);

    await pressButtons(TIMER, 'I already arrived', 'Record 1 leg to Ueno');

    expect((await readStoredWalk()).records[3]).toMatchObject({
      elapsedSec: 420,
      timeSource: 'estimate',
    });
    expect(getButton('Edit times')).toHaveTextContent(/Estimate/);
  });

  it('is timed after "I’m leaving now"', async () => {
    await pressButton('I’m leaving Okachimachi now');
    await suspendApp(420);

    await pressButton('Arrived');

    expect((await readStoredWalk()).records[3]).toMatchObject({
      elapsedSec: 420,
      timeSource: 'timer',
    });
  });
});

it('asks before "I’m leaving now" pauses another challenge', async () => {
  await renderApp({
    path: '/walk/yamanote',
    walks: [buildWalk({ status: 'paused' }), buildWalk({ lineId: 'ginza' })],
  });

  await pressButtons(TIMER, 'I’m leaving Tokyo now', 'Pause it and switch');

  expect((await readStoredHistory()).activeChallengeId).toBe('yamanote');
});

describe('"I took a break"', () => {
  it('keeps the 10 min walked before a forgotten Resume', async () => {
    await renderWalk({ legAgeSec: 600 });
    await pressButton('Stop for today');
    await suspendUntil('2027-01-10T08:00');
    await pressButton('Resume');
    await suspendUntil('2027-01-10T19:00');

    await pressButtons('I took a break', 'Set the timer');

    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  it.each(['walking', 'paused'])(
    'sets a %s timer from full-width digits in 3 taps',
    async (status) => {
      await renderWalk({ legAgeSec: 1800, status });
      await pressButtons(TIMER, 'I took a break');
      typeText('Minutes', '１２');

      await pressButton('Set the timer');

      expect(screen.getByText('12:00')).toBeOnTheScreen();
    }
  );

  it('rejects more than the time since the last arrival', async () => {
    await renderWalk({ legsDone: 1, legAgeSec: 600 });
    await pressButtons(TIMER, 'I took a break');

    typeText('Minutes', '11');

    expect(
      screen.getByText(
        'That is longer than the time since your last arrival, at 11:50.'
      )
    ).toBeOnTheScreen();
  });
});

describe('"I already arrived"', () => {
  async function skipToOkachimachi() {
    await renderWalk({ legAgeSec: 2400 });
    await pressButtons('More', 'Fix the timer', 'I already arrived');
    await selectOption('Okachimachi');
    await pressButton('Record 3 legs to Okachimachi');
  }

  it('splits the moving time by distance', async () => {
    await skipToOkachimachi();

    expect(await readLegSeconds()).toEqual([1040, 560, 800]);
  });

  it('is undone as a whole', async () => {
    await skipToOkachimachi();

    await pressButton('Undo');

    expect(screen.getByLabelText(/^Next station Kanda/)).toBeOnTheScreen();
    expect(screen.getByText('40:00')).toBeOnTheScreen();
  });

  it('records an earlier date and time', async () => {
    await renderWalk({ startedAt: '2027-01-08T19:00+09:00' });
    await pressButton('I already arrived');
    await pickDate('Arrival date', '2027-01-08');
    await pickTime('Arrival time', '19:15');

    await pressButton('Record 1 leg to Kanda');

    expect((await readStoredWalk()).records).toMatchObject([
      { arrivedAt: '2027-01-08T10:15:00.000Z', elapsedSec: 900 },
    ]);
  });

  it('completes the challenge on its last leg', async () => {
    await renderWalk({ legsTotal: 1 });

    await pressButtons(TIMER, 'I already arrived', 'Record 1 leg to Kanda');

    expect(screen.getByText('Challenge complete.')).toBeOnTheScreen();
  });

  it('stays open after a rejected write', async () => {
    await renderWalk();
    await pressButtons(TIMER, 'I already arrived');
    rejectNextWrite();

    await pressButton('Record 1 leg to Kanda');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getButton('Record 1 leg to Kanda')).toBeOnTheScreen();
  });

  it('opens Unlock on a locked line', async () => {
    await renderApp({
      walks: [buildWalk({ lineId: 'ginza' })],
      isUnlocked: false,
    });

    await pressButtons(
      TIMER,
      'I already arrived',
      'Record 1 leg to Omote-sando'
    );

    expect(getButton('Restore purchases')).toBeOnTheScreen();
  });
});

describe('the route parameter sheet=fixTimer', () => {
  const path = '/walk/yamanote?sheet=fixTimer';

  it('opens the sheet at launch', async () => {
    await renderApp({ path, walks: [buildWalk()] });

    expect(screen.getByText('What happened?')).toBeOnTheScreen();
  });

  it('opens the sheet again on the open screen', async () => {
    await renderApp({ path, walks: [buildWalk()] });
    await pressButton('Close');
    expect(screen.queryByText('What happened?')).toBeNull();

    await act(async () => router.navigate(path));

    expect(screen.getByText('What happened?')).toBeOnTheScreen();
  });
});
