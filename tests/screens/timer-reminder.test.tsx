import {
  advanceTime,
  pressButton,
  pressButtons,
  selectOption,
  setAppState,
  suspendApp,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { HOUR_SEC } from '../support/clock';
import {
  readSchedule,
  readTriggerTimes,
  setTimerReminder,
} from '../support/reminder-actions';
import { renderApp } from '../support/render-app';
import { delayNextWrite } from '../support/storage';
import { readLegSeconds, suspendUntil } from '../support/walk-actions';

/** The leg to Kanda started at 11:58, and is overdue after 52 minutes. */
async function renderScheduledWalk(options) {
  const app = await renderApp({
    walks: [buildWalk()],
    settings: { isTimerReminderEnabled: true },
    ...options,
  });
  expect(await readSchedule(app)).toHaveLength(1);
  return app;
}

it('schedules nothing by default', async () => {
  const app = await renderApp({ walks: [buildWalk()] });

  expect(await readSchedule(app)).toEqual([]);
});

describe('the timer reminder', () => {
  it('is due when the leg becomes overdue', async () => {
    const app = await renderApp({ path: '/settings', walks: [buildWalk()] });

    await setTimerReminder(true);

    expect(await readSchedule(app)).toEqual([
      {
        kind: 'timer',
        triggerAtMs: Date.parse('2027-01-09T12:50:01+09:00'),
        title: 'Is the timer still running?',
        body: 'Tokyo to Kanda is taking longer than expected. Tap to fix the timer.',
      },
    ]);
  });

  it('is cancelled when it is switched off', async () => {
    const app = await renderScheduledWalk({ path: '/settings' });

    await setTimerReminder(false);

    expect(await readSchedule(app)).toEqual([]);
  });

  it('moves to the next leg on an arrival', async () => {
    const app = await renderScheduledWalk();
    await suspendUntil('2027-01-09T12:20');

    await pressButton('Arrived');

    expect(await readTriggerTimes(app)).toEqual(['2027-01-09 12:56:01']);
  });

  it('returns to the previous leg on Undo', async () => {
    const app = await renderScheduledWalk();
    await pressButton('Arrived');
    await readSchedule(app);

    await pressButton('Undo');

    expect(await readTriggerTimes(app)).toEqual(['2027-01-09 12:50:01']);
  });

  it('is cancelled by Pause', async () => {
    const app = await renderScheduledWalk();

    await pressButton('Pause');

    expect(await readSchedule(app)).toEqual([]);
  });

  it('is postponed by the duration of a pause', async () => {
    const app = await renderScheduledWalk();
    await pressButton('Pause');
    await suspendApp(HOUR_SEC);

    await pressButton('Resume');

    expect(await readTriggerTimes(app)).toEqual(['2027-01-09 13:50:01']);
  });

  it('is cancelled when its challenge is deleted', async () => {
    const app = await renderScheduledWalk({ path: '/challenges/yamanote' });

    await pressButtons('More', 'Delete challenge', 'Delete');

    expect(await readSchedule(app)).toEqual([]);
  });

  it('is cancelled when all records are erased', async () => {
    const app = await renderScheduledWalk({ path: '/settings' });

    await pressButton('Erase all records');
    typeText('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');

    expect(await readSchedule(app)).toEqual([]);
  });

  it('follows a change of language', async () => {
    const app = await renderScheduledWalk({ path: '/settings' });

    await selectOption('日本語');

    expect(await readSchedule(app)).toMatchObject([
      {
        title: 'タイマーを止め忘れていませんか？',
        body: expect.stringContaining('東京から神田まで'),
      },
    ]);
  });

  it('is not scheduled again for an overdue leg', async () => {
    const app = await renderScheduledWalk();

    await suspendApp(HOUR_SEC);

    expect(await readSchedule(app)).toEqual([]);
  });
});

describe('reconciliation', () => {
  function delayNextScheduling({ notifications }, delaySec) {
    const schedule =
      notifications.scheduleNotifications.getMockImplementation();
    notifications.scheduleNotifications.mockImplementationOnce(
      async (items) => {
        await new Promise((resolve) => setTimeout(resolve, delaySec * 1000));
        return schedule(items);
      }
    );
  }

  it('does not run before the first screen', async () => {
    const app = await renderApp();

    expect(app.notifications.clearNotifications).not.toHaveBeenCalled();
  });

  it('does not delay an arrival', async () => {
    const app = await renderScheduledWalk();
    delayNextScheduling(app, 60);
    await suspendApp(479);

    await pressButton('Arrived');

    expect(await readLegSeconds()).toEqual([600]);
  });

  it('waits for a slower, earlier run', async () => {
    const app = await renderScheduledWalk();
    delayNextScheduling(app, 5);
    await suspendApp(60);

    await pressButton('Pause');
    await advanceTime(5);

    expect(await readSchedule(app)).toEqual([]);
  });

  it('runs without its timeout when the app enters the background', async () => {
    const app = await renderScheduledWalk();
    await pressButton('Pause');

    await setAppState('background');

    expect(app.notifications.scheduled).toEqual([]);
  });

  it('runs without its timeout for a write that completes in the background', async () => {
    const app = await renderScheduledWalk();
    delayNextWrite(0.1);
    await pressButton('Pause');
    await setAppState('background');

    await advanceTime(0.1);

    expect(app.notifications.scheduled).toEqual([]);
  });

  it('recovers from a rejection on the next foreground', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await renderScheduledWalk();
    app.notifications.scheduleNotifications.mockRejectedValueOnce(
      new Error('scheduler unavailable')
    );
    await suspendApp(60);

    await suspendApp(60);

    expect(await readTriggerTimes(app)).toEqual(['2027-01-09 12:50:01']);
  });
});
