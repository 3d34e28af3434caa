import { screen } from 'expo-router/testing-library';

import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import {
  getButton,
  pressButton,
  pressButtons,
  pressElement,
  setPickedFile,
  waitForTapGuard,
} from '../support/actions';
import { buildHistory, buildWalk } from '../support/builders';
import { DAY_SEC, START_TIME } from '../support/clock';
import { pickTime } from '../support/fake-date-time-picker';
import { readSchedule, readTriggerTimes } from '../support/reminder-actions';
import { renderApp } from '../support/render-app';
import { rejectNextWrite } from '../support/storage';
import { suspendUntil } from '../support/walk-actions';

const DAILY_SETTINGS = {
  isWalkReminderEnabled: true,
  walkReminderWeekdays: [1, 2, 3, 4, 5, 6, 7],
};

const pausedYesterday = buildWalk({
  legsDone: 1,
  status: 'paused',
  legAgeSec: DAY_SEC,
});

async function toggleWeekdays(...names) {
  await waitForTapGuard();
  for (const name of names) {
    await pressElement(screen.getByRole('checkbox', { name }));
  }
}

async function readFirstTriggerTime(app) {
  return (await readTriggerTimes(app))[0];
}

async function readFirstBody(app) {
  return (await readSchedule(app))[0].body;
}

describe('the walk reminder’s sheet', () => {
  async function openSheet(settings) {
    const app = await renderApp({ path: '/settings', settings });
    await pressButton(/^Walk reminder/);
    return app;
  }

  it('schedules the chosen weekday and time for four weeks', async () => {
    const app = await openSheet({ walkReminderWeekdays: [1] });
    await toggleWeekdays('Monday', 'Sunday');
    await pickTime('Time in Japan', '07:30');

    await pressButton('Turn on reminder');

    expect(await readTriggerTimes(app)).toEqual([
      '2027-01-10 07:30:00',
      '2027-01-17 07:30:00',
      '2027-01-24 07:30:00',
      '2027-01-31 07:30:00',
    ]);
  });

  it('requires a weekday', async () => {
    await openSheet({ walkReminderWeekdays: [1] });

    await toggleWeekdays('Monday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(getButton('Turn on reminder')).toBeDisabled();
  });

  it('turns the reminder off', async () => {
    const app = await openSheet(DAILY_SETTINGS);
    await readSchedule(app);

    await pressButton('Turn off reminder');

    expect(await readSchedule(app)).toEqual([]);
  });

  it('stays open after a rejected write', async () => {
    await openSheet();
    rejectNextWrite();

    await pressButton('Turn on reminder');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getButton('Turn on reminder')).toBeOnTheScreen();
  });
});

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day at 18:00'],
  [[5, 1, 2, 3, 4], 'Weekdays at 18:00'],
  [[6, 2], 'Tue, Sat at 18:00'],
])(
  'summarizes the weekdays %j as "%s"',
  async (walkReminderWeekdays, expectedText) => {
    await renderApp({
      path: '/settings',
      settings: { isWalkReminderEnabled: true, walkReminderWeekdays },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

describe('a daily walk reminder', () => {
  function renderDaily(walks, path) {
    return renderApp({ walks, path, settings: DAILY_SETTINGS });
  }

  it('names the next leg', async () => {
    const app = await renderDaily([pausedYesterday]);

    expect(await readFirstBody(app)).toBe(
      'Next up: Kanda to Akihabara, 0.7 km.'
    );
  });

  it('suggests finding a walk when no challenge is open', async () => {
    const app = await renderDaily([]);

    expect(await readFirstBody(app)).toBe(
      'Find a walk that fits the time you have.'
    );
  });

  it('names the next leg of a restored challenge', async () => {
    const app = await renderDaily([], '/settings');
    await readSchedule(app);
    setPickedFile(
      app,
      serializeBackup(buildHistory([pausedYesterday]), START_TIME)
    );

    await pressButtons('Restore from a backup', 'Restore');

    expect(await readFirstBody(app)).toBe(
      'Next up: Kanda to Akihabara, 0.7 km.'
    );
  });

  it('uses 28 of the 64 requests that iOS keeps', async () => {
    const app = await renderDaily([]);

    expect(await readSchedule(app)).toHaveLength(28);
  });

  it('is due today if the last arrival was yesterday', async () => {
    const app = await renderDaily([pausedYesterday]);

    expect(await readFirstTriggerTime(app)).toBe('2027-01-09 18:00:00');
  });

  it('skips today while the timer runs', async () => {
    const app = await renderDaily([buildWalk()]);

    expect(await readFirstTriggerTime(app)).toBe('2027-01-10 18:00:00');
  });

  it.each([
    ['2027-01-09T23:59', '2027-01-10 18:00:00'],
    ['2027-01-10T00:00', '2027-01-11 18:00:00'],
  ])('skips the day of an arrival at %s', async (arrivalTime, expectedTime) => {
    jest.setSystemTime(Date.parse('2027-01-09T23:50+09:00'));
    const app = await renderDaily([
      buildWalk({ startedAt: '2027-01-09T23:45+09:00' }),
    ]);
    await suspendUntil(arrivalTime);

    await pressButtons('Arrived', 'Pause');

    expect(await readFirstTriggerTime(app)).toBe(expectedTime);
  });

  it('is due today again after the only arrival is undone', async () => {
    const app = await renderDaily([buildWalk()]);

    await pressButtons('Arrived', 'Undo', 'Pause');

    expect(await readFirstTriggerTime(app)).toBe('2027-01-09 18:00:00');
  });

  it('is extended on foreground', async () => {
    const app = await renderDaily([]);
    await readSchedule(app);

    await suspendUntil('2027-01-20T09:00');

    expect((await readTriggerTimes(app)).at(-1)).toBe('2027-02-16 18:00:00');
  });
});
