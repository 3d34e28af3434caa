import { screen } from 'expo-router/testing-library';

import { getLineTotals } from '@/features/challenges/domain/line-totals';

import {
  getButton,
  pressButton,
  pressButtons,
  selectOption,
  suspendApp,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC } from '../support/clock';
import { pickDate, pickTime } from '../support/fake-date-time-picker';
import { renderApp } from '../support/render-app';
import { readStoredHistory, readStoredWalk } from '../support/storage';
import { readLegSeconds, suspendUntil } from '../support/walk-actions';

const openLastLegEditor = () => pressButtons('More', /^Edit times/);

describe('Edit times, after arrivals at 10:20 and 10:40 from a start at 10:00', () => {
  beforeEach(async () => {
    await renderApp({
      path: '/challenges/yamanote',
      walks: [
        buildWalk({
          legsDone: 2,
          status: 'paused',
          startedAt: '2027-01-09T10:00+09:00',
          getLegSec: () => 1200,
        }),
      ],
    });
    await pressButtons(/^Tokyo to Kanda/, 'Edit times');
  });

  it('gives 900 s and 1,500 s when 10:20 moves to 10:15', async () => {
    await pickTime('Arrival time', '10:15');

    await pressButton('Save');

    expect(await readLegSeconds()).toEqual([900, 1500]);
  });

  it('shows the effect on the next leg before saving', async () => {
    await pickTime('Arrival time', '10:15');

    expect(screen.getByText('Kanda → Akihabara changes too')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Moving time 20 min → 25 min')
    ).toBeOnTheScreen();
  });

  it('rejects 10:45 with the reason', async () => {
    await pickTime('Arrival time', '10:45');

    expect(
      screen.getByText('This arrival must be before the next one, at 10:40.')
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('updates the totals and the chart', async () => {
    typeText('Minutes', '14');

    await pressButton('Save');

    expect(screen.getByLabelText('Moving: 34 min')).toBeOnTheScreen();
    expect(
      screen.getByRole('radio', { name: /^Leg 1, to Kanda: 14 min/ })
    ).toBeOnTheScreen();
  });

  it('replaces a typed time with a marked one at "Use the estimate"', async () => {
    typeText('Minutes', '3');

    await pressButtons('Use the estimate', 'Save');

    expect(getButton(/^Tokyo to Kanda, 16 min.*, Estimate$/)).toBeOnTheScreen();
  });

  it.each(['0', '1441', '-1', '1.5', 'ten'])(
    'rejects %s minutes and names the range',
    (minutes) => {
      typeText('Minutes', minutes);

      expect(
        screen.getByText('Enter whole numbers, for a time from 1 min to 24 h.')
      ).toBeOnTheScreen();
      expect(getButton('Save')).toBeDisabled();
    }
  );
});

describe('a Sunday walk whose arrival is pressed on Monday, then edited', () => {
  let walks;

  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-01-11T08:00+09:00'));
    await renderApp({
      walks: [
        buildWalk({ startedAt: '2027-01-10T19:00+09:00' }),
        buildWalk({
          lineId: 'ginza',
          legsDone: 1,
          legsTotal: 1,
          startedAt: '2027-01-02T10:00+09:00',
        }),
      ],
    });
    await pressButtons('Keep', 'Arrived', 'Edit times');
    await pickDate('Arrival date', '2027-01-10');
    await pickTime('Arrival time', '19:16');
    await pressButton('Save');
    ({ walks } = await readStoredHistory());
  });

  it('is on Sunday in Days', async () => {
    await pressButtons('Back', 'History');

    await selectOption('Days');

    expect(
      getButton(/^Sun 10 Jan · 19:00–19:16, Tokyo → Kanda, 16 min/)
    ).toBeOnTheScreen();
  });

  it('continues the streak in Days', async () => {
    await pressButtons('Back', 'History');

    await selectOption('Days');

    expect(screen.getByText('2-week streak')).toBeOnTheScreen();
  });

  it('dates the stamp on Sunday', () => {
    expect(
      getLineTotals(walks, 'yamanote').firstVisits.get('kanda').visitedAt
    ).toBe('2027-01-10T10:16:00.000Z');
  });
});

describe('a 31 s leg, from two presses of Arrived after a missed station', () => {
  beforeEach(async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 1409 })] });
    await pressButton('Arrived');
    await suspendApp(31);
    await pressButton('Arrived');
  });

  it('is marked', () => {
    expect(screen.getByText('Check this time')).toBeOnTheScreen();
  });

  it('moves the earlier arrival back when edited to 8 min, in 3 taps', async () => {
    await openLastLegEditor();
    typeText('Minutes', '8');

    await pressButton('Save');

    expect((await readStoredWalk()).records).toMatchObject([
      { elapsedSec: 960, arrivedAt: '2027-01-09T02:52:31.000Z' },
      { elapsedSec: 480, arrivedAt: '2027-01-09T03:00:31.000Z' },
    ]);
  });

  it('loses its mark when confirmed, in 3 taps', async () => {
    await openLastLegEditor();

    await pressButton('31 s is right');

    expect(
      screen.getByHintText('31 s · 0.7 km · 29 kcal est.')
    ).toBeOnTheScreen();
    expect(screen.queryByText('Check this time')).toBeNull();
  });
});

