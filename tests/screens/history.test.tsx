import { fireEvent, screen } from 'expo-router/testing-library';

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
const yamanoteWalk = buildWalk({ legsDone: 2, status: 'paused' });
const history = { path: '/history', walks: [ginzaWalk, yamanoteWalk] };

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /kcal est/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('History', () => {
  it('lists challenges newest first', async () => {
    await renderApp(history);

    expect(listRowLabels()).toEqual([
      'Yamanote Line, 9 Jan 2027, Paused, 3 stations · 2.0 km · 84 kcal est.',
      'Ginza Line, 30 Dec 2026, Completed, 19 stations · 14.2 km · 594 kcal est.',
    ]);
  });

  it('filters by line', async () => {
    await renderApp(history);

    await selectOption('Ginza');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Ginza Line/)]);
  });

  it('says when the filter matches nothing', async () => {
    await renderApp(history);

    await selectOption('Tozai');

    expect(
      screen.getByText('No walks on the Tozai Line yet.')
    ).toBeOnTheScreen();
  });

  it('opens Challenge Detail', async () => {
    await renderApp(history);

    await pressButton(/^Ginza Line/);

    expect(screen).toHavePathname('/challenges/ginza');
  });

  it('offers Delete to a screen reader, which cannot swipe', async () => {
    await renderApp(history);

    fireEvent(getButton(/^Ginza Line/), 'accessibilityAction');
    await pressButton('Delete');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Yamanote Line/)]);
  });
});

describe('the walking calendar', () => {
  it('shows this week and the streak', async () => {
    await renderApp(history);

    expect(screen.getByLabelText('This week: 2.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Walked: 1 day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2 weeks')).toBeOnTheScreen();
  });

  it('starts a new week at midnight in Japan, without a restart', async () => {
    jest.setSystemTime(Date.parse('2027-01-10T23:59:50+09:00'));
    await renderApp(history);
    expect(screen.getByLabelText('This week: 2.0 km')).toBeOnTheScreen();

    await advanceTime(10);

    expect(screen.getByLabelText('This week: 0.0 km')).toBeOnTheScreen();
  });

  it('opens on today’s legs', async () => {
    await renderApp(history);

    await pressButton(/^Walking calendar/);

    expect(listRowLabels()).toEqual([
      'Tokyo to Kanda, 10 min · 1.3 km · 55 kcal est., arrived 11:48',
      'Kanda to Akihabara, 10 min · 0.7 km · 29 kcal est., arrived 11:58',
    ]);
  });

  it('says when a day has no legs', async () => {
    await renderApp(history);
    await pressButton(/^Walking calendar/);

    await selectOption('Fri 8 Jan, 0.0 km');

    expect(screen.getByText('No legs on this day.')).toBeOnTheScreen();
  });

  it('reaches earlier months', async () => {
    await renderApp(history);

    await pressButtons(/^Walking calendar/, 'Previous month');

    expect(
      screen.getByRole('radio', { name: 'Wed 30 Dec, 14.2 km' })
    ).toBeChecked();
  });

  it('drops an undone leg', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 2, legAgeSec: 5 })] });

    await pressButtons('Undo', 'Back', 'History');

    expect(screen.getByLabelText('This week: 1.3 km')).toBeOnTheScreen();
  });

  it('drops a deleted challenge', async () => {
    await renderApp(history);

    await pressButtons(/^Ginza Line/, 'More', 'Delete challenge', 'Delete');

    expect(screen.getByLabelText('Streak: 1 week')).toBeOnTheScreen();
  });
});
