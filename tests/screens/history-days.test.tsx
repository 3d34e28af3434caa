import { screen, within } from 'expo-router/testing-library';

import { addPhotoIds } from '../../dev/samples/sample-photos';
import { buildScheduledWalk } from '../../dev/samples/scheduled-walk';
import {
  advanceTime,
  getButton,
  pressButton,
  pressButtons,
  selectOption,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

const ginzaWalk = buildWalk({
  lineId: 'ginza',
  legsDone: 18,
  startedAt: '2026-12-30T09:00+09:00',
});
const yamanoteWalk = buildScheduledWalk([
  '2027-01-07T18:00+09:00',
  '2027-01-09T09:00+09:00',
]);

async function openDays(options) {
  await renderApp({
    path: '/history',
    walks: [ginzaWalk, yamanoteWalk],
    ...options,
  });
  await selectOption('Days');
}

function listCardLabels() {
  return screen
    .queryAllByRole('button', { name: /\d:\d\d–\d/ })
    .map((card) => card.props.accessibilityLabel);
}

describe('the month', () => {
  it('totals its days, km and kcal', async () => {
    await openDays();

    expect(
      getButton('January 2027, 2 days · 2.0 km · 84 kcal est.')
    ).toBeOnTheScreen();
  });

  it('omits the current week under an earlier month', async () => {
    await openDays();

    await pressButton('Previous month');

    expect(screen.queryByText('This week')).toBeNull();
  });

  it('fills a 0.7 km day with the full primary colour', async () => {
    await openDays();

    expect(
      screen.getByRole('radio', { name: 'Sat 9 Jan, 0.7 km' })
    ).toHaveStyle({ backgroundColor: '#53C46C' });
  });

  it('shows the empty state without legs', async () => {
    await openDays({ walks: [buildWalk({ status: 'paused' })] });

    expect(screen.getByText('No walks in this month.')).toBeOnTheScreen();
  });

  it('stops at the first walked month', async () => {
    await openDays();

    await pressButton('Previous month');

    expect(getButton('Previous month')).toBeDisabled();
  });

  it('stops at the current month', async () => {
    await openDays();

    expect(getButton('Next month')).toBeDisabled();
  });

  it('selects a month of an earlier year in 3 taps', async () => {
    await openDays({ walks: [buildScheduledWalk(['2019-05-03T10:00+09:00'])] });

    await pressButton(/^January 2027/);
    await selectOption('2019');
    await pressButton('May 2019, 1.3 km');

    expect(listCardLabels()).toEqual([expect.stringMatching(/^Fri 3 May/)]);
  });

  it('is unchanged after Back from a walk', async () => {
    await openDays();

    await pressButtons('Previous month', /^Wed 30 Dec/, 'Back');

    expect(getButton(/^December 2026/)).toBeOnTheScreen();
  });

  it('advances at midnight in Japan on its last day', async () => {
    jest.setSystemTime(Date.parse('2027-01-31T23:59:50+09:00'));
    await openDays();

    await advanceTime(10);

    expect(getButton(/^February 2027, 0 days/)).toBeOnTheScreen();
  });
});

describe('the week', () => {
  it('totals its days, km and kcal', async () => {
    await openDays();

    expect(screen.getByLabelText('Walked: 2 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText(/: 84 kcal$/)).toBeOnTheScreen();
  });

  it('counts its days against the goal', async () => {
    await openDays({ settings: { weeklyGoalDays: 4 } });

    expect(screen.getByLabelText('Walked: 2 / 4 days')).toBeOnTheScreen();
  });

  it('follows the selected day', async () => {
    await openDays();
    await pressButton('Previous month');

    await selectOption('Wed 30 Dec, 14.2 km');

    expect(screen.getByText('Week of 28 Dec')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 14.2 km')).toBeOnTheScreen();
  });

  it('resets at midnight on Sunday in Japan', async () => {
    jest.setSystemTime(Date.parse('2027-01-10T23:59:50+09:00'));
    await openDays();

    await advanceTime(10);

    expect(screen.getByLabelText('Distance: 0.0 km')).toBeOnTheScreen();
  });

  it('excludes an undone leg', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 2, legAgeSec: 5 })] });

    await pressButtons('Undo', 'Back', 'History');
    await selectOption('Days');

    expect(screen.getByLabelText('Distance: 1.3 km')).toBeOnTheScreen();
  });
});

