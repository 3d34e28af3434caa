import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { pressButton, pressButtons } from '../support/actions';
import { buildWalk } from '../support/builders';
import { launchApp, renderApp } from '../support/render-app';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('leaves Active Walk for Home', async () => {
  await renderApp({ walks: [buildWalk()] });

  await pressHardwareBack();

  expect(screen).toHavePathname('/');
});

it.each([
  ['a sheet', ['More'], 'View legs'],
  ['a dialog', ['More', 'Abandon challenge'], 'Abandon this challenge?'],
])(
  'closes %s before leaving the screen',
  async (_name, buttonNames, overlayText) => {
    await renderApp({ walks: [buildWalk()] });
    await pressButtons(...buttonNames);

    await pressHardwareBack();

    expect(screen.queryByText(overlayText)).toBeNull();
    expect(screen).toHavePathname('/walk/yamanote');
  }
);

it('shows the previous tutorial card', async () => {
  await launchApp();
  await pressButton('Next');

  await pressHardwareBack();

  expect(screen.getByText('Step 1')).toBeOnTheScreen();
});
