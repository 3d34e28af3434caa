import { screen } from 'expo-router/testing-library';

import {
  pressButton,
  pressButtons,
  queryButton,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC } from '../support/clock';
import { renderApp } from '../support/render-app';

beforeEach(() =>
  renderApp({
    path: '/walk/yamanote',
    walks: [buildWalk({ legAgeSec: DAY_SEC })],
    settings: { hasOfferedOneStation: true },
  })
);

it('asks again when "I already arrived" is undone', async () => {
  await pressButtons('I already arrived', 'Record 1 leg to Kanda');

  await pressButton('Undo');

  expect(screen.getByText('Still walking?')).toBeOnTheScreen();
});

it('closes after "I took a break" with more than 6 hours', async () => {
  await pressButton('I took a break');
  typeText('Hours', '7');

  await pressButton('Set the timer');

  expect(queryButton('Set the timer')).toBeNull();
});
