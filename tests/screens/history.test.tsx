import { fireEvent, screen, within } from 'expo-router/testing-library';

import { buildScheduledWalk } from '../../dev/samples/scheduled-walk';
import {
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

  it('orders rows by their latest leg, not by creation', async () => {
    const resumedWalk = buildScheduledWalk([
      '2026-12-20T10:00+09:00',
      '2027-01-08T10:00+09:00',
    ]);

    await renderApp({ ...history, walks: [resumedWalk, ginzaWalk] });

    expect(listRowLabels()).toEqual([
      expect.stringMatching(/^Yamanote Line/),
      expect.stringMatching(/^Ginza Line/),
    ]);
  });

  it('dates a row from its first leg to its last', async () => {
    const walk = buildScheduledWalk([
      '2026-12-20T10:00+09:00',
      '2027-01-08T10:00+09:00',
    ]);

    await renderApp({ ...history, walks: [walk] });

    expect(screen.getByText('20 Dec 2026 – 8 Jan 2027')).toBeOnTheScreen();
  });

  it.each([
    ['en', '4 Jan – 8 Jan 2027'],
    ['ja', '2027年1月4日〜1月8日'],
  ])(
    'states the year of a range once in %s',
    async (language, expectedDates) => {
      const walk = buildScheduledWalk([
        '2027-01-04T10:00+09:00',
        '2027-01-08T10:00+09:00',
      ]);

      await renderApp({ ...history, walks: [walk], settings: { language } });

      expect(screen.getByText(expectedDates)).toBeOnTheScreen();
    }
  );

  it('dates a challenge created on 1 January by its leg on the 2nd', async () => {
    const walk = buildWalk({
      legsDone: 1,
      status: 'paused',
      startedAt: '2027-01-01T23:55+09:00',
    });

    await renderApp({ ...history, walks: [walk] });

    expect(screen.getByText('2 Jan 2027')).toBeOnTheScreen();
  });

  it('dates a challenge without legs by its creation', async () => {
    const walk = buildWalk({
      status: 'paused',
      startedAt: '2027-01-01T10:00+09:00',
    });

    await renderApp({ ...history, walks: [walk] });

    expect(screen.getByText('1 Jan 2027')).toBeOnTheScreen();
  });

  it('shows both ends of an unfinished section', async () => {
    const walk = buildWalk({ legsTotal: 4, legsDone: 1, status: 'paused' });

    await renderApp({ ...history, walks: [walk] });

    expect(screen.getByText('Tokyo → Ueno')).toBeOnTheScreen();
  });

  it.each([
    ['line', 30, '完歩'],
    ['section', 29, '達成'],
  ])(
    'has a separate Japanese status for a completed %s',
    async (_name, legCount, expectedStatus) => {
      const walk = buildWalk({ legsTotal: legCount, legsDone: legCount });

      await renderApp({
        ...history,
        walks: [walk],
        settings: { language: 'ja' },
      });

      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    }
  );

  it('has filter chips only for lines with challenges', async () => {
    await renderApp(history);

    const chips = within(screen.getByLabelText('Filter by line')).getAllByRole(
      'radio'
    );

    expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual([
      'All lines',
      'Yamanote',
      'Ginza',
    ]);
  });

  it('clears the filter when the last challenge of its line is deleted', async () => {
    await renderApp(history);
    await selectOption('Ginza');

    await pressButtons(/^Ginza Line/, 'More', 'Delete challenge', 'Delete');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Yamanote Line/)]);
  });

  it('shows the empty state without challenges', async () => {
    await renderApp({ path: '/history' });

    expect(
      screen.getByText('No walks yet — pick a line on Home.')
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