it('moves the start back when a first leg started at Kanda is edited to 16 min', async () => {
  await renderApp({
    path: '/walk/yamanote',
    walks: [buildWalk({ status: 'ready' })],
  });
  await pressButton('I’m at the start');
  await suspendApp(30);
  await pressButtons('Arrived', 'Edit times');
  typeText('Minutes', '16');

  await pressButton('Save');

  expect((await readStoredWalk()).records).toMatchObject([
    { elapsedSec: 960, startedAt: '2027-01-09T02:44:30.000Z' },
  ]);
});

it('edits the last leg from the Complete state', async () => {
  await renderApp({ walks: [buildWalk({ legsTotal: 1 })] });
  await pressButtons('Arrived', 'Edit times');
  typeText('Minutes', '15');

  await pressButton('Save');

  expect(screen.getByLabelText('Moving: 15 min')).toBeOnTheScreen();
});

describe('a 70-minute lunch without Pause', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-01-09T10:21+09:00'));
    await renderApp({
      walks: [
        buildWalk({
          legsDone: 2,
          startedAt: '2027-01-09T09:45+09:00',
          getLegSec: (leg) => leg.distanceKm * 720,
        }),
      ],
    });
    expect(
      screen.getByText('Finish around 16:39 at your pace')
    ).toBeOnTheScreen();
    await suspendApp(70 * 60);
    await pressButton('Arrived');
  });

  it('marks the leg', () => {
    expect(screen.getByText('Check this time')).toBeOnTheScreen();
  });

  it('delays the finish by only those 70 minutes', async () => {
    await suspendApp(60);

    expect(
      screen.getByText('Finish around 17:49 at your pace')
    ).toBeOnTheScreen();
  });
});

describe.each([
  ['an hour back', '2027-01-09T11:00'],
  ['at 2001', '2001-01-01T09:00'],
])('an arrival with the clock %s', (_name, wrongTime) => {
  beforeEach(async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 1, legAgeSec: 540 })] });
    await suspendUntil(wrongTime);
    await pressButtons('Arrived', 'Pause');
  });

  it('is marked', () => {
    expect(screen.getByText('Check this time')).toBeOnTheScreen();
  });

  it('accepts a new arrival and moving time', async () => {
    await suspendUntil('2027-01-09T12:05');
    await openLastLegEditor();
    await pickDate('Arrival date', '2027-01-09');
    await pickTime('Arrival time', '12:00');
    typeText('Minutes', '8');

    await pressButton('Save');

    expect((await readStoredWalk()).records[1]).toMatchObject({
      arrivedAt: '2027-01-09T03:00:00.000Z',
      elapsedSec: 480,
    });
  });
});

describe('Remove the last arrival', () => {
  const removeLastArrival = () =>
    pressButtons('More', 'Remove the last arrival', 'Remove arrival');

  it('times a 14 min leg from 0:00 three days later', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 840 })] });
    await pressButtons('Arrived', 'Pause');
    await suspendApp(3 * DAY_SEC);
    await removeLastArrival();
    await pressButton('Resume');
    await suspendApp(840);

    await pressButton('Arrived');

    expect(await readLegSeconds()).toEqual([840]);
  });

  it('restores the timer during the same day’s walk', async () => {
    await renderApp({ walks: [buildWalk({ legAgeSec: 840 })] });
    await pressButton('Arrived');
    await suspendApp(120);

    await removeLastArrival();

    expect(screen.getByText('16:00')).toBeOnTheScreen();
  });

  it('reopens a completed challenge as paused', async () => {
    await renderApp({
      path: '/challenges/ginza',
      walks: [buildWalk({ lineId: 'ginza', legsDone: 18 })],
    });

    await removeLastArrival();

    expect(screen.getByText('Paused · 9 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Legs: 17')).toBeOnTheScreen();
  });

  it('clears the selection of the removed leg', async () => {
    await renderApp({
      path: '/challenges/yamanote',
      walks: [buildWalk({ legsDone: 2 })],
    });
    await selectOption(/^Leg 2/);

    await removeLastArrival();

    expect(screen.getByRole('radio')).not.toBeChecked();
  });
});

it.each([{ note: 'Curry' }, { photoId: 'photo-1' }])(
  'keeps an arrival with %j when Undo is cancelled',
  async (attachment) => {
    const { challenge, records } = buildWalk({ legsDone: 1, legAgeSec: 10 });
    await renderApp({
      walks: [{ challenge, records: [{ ...records[0], ...attachment }] }],
    });

    await pressButtons('Undo', 'Cancel');

    expect((await readStoredWalk()).records).toMatchObject([attachment]);
  }
);
