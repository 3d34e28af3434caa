import { screen } from 'expo-router/testing-library';

import { LINES } from '@/features/rail/domain/line';
import { getSight } from '@/features/rail/domain/sight';

import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  queryButton,
  suspendApp,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC, HOUR_SEC } from '../support/clock';
import { renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';
import { suspendUntil, TIMER } from '../support/walk-actions';

const STAMP = 'Kanda stamp';

async function renderArrival(options) {
  await renderApp({ walks: [buildWalk({ legAgeSec: 840 })], ...options });
  await pressButton('Arrived');
}

function buildEarlierWalk(lineId, legsDone) {
  return buildWalk({
    id: `earlier-${lineId}`,
    lineId,
    legsDone,
    status: 'abandoned',
    legAgeSec: 30 * DAY_SEC,
  });
}

describe('the arrival', () => {
  it('counts a new stamp', async () => {
    await renderArrival();

    expect(screen.getByText('New · 2 of 30')).toBeOnTheScreen();
  });

  it('counts a repeat visit', async () => {
    await renderArrival({
      walks: [buildEarlierWalk('yamanote', 2), buildWalk()],
    });

    expect(screen.getByText('Back again · visit 2')).toBeOnTheScreen();
  });

  it('identifies the last stamp of a line', async () => {
    await renderArrival({ walks: [buildWalk({ legsDone: 28 })] });

    expect(screen.getByText('Last one · 30 of 30')).toBeOnTheScreen();
  });

  it('shows the figures of the leg', async () => {
    await renderArrival();

    expect(getButton('Edit times')).toHaveTextContent(
      /14 min.*1\.3 km · 55 kcal/
    );
  });

  it('shows the story of the station', async () => {
    await renderArrival();

    expect(screen.getByText(getSight('kanda').storyEn)).toBeOnTheScreen();
  });

  it('opens the station sheet from the stamp', async () => {
    await renderArrival();

    await pressButton(STAMP);

    expect(screen.getByRole('heading', { name: 'Kanda' })).toBeOnTheScreen();
  });

  it('opens Fix the timer from the small timer', async () => {
    await renderArrival();

    await pressButton(TIMER);

    expect(getButton('I’m leaving Kanda now')).toBeOnTheScreen();
  });

  it('shows an added photo', async () => {
    await renderArrival();

    await pressButtons('Photo', 'Take a photo');

    expect(getButton('View the photo for Kanda')).toBeOnTheScreen();
  });

  it('keeps the photo viewer open after the undo window', async () => {
    await renderArrival();
    await pressButtons('Photo', 'Take a photo', 'View the photo for Kanda');

    await advanceTime(61);

    expect(getButton('Close photo')).toBeOnTheScreen();
  });

  it('acknowledges the weekly goal', async () => {
    await renderArrival({ settings: { weeklyGoalDays: 1 } });

    expect(screen.getByText('Weekly goal met')).toBeOnTheScreen();
  });

  it('does not acknowledge the weekly goal twice', async () => {
    await renderArrival({
      walks: [buildWalk({ legsDone: 1 })],
      settings: { weeklyGoalDays: 1 },
    });

    expect(screen.queryByText('Weekly goal met')).toBeNull();
  });
});

describe('the duration of the arrival', () => {
  beforeEach(() => renderArrival());

  it('covers the undo window', async () => {
    await advanceTime(59);

    expect(getButton(STAMP)).toBeOnTheScreen();
  });

  it('ends with the undo window while walking', async () => {
    await advanceTime(60);

    expect(queryButton(STAMP)).toBeNull();
  });

  it('covers the day while paused at the station', async () => {
    await pressButton('Pause');

    await suspendUntil('2027-01-09T23:59');

    expect(getButton(STAMP)).toBeOnTheScreen();
  });

  it('ends at midnight while paused', async () => {
    await pressButton('Pause');
    await suspendUntil('2027-01-09T23:59');

    await advanceTime(60);

    expect(queryButton(STAMP)).toBeNull();
  });

  it('ends on Resume', async () => {
    await pressButton('Pause');
    await suspendApp(HOUR_SEC);

    await pressButton('Resume');

    expect(queryButton(STAMP)).toBeNull();
  });

  it('does not cover a pause later in the leg', async () => {
    await suspendApp(300);

    await pressButton('Pause');

    expect(queryButton(STAMP)).toBeNull();
  });
});

describe('the current leg', () => {
  beforeEach(() => renderApp({ walks: [buildWalk({ legsDone: 3 })] }));

  it('fills the diagram with the walked legs', () => {
    expect(screen.getByLabelText(/3 of 30 legs walked$/)).toBeOnTheScreen();
  });

  it('opens the station sheet from the sight', async () => {
    await pressButton(/^Near Ueno/);

    expect(screen.getByRole('heading', { name: 'Ueno' })).toBeOnTheScreen();
  });

  it('shows the length of a break', async () => {
    await pressButton('Pause');

    await advanceTime(12 * 60);

    expect(screen.getByText('for 12 min')).toBeOnTheScreen();
  });

  it('shows the start date of a pause of over 12 hours', async () => {
    await pressButton('Pause');

    await suspendApp(DAY_SEC);

    expect(screen.getByText('since 9 Jan 2027')).toBeOnTheScreen();
  });

  it('adds a photo to the last arrival from the menu', async () => {
    await pressButtons('More', 'Add a photo for Okachimachi', 'Take a photo');

    expect((await readStoredWalk()).records[2].photoId).toEqual(
      expect.any(String)
    );
  });
});

describe('the Complete state', () => {
  const walks = [buildWalk({ lineId: 'ginza', legsDone: 17 })];

  it('names a full loop', async () => {
    await renderArrival({ walks: [buildWalk({ legsDone: 29 })] });

    expect(screen.getByText('Full loop from Tokyo')).toBeOnTheScreen();
  });

  it('has its own title after the last of the 12 lines', async () => {
    const otherWalks = LINES.filter(({ id }) => id !== 'ginza').map((line) =>
      buildEarlierWalk(line.id, line.segmentKm.length)
    );

    await renderArrival({ walks: [...otherWalks, ...walks] });

    expect(screen.getByText('All 12 lines, walked.')).toBeOnTheScreen();
  });

  it('titles a section 達成 in Japanese', async () => {
    await renderApp({
      walks: [buildWalk({ legsTotal: 1 })],
      settings: { language: 'ja' },
    });

    await pressButton('到着');

    expect(screen.getByText('チャレンジ達成！')).toBeOnTheScreen();
  });

  it('shows the clock times and the breaks', async () => {
    await renderApp({ walks });
    await pressButton('Pause');
    await suspendApp(1800);

    await pressButtons('Resume', 'Arrived');

    expect(getButton('Edit times')).toHaveTextContent(
      /09:08 – 12:30.*30 min of breaks/
    );
  });

  it('shows the day count of a walk that spans days', async () => {
    await renderApp({ walks });
    await pressButton('Pause');
    await suspendApp(DAY_SEC);

    await pressButtons('Resume', 'Arrived');

    expect(screen.getByText('Over 2 days')).toBeOnTheScreen();
  });

  it('shows an added photo', async () => {
    await renderArrival({ walks });

    await pressButtons('Photo', 'Take a photo');

    expect(getButton('View the photo for Asakusa')).toBeOnTheScreen();
  });

  it('acknowledges the weekly goal', async () => {
    await renderArrival({
      walks: [buildWalk({ legsTotal: 1 })],
      settings: { weeklyGoalDays: 1 },
    });

    expect(screen.getByText('Weekly goal met')).toBeOnTheScreen();
  });
});
