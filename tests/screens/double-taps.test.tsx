import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getButton,
  pressButton,
  pressElement,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

async function pressAfter(delaySec, name) {
  await advanceTime(delaySec);
  await pressElement(getButton(name));
}

describe('after Stop for today', () => {
  beforeEach(async () => {
    await renderApp({ walks: [buildWalk()], isUnlocked: false });
    await pressButton('Stop for today');
  });

  it('ignores a tap on Home within 400 ms', async () => {
    await pressAfter(0.399, /^Chuo Line/);

    expect(screen).toHavePathname('/');
  });

  it('accepts a tap on Home after 400 ms', async () => {
    await pressAfter(0.4, /^Chuo Line/);

    expect(screen).toHavePathname('/unlock');
  });

  it('leaves the controls of Home enabled', () => {
    expect(getButton('Resume')).toBeEnabled();
  });
});

it('ignores a second tap on Skip that reaches Settings', async () => {
  await renderApp({ settings: { tutorialDone: false } });
  await pressButton('Skip');

  await pressAfter(0.25, 'Settings');

  expect(screen).toHavePathname('/');
});

describe('after the last arrival', () => {
  beforeEach(async () => {
    await renderApp({ walks: [buildWalk({ lineId: 'ginza', legsDone: 17 })] });
    await pressButton('Arrived');
  });

  it('ignores Done within 1 s', async () => {
    await pressAfter(0.999, 'Done');

    expect(screen).toHavePathname('/walk/ginza');
  });

  it('accepts Done after 1 s', async () => {
    await pressAfter(1, 'Done');

    expect(screen).toHavePathname('/');
  });
});

it('accepts a tap directly after a radio button', async () => {
  await renderApp({ path: '/settings' });
  await pressElement(screen.getByRole('radio', { name: 'English' }));

  await pressAfter(0, 'Back');

  expect(screen).toHavePathname('/');
});
