import { screen } from 'expo-router/testing-library';

import { StampAnimation } from '@/features/challenges/presentation/stamp-animation';
import { LINES } from '@/features/rail/domain/line';

import { getButton, pressButton, pressButtons } from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

const path = '/stamps';

it('invites the first walk when it is empty', async () => {
  await renderApp({ path });

  expect(
    screen.getByText('Your first stamp is one station away')
  ).toBeOnTheScreen();
});

it('has no stamp for the start station before the first arrival', async () => {
  await renderApp({ path, walks: [buildWalk()] });

  expect(screen.getByText('0 of 281 stamps')).toBeOnTheScreen();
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

it('earns a shared station’s stamp only on the line walked', async () => {
  await renderApp({ path, walks: [buildWalk({ legsDone: 1 })] });

  expect(getButton('JC02 Kanda, not earned yet')).toBeOnTheScreen();
});

it('shows a station’s lines, visits and notes', async () => {
  await renderApp({
    path,
    walks: [buildWalk({ legsDone: 1 })],
    notes: { 'yamanote-1': 'Curry' },
  });

  await pressButton(/^JY02 Kanda/);

  expect(screen.getByRole('radio', { name: /^Ginza Line/ })).toBeOnTheScreen();
  expect(screen.getByText('Yamanote · Arrived at 11:58')).toBeOnTheScreen();
  expect(screen.getByText('Curry')).toBeOnTheScreen();
});

it('awards a seal for a completed line', async () => {
  await renderApp({ path, walks: [buildWalk({ legsDone: 30 })] });

  expect(
    screen.getByLabelText('Yamanote Line seal, earned 9 Jan 2027')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Final seal, not earned yet')).toBeOnTheScreen();
});

it('awards the final seal for all 12 lines', async () => {
  const walks = LINES.map((line) =>
    buildWalk({ lineId: line.id, legsDone: line.segmentKm.length })
  );

  await renderApp({ path, walks });

  expect(
    screen.getByLabelText('Final seal, earned 9 Jan 2027')
  ).toBeOnTheScreen();
});

it('takes back the stamp of an undone arrival', async () => {
  await renderApp({ walks: [buildWalk({ legsDone: 2, legAgeSec: 5 })] });

  await pressButtons('Undo', 'Back', 'Stamp book');

  expect(screen.getByText('2 of 281 stamps')).toBeOnTheScreen();
});

it('takes back the stamps of a deleted challenge', async () => {
  await renderApp({
    path: '/challenges/yamanote',
    walks: [buildWalk({ legsDone: 2 })],
  });

  await pressButtons('More', 'Delete challenge', 'Delete', 'Stamp book');

  expect(screen.getByText('0 of 281 stamps')).toBeOnTheScreen();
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
