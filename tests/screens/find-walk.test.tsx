import { screen } from 'expo-router/testing-library';

import { LINES } from '@/features/rail/domain/line';
import { getFullRoute } from '@/features/rail/domain/route';

import {
  getButton,
  pressButton,
  pressButtons,
  selectOption,
  suspendApp,
  typeText,
} from '../support/actions';
import { buildSection } from '../support/build-section';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredHistory, readStoredWalk } from '../support/storage';

const almostCompleteGinza = buildSection({ lineId: 'ginza', legsTotal: 16 });

function countRoutes(name = / → /) {
  return screen.queryAllByRole('button', { name }).length;
}

async function selectStart(stationName) {
  typeText('Start station', stationName);
  await pressButton(`Start from ${stationName}`);
}

describe('suggestions', () => {
  it('open from Home', async () => {
    await renderApp();

    await pressButton('Find a walk');

    expect(screen.getByText('281 stations to go')).toBeOnTheScreen();
    expect(countRoutes()).toBe(3);
  });

  it('state the reason, distance, time, new stamps and a sight', async () => {
    await renderApp({ path: '/find', walks: [almostCompleteGinza] });

    expect(
      getButton(
        /^Inaricho → Asakusa, Ginza Line, Finishes the line, 1.5 km · 18 min, 2 new stamps, .+ and 2 more$/
      )
    ).toBeOnTheScreen();
  });

  it('start the section with one press', async () => {
    await renderApp({ path: '/find', walks: [almostCompleteGinza] });

    await pressButton(/Finishes the line/);

    const { challenge } = await readStoredWalk(1);
    expect(challenge).toMatchObject({
      lineId: 'ginza',
      startIndex: 16,
      legsTotal: 2,
      status: 'ready',
    });
    expect(screen).toHavePathname(`/walk/${challenge.id}`);
  });

  it('resume an open challenge without creating another', async () => {
    await renderApp({
      path: '/find',
      walks: [buildWalk({ legsDone: 2, status: 'paused' })],
    });

    await pressButton(/Resumes your challenge/);

    expect((await readStoredHistory()).walks).toMatchObject([
      { challenge: { status: 'walking' } },
    ]);
  });

  it('open Unlock for a locked line', async () => {
    await renderApp({ path: '/find', isUnlocked: false });

    await pressButton(/ → .*, Locked$/);

    expect(screen).toHavePathname('/unlock');
  });

  it('update when the screen regains focus', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 2, status: 'paused' })] });
    await pressButtons('Find a walk', /Resumes your challenge/);
    await suspendApp(600);

    await pressButtons('Arrived', 'Back');

    expect(
      getButton(/^Okachimachi → .*Resumes your challenge/)
    ).toBeOnTheScreen();
  });

  it('explain a leg that exceeds the time', async () => {
    await renderApp({ path: '/find' });
    await selectStart('Kawasaki');

    await selectOption('30 min');

    expect(
      screen.getByText(/^No new station fits this time/)
    ).toBeOnTheScreen();
    expect(countRoutes()).toBe(1);
  });

  it('offer repeats when every station is walked', async () => {
    const walks = LINES.map((line) =>
      buildSection(getFullRoute(line, 'forward'))
    );

    await renderApp({ path: '/find', walks });

    expect(countRoutes(/Last here 7 Jan 2027/)).toBe(3);
  });

  it('omit the stamp count of a route without new stamps', async () => {
    await renderApp({ path: '/find', walks: [almostCompleteGinza] });

    await selectStart('Gaiemmae');

    expect(
      getButton(
        'Gaiemmae → Shibuya, Ginza Line, Last here 7 Jan 2027, 1.9 km · 23 min, Hachiko Statue and 2 more'
      )
    ).toBeOnTheScreen();
  });
});

describe('station search', () => {
  it('narrows the suggestions to one start', async () => {
    await renderApp({ path: '/find' });
    typeText('Start station', 'ｼﾌﾞﾔ駅');

    await pressButton('Start from Shibuya');

    expect(countRoutes(/^Shibuya → /)).toBe(3);
  });

  it('allows any start again after the start is cleared', async () => {
    await renderApp({ path: '/find' });
    await selectStart('Takao');

    await pressButton('Start from anywhere');

    expect(countRoutes()).toBe(3);
  });

  it('counts the matches beyond the first six', async () => {
    await renderApp({ path: '/find' });

    typeText('Start station', 'JY0');

    expect(screen.getByText(/^3 more\./)).toBeOnTheScreen();
  });

  it('shows an empty state for an unknown name', async () => {
    await renderApp({ path: '/find' });

    typeText('Start station', 'Kyoto');

    expect(screen.getByText('No station found')).toBeOnTheScreen();
  });

  it('restores the suggestions when the query is cleared', async () => {
    await renderApp({ path: '/find' });
    typeText('Start station', 'Kyoto');

    await pressButton('Clear search');

    expect(countRoutes()).toBe(3);
  });

  it('opens the station sheet from a result', async () => {
    await renderApp({ path: '/find' });
    typeText('Start station', 'jy20');

    await pressButton('About Shibuya');

    expect(screen.getByRole('heading', { name: 'Shibuya' })).toBeOnTheScreen();
  });
});
