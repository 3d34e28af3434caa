import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { createFakeBilling } from '../../dev/fakeBilling';
import {
  advanceTime,
  getSharedFile,
  pressButton,
  pressButtons,
  queryButton,
  setAppState,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { relaunchApp, renderApp } from '../support/render-app';
import {
  readStoredSettings,
  readStoredWalk,
  rejectReadsOf,
} from '../support/storage';

const walks = [buildWalk({ legsDone: 3, status: 'paused' })];
const RESTORED_TITLE = 'Your records were restored';

async function renderWithSnapshot(options) {
  const app = await renderApp({ walks, ...options });
  await advanceTime(1);
  return app;
}

describe('after every key is lost', () => {
  beforeEach(async () => {
    const app = await renderWithSnapshot();
    await AsyncStorage.clear();
    await relaunchApp(app, 3600);
  });

  it('reports the restore with the time of the snapshot', () => {
    expect(
      screen.getByText(/automatic copy from 9 Jan 2027 12:00/)
    ).toBeOnTheScreen();
  });

  it('opens Home with the records, and not the tutorial', async () => {
    await pressButton('Continue');

    expect(screen.getByLabelText('Distance: 3.0 km')).toBeOnTheScreen();
  });
});

it('saves an arrival to the snapshot when the app enters the background', async () => {
  const app = await renderWithSnapshot({ walks: [buildWalk()] });
  await pressButton('Arrived');

  await setAppState('background');

  await AsyncStorage.clear();
  await relaunchApp(app);
  expect((await readStoredWalk()).records).toHaveLength(1);
});

it('records an arrival although the snapshot cannot be written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderApp({ walks: [buildWalk()] });
  app.documents.writeText = jest.fn(() =>
    Promise.reject(new Error('disk full'))
  );
  await advanceTime(1);

  await pressButton('Arrived');

  expect(app.documents.writeText).toHaveBeenCalled();
  expect((await readStoredWalk()).records).toHaveLength(1);
  warn.mockRestore();
});

it('shares the damaged text that a restore replaced', async () => {
  const app = await renderWithSnapshot();
  await AsyncStorage.setItem('segmentRecords', '{"sch');
  await relaunchApp(app);

  await pressButtons('Continue', 'Settings', 'Save the unreadable data');

  expect(JSON.parse(getSharedFile(app).text).segmentRecords).toBe('{"sch');
});

it('stops offering the damaged text after Erase all records', async () => {
  const app = await renderWithSnapshot();
  await AsyncStorage.setItem('segmentRecords', '{"sch');
  await relaunchApp(app);
  await pressButtons('Continue', 'Settings', 'Erase all records');
  typeText(/ERASE/, 'erase');

  await pressButton('Erase');

  expect(queryButton('Save the unreadable data')).toBeNull();
});

it('restores only the settings if they are invalid', async () => {
  const app = await renderWithSnapshot({ settings: { keepAwake: true } });
  await AsyncStorage.setItem('settings', '{');

  await relaunchApp(app);

  expect(screen.queryByText(RESTORED_TITLE)).toBeNull();
  expect(await readStoredSettings()).toMatchObject({
    tutorialDone: true,
    keepAwake: true,
  });
});

it('keeps an offline owner unlocked if another setting is invalid', async () => {
  await renderApp({
    settings: { keepAwake: 'yes' },
    billing: createFakeBilling({ mode: 'unavailable' }),
  });

  await pressButton(/^Chuo Line/);

  expect(screen).toHavePathname('/lines/chuo');
});

it('offers the snapshot after a rejected read', async () => {
  const app = await renderWithSnapshot();
  rejectReadsOf('segmentRecords');
  await relaunchApp(app);

  await pressButtons('Use the automatic copy, 9 Jan 2027 12:00', 'Recover');

  expect(screen.getByLabelText('Moving: 30 min')).toBeOnTheScreen();
});

it('restores nothing after Erase all records', async () => {
  const app = await renderWithSnapshot({ path: '/settings' });
  await pressButton('Erase all records');
  typeText(/ERASE/, 'erase');
  await pressButton('Erase');
  await advanceTime(1);
  await AsyncStorage.clear();

  await relaunchApp(app);

  expect(screen.getByLabelText('Distance: 0.0 km')).toBeOnTheScreen();
});
