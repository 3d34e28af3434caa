import { screen } from 'expo-router/testing-library';

import { StampAnimation } from '@/features/challenges/presentation/stamp-animation';
import { LINES } from '@/features/rail/domain/line';

import { getButton, pressButton, pressButtons } from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

const path = '/stamps';

function buildCompletedWalk(line) {
  return buildWalk({ lineId: line.id, legsDone: line.segmentKm.length });
}

function listStampLabels() {
  return screen
    .getAllByRole('button', { name: /^[A-Z]+\d\d / })
    .map((button) => button.props.accessibilityLabel);
}

it('invites the first walk when it is empty', async () => {
  await renderApp({ path });

  expect(
    screen.getByText('Your first stamp is one station away')
  ).toBeOnTheScreen();
});

it('has no stamp for the start station before the first arrival', async () => {
  await renderApp({ path, walks: [buildWalk()] });

  expect(screen.getByText(/^0 of 281 stamps/)).toBeOnTheScreen();
});

it('dates a stamp by the first visit', async () => {
  const earlierWalk = buildWalk({
    id: 'earlier',
    legsDone: 1,
    status: 'abandoned',
    startedAt: '2026-11-03T10:00+09:00',
  });

  await renderApp({ path, walks: [buildWalk({ legsDone: 2 }), earlierWalk] });

  expect(getButton('JY02 Kanda, earned 3 Nov 2026')).toBeOnTheScreen();
});

it('lists the four latest stamps of all lines, newest first', async () => {
  const earlierWalk = buildWalk({
    lineId: 'ginza',
    legsDone: 18,
    startedAt: '2026-11-03T10:00+09:00',
  });

  await renderApp({ path, walks: [earlierWalk, buildWalk({ legsDone: 1 })] });

  expect(listStampLabels()).toEqual([
    'JY02 Kanda, earned 9 Jan 2027',
    'JY01 Tokyo, earned 9 Jan 2027',
    'G19 Asakusa, earned 3 Nov 2026',
    'G18 Tawaramachi, earned 3 Nov 2026',
  ]);
});

it('shows the progress toward an unearned seal', async () => {
  await renderApp({ path, walks: [buildWalk({ legsDone: 11 })] });

  expect(
    getButton('Yamanote Line seal, not earned yet, 12 of 30 stamps')
  ).toBeOnTheScreen();
});

it('awards a seal for a completed line', async () => {
  await renderApp({ path, walks: [buildWalk({ legsDone: 30 })] });

  expect(getButton(/^Yamanote Line seal, earned 9 Jan 2027/)).toBeOnTheScreen();
  expect(
    screen.getByText('30 of 281 stamps · 1 of 12 seals')
  ).toBeOnTheScreen();
});

it('does not award the final seal for 11 lines', async () => {
  await renderApp({ path, walks: LINES.slice(1).map(buildCompletedWalk) });

  expect(screen.getByLabelText('Final seal, not earned yet')).toBeOnTheScreen();
});

it('awards the final seal for all 12 lines', async () => {
  await renderApp({ path, walks: LINES.map(buildCompletedWalk) });

  expect(
    screen.getByLabelText('Final seal, earned 9 Jan 2027')
  ).toBeOnTheScreen();
});

it('removes the stamp of an undone arrival', async () => {
  await renderApp({ walks: [buildWalk({ legsDone: 2, legAgeSec: 5 })] });

  await pressButtons('Undo', 'Back', 'Stamp book');

  expect(screen.getByText(/^2 of 281 stamps/)).toBeOnTheScreen();
});

it('removes the stamps of a deleted challenge', async () => {
  await renderApp({
    path: '/challenges/yamanote',
    walks: [buildWalk({ legsDone: 2 })],
  });

  await pressButtons('More', 'Delete challenge', 'Delete', 'Stamp book');

  expect(screen.getByText(/^0 of 281 stamps/)).toBeOnTheScreen();
});

it.each([
  ['presses a new stamp in', [], true],
  [
    'does not press in a stamp already earned',
    [buildWalk({ id: 'earlier', legsDone: 1, status: 'abandoned' })],
    false,
  ],
])('%s on arrival', async (_name, earlierWalks, expectedIsEnabled) => {
  await renderApp({ walks: [...earlierWalks, buildWalk()] });

  await pressButton('Arrived');

  expect(screen.UNSAFE_getByType(StampAnimation).props.isEnabled).toBe(
    expectedIsEnabled
  );
});

describe('a line’s page', () => {
  it('opens from the line’s seal', async () => {
    await renderApp({ path });

    await pressButton(/^Ginza Line seal/);

    expect(screen).toHavePathname('/stamps/ginza');
  });

  it('lists earned and unearned stamps in line order', async () => {
    await renderApp({
      path: '/stamps/yamanote',
      walks: [buildWalk({ startIndex: 1, legsDone: 1 })],
    });

    expect(listStampLabels().slice(0, 3)).toEqual([
      'JY01 Tokyo, not earned yet',
      'JY02 Kanda, earned 9 Jan 2027',
      'JY03 Akihabara, earned 9 Jan 2027',
    ]);
  });

  it('has no stamp for a station that was walked on another line', async () => {
    await renderApp({
      path: '/stamps/chuo',
      walks: [buildWalk({ legsDone: 1 })],
    });

    expect(getButton('JC02 Kanda, not earned yet')).toBeOnTheScreen();
  });

  it('counts the stamps remaining for the seal', async () => {
    await renderApp({
      path: '/stamps/yamanote',
      walks: [buildWalk({ legsDone: 1 })],
    });

    expect(screen.getByText('28 more for the seal')).toBeOnTheScreen();
  });

  it('dates the seal of a completed line', async () => {
    await renderApp({
      path: '/stamps/yamanote',
      walks: [buildWalk({ legsDone: 30 })],
    });

    expect(screen.getByText('Seal earned on 9 Jan 2027')).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown lineId', async () => {
    await renderApp({ path: '/stamps/oedo' });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