describe('the streak', () => {
  it('counts consecutive weeks', async () => {
    await openDays();

    expect(screen.getByText('2-week streak')).toBeOnTheScreen();
  });

  it('excludes a deleted challenge', async () => {
    await openDays();

    await pressButtons(
      'Previous month',
      /^Wed 30 Dec/,
      'More',
      'Delete challenge',
      'Delete',
      'Next month'
    );

    expect(screen.getByText('1-week streak')).toBeOnTheScreen();
  });

  it('is hidden at zero', async () => {
    await openDays({ walks: [buildScheduledWalk(['2026-11-03T10:00+09:00'])] });

    expect(screen.queryByText(/streak/)).toBeNull();
  });
});

describe('the cards', () => {
  it('list each day’s walk, newest first', async () => {
    await openDays();

    expect(listCardLabels()).toEqual([
      'Today · 09:00–09:10, Kanda → Akihabara, 10 min · 0.7 km · 29 kcal est.',
      'Thu 7 Jan · 18:00–18:10, Tokyo → Kanda, 10 min · 1.3 km · 55 kcal est.',
    ]);
  });

  it('separate two challenges on one day', async () => {
    await openDays({
      walks: [yamanoteWalk, buildWalk({ lineId: 'ginza', legsDone: 18 })],
    });

    expect(screen.getAllByRole('button', { name: /^Today/ })).toHaveLength(2);
  });

  it('replace Today with the date at midnight', async () => {
    jest.setSystemTime(Date.parse('2027-01-09T23:59:50+09:00'));
    await openDays();

    await advanceTime(10);

    expect(getButton(/^Sat 9 Jan · 09:00/)).toBeOnTheScreen();
  });

  it('are filtered by the selected day', async () => {
    await openDays();

    await selectOption('Thu 7 Jan, 1.3 km');

    expect(listCardLabels()).toEqual([expect.stringMatching(/^Thu 7 Jan/)]);
  });

  it('are unfiltered by Show the whole month', async () => {
    await openDays();
    await selectOption('Thu 7 Jan, 1.3 km');

    await pressButton('Show the whole month');

    expect(listCardLabels()).toHaveLength(2);
  });

  it('show a time mark once for several marked legs', async () => {
    await openDays({
      walks: [
        buildWalk({ legsDone: 2, status: 'paused', getLegSec: () => 31 }),
      ],
    });

    expect(screen.getAllByText('Check this time')).toHaveLength(1);
  });

  it('show the day’s photos', async () => {
    await openDays({
      walks: addPhotoIds([yamanoteWalk], ['yamanote-1']),
      photoFiles: { 'photo-yamanote-1': Uint8Array.of(1) },
    });

    expect(getButton('View the photo for Kanda')).toBeOnTheScreen();
  });
});

describe('one day of a longer challenge', () => {
  beforeEach(async () => {
    await openDays();
    await pressButton(/^Today/);
  });

  it('totals only that day', () => {
    expect(screen.getByLabelText('Distance: 0.7 km')).toBeOnTheScreen();
  });

  it('switches to the whole challenge', async () => {
    await selectOption('All days');

    expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
  });

  it('shares only that day', async () => {
    await pressButton('Share');

    const card = within(screen.getByTestId('share-card'));
    expect(card.getByText('Kanda → Akihabara')).toBeOnTheScreen();
  });

  it('falls back to the whole challenge when the day’s only leg is removed', async () => {
    await pressButtons('More', 'Remove the last arrival', 'Remove arrival');

    expect(screen.getByLabelText('Distance: 1.3 km')).toBeOnTheScreen();
  });
});
