import { screen, within } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  queryButton,
  suspendApp,
} from '../support/actions';
import { buildSection } from '../support/build-section';
import { DAY_SEC, HOUR_SEC } from '../support/clock';
import { renderApp } from '../support/render-app';

const todayWalk = buildSection({ legsTotal: 2 }, { ageDays: 0 });

describe('the week row', () => {
  it('is absent before the first leg', async () => {
    await renderApp();

    expect(queryButton(/this week/i)).toBeNull();
  });

  it('sums today’s legs', async () => {
    await renderApp({ walks: [buildSection({ legsTotal: 5 }), todayWalk] });

    expect(screen.getByText('Today 2.0 km · 24 min')).toBeOnTheScreen();
  });

  it('lists the walked days since Monday', async () => {
    const walks = [6, 5, 2].map((ageDays) =>
      buildSection({ legsTotal: 1 }, { ageDays })
    );

    await renderApp({ walks });

    expect(
      getButton('2 days this week, Mon 4 Jan, Thu 7 Jan, Tap to set a goal')
    ).toBeOnTheScreen();
  });

  it('clears today’s walk at midnight', async () => {
    await renderApp({ walks: [todayWalk] });
    await suspendApp(12 * HOUR_SEC - 1);

    await advanceTime(1);

    expect(
      getButton('1 day this week, Sat 9 Jan, Tap to set a goal')
    ).toBeOnTheScreen();
  });

  it('is empty on Monday', async () => {
    await renderApp({ walks: [todayWalk] });

    await suspendApp(2 * DAY_SEC);

    expect(getButton('This week, Tap to set a goal')).toBeOnTheScreen();
  });
});

describe('a line row', () => {
  function querySeal() {
    return within(getButton(/^Ginza Line, /)).queryByText('完歩', {
      includeHiddenElements: true,
    });
  }

  it('has a seal when the line is complete', async () => {
    await renderApp({
      walks: [buildSection({ lineId: 'ginza', legsTotal: 18 })],
    });

    expect(querySeal()).not.toBeNull();
  });

  it('has no seal with one station left', async () => {
    await renderApp({
      walks: [buildSection({ lineId: 'ginza', legsTotal: 17 })],
    });

    expect(querySeal()).toBeNull();
  });
});
